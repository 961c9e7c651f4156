import { parseAmountMinor, parseNonNegativeAmountMinor } from './amountInput';

test.each([
  ['1,000.00', '.', 100000],
  ['19.99', '.', 1999],
  ['8,5', '.', 850],
  ['47,15', ',', 4715],
  ['6.400', ',', 640000],
  ['6,400', '.', 640000],
  ['12\u202F480,60', ',', 1248060],
  ['٣٬٤٠٠٫٧٥', '.', 340075],
  ['۱۲۳٫۵', ',', 12350],
  ['１，２３４．５０', '.', 123450],
  ["1'234.50", '.', 123450],
  ['1’234.50', '.', 123450],
  ['\u200F25\u200E', '.', 2500],
  ['1.234.567', '.', 123456700],
  ['1.234,56', '.', 123456],
  ['1,234.56', ',', 123456],
  ['12,34,567.50', '.', 123456750],
  ['.5', '.', 50],
  ['5.', '.', 500],
  ['007', '.', 700],
  ['0.01', '.', 1],
  ['999,999,999,999.99', '.', 99999999999999],
])(
  'parses "%s" with decimalSeparator "%s" as %d',
  (text, decimalSeparator, amountMinor) => {
    expect(parseAmountMinor(text, decimalSeparator)).toEqual({ amountMinor });
  },
);

test.each([
  ['', 'amountRequired'],
  ['  ', 'amountRequired'],
  ['0', 'amountNotPositive'],
  ['0.00', 'amountNotPositive'],
  ['-5', 'amountNotPositive'],
  ['−5', 'amountNotPositive'],
  ['abc', 'amountInvalid'],
  [',', 'amountInvalid'],
  ['1e3', 'amountInvalid'],
  ['5²', 'amountInvalid'],
  ['7.125', 'amountTooManyDecimals'],
  ['7٫125', 'amountTooManyDecimals'],
  ['1,2345', 'amountTooManyDecimals'],
  ['0,125', 'amountGroupingInvalid'],
  ['1234,567', 'amountGroupingInvalid'],
  ['1,00.00', 'amountGroupingInvalid'],
  ['1.2.3', 'amountGroupingInvalid'],
  ['1.000,000,00', 'amountGroupingInvalid'],
  ['1.000,000,000', 'amountGroupingInvalid'],
  ['1,000,000,000,000', 'amountTooLarge'],
  ['9'.repeat(400), 'amountTooLarge'],
])('rejects "%s" as %s', (text, errorCode) => {
  expect(parseAmountMinor(text, '.')).toEqual({ errorCode });
});

test('parseNonNegativeAmountMinor accepts zero', () => {
  expect(parseNonNegativeAmountMinor('0,00', ',')).toEqual({ amountMinor: 0 });
});
