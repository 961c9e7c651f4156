import { parseAmountCell } from './amountCell';

describe('a text cell', () => {
  test.each([
    ['1,234.50', '.', 123450],
    ['1.234,50', ',', 123450],
    ['9.000', ',', 900000],
    ['9.000', '.', 900],
    ['12 480,60', ',', 1248060],
    ["1'234.50", '.', 123450],
    ['12,34,567.00', '.', 123456700],
    ['٣٬٤٠٠٫٧٥', ',', 340075],
    ['.50', '.', 50],
    ['12.5000', '.', 1250],
    ['0.30000000000000004', '.', 30],
    ['+80', '.', 8000],
    ['-415.20', '.', -41520],
    ['−415.20', '.', -41520],
    ['415.20-', '.', -41520],
    ['(415.20)', '.', -41520],
    ['△1,200', '.', -120000],
    ['-$415.20', '.', -41520],
    ['$-415.20', '.', -41520],
    ['($415.20)', '.', -41520],
    ['$.50', '.', 50],
    ['415,20 €', ',', 41520],
    ['EUR 415,20', ',', 41520],
    ['R$ 415,20', ',', 41520],
    ['415,20 TL', ',', 41520],
    ['415,20 руб.', ',', 41520],
    ['Fr. 50', '.', 5000],
    ['1,200円', '.', 120000],
    ['415,-', ',', 41500],
    ['-', '.', 0],
    ['—', '.', 0],
    ['€ -', '.', 0],
    ['-0.00', '.', 0],
  ] as const)(
    '%s with separator "%s" is %d',
    (text, separator, amountMinor) => {
      expect(parseAmountCell({ text }, separator)).toMatchObject({
        amountMinor,
      });
    },
  );

  test.each([
    ['n/a', '.', 'amountUnreadable'],
    ['1.5k', '.', 'amountUnreadable'],
    ['140.00 CR', '.', 'amountUnreadable'],
    ['140,00 (A)', ',', 'amountUnreadable'],
    ['12%', '.', 'amountUnreadable'],
    ['1.2E+05', '.', 'amountUnreadable'],
    ['415 20', '.', 'amountUnreadable'],
    ['100\n200', '.', 'amountUnreadable'],
    ['10-20', '.', 'amountUnreadable'],
    ['-(5)', '.', 'amountUnreadable'],
    ['14.06.2027', ',', 'amountUnreadable'],
    ['1,23,4.00', '.', 'amountUnreadable'],
    ['415.20', ',', 'amountSeparatorConflict'],
    ['1.234,50', '.', 'amountSeparatorConflict'],
    ['7.125', '.', 'amountTooManyDecimals'],
    ['1.234,567', ',', 'amountTooManyDecimals'],
    ['1000000000000', '.', 'amountTooLarge'],
  ] as const)('%s with separator "%s" is %s', (text, separator, errorCode) => {
    expect(parseAmountCell({ text }, separator)).toEqual({ errorCode });
  });
});

describe('a numeric cell', () => {
  test.each([
    [1234.5, 123450],
    [-86.4, -8640],
    [0.1 + 0.2, 30],
    [1234.56 - 1234.55, 1],
    [-1e-13, 0],
    [999_999_999_999.99, 99_999_999_999_999],
  ])('%d is %d whatever the separator', (value, amountMinor) => {
    expect(parseAmountCell({ text: String(value), value }, ',')).toMatchObject({
      amountMinor,
    });
  });

  test.each([
    [7.125, 'amountTooManyDecimals'],
    [0.001, 'amountTooManyDecimals'],
    [100_000_000_000.001, 'amountTooManyDecimals'],
    [1e12, 'amountTooLarge'],
  ])('%d is %s', (value, errorCode) => {
    expect(parseAmountCell({ text: String(value), value }, '.')).toEqual({
      errorCode,
    });
  });
});

test('an empty cell is zero', () => {
  expect(parseAmountCell(undefined, '.')).toEqual({ amountMinor: 0 });
});
