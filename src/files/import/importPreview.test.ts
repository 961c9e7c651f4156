import {
  createCsvFile,
  previewBalances,
  previewFile,
  previewSkipCauses,
} from '../../../test/importFiles';

const HEADER = 'Name,Phone,Balance';

test.each([
  ['noName', ',,5.00'],
  ['noName', '-----,,'],
  ['duplicateInFile', 'ORSA  deli,,5.00'],
  ['totalsRow', 'Total,,1.00'],
  ['totalsRow', ',Total,1.00'],
  ['repeatedHeader', HEADER],
  ['extraCells', 'Luna,,1,234.50'],
  ['amountUnreadable', 'Luna,,soon'],
  ['amountTooManyDecimals', 'Luna,,7.125'],
  ['textTooLong', `${'L'.repeat(121)},,5.00`],
  ['textUnreadable', '???? ???,,5.00'],
  ['digitsLost', 'Luna,4.9E+12,5.00'],
])('skips with %s: %s', (code, line) => {
  const file = createCsvFile(HEADER, 'Orsa Deli,,1.00', line);

  expect(previewSkipCauses(file)).toEqual([[3, code]]);
});

test('skips a row whose unquoted delimiter only adds an empty cell', () => {
  const file = createCsvFile('Name,Balance,Note', 'A,1.50,', 'B,1,234.50,');

  expect(previewSkipCauses(file)).toEqual([[3, 'extraCells']]);
});

test('skips a cell that contradicts its column', () => {
  const file = createCsvFile('Name;Balance', 'A;1,50', 'B;2.50', 'C;3,50');

  expect(previewSkipCauses(file)).toEqual([[3, 'amountSeparatorConflict']]);
});

test('skips a negative credit', () => {
  const file = createCsvFile('Name,Debit,Credit', 'Orsa,0,-140');

  expect(previewSkipCauses(file)).toEqual([[2, 'negativeDebitOrCredit']]);
});

test.each([
  [false, 'duplicate'],
  [true, 'deletedCustomer'],
])('skips a stored name with isDeleted %s as %s', (isDeleted, code) => {
  const { skippedRows } = previewFile(createCsvFile(HEADER, 'ВЕГА Опт,,5'), [
    { normalizedName: 'вега опт', isDeleted },
  ]);

  expect(skippedRows).toEqual([
    { rowNumber: 2, name: 'ВЕГА Опт', cause: { code } },
  ]);
});

test.each([
  ['Total Fitness', 'Total Fitness,,5'],
  ['Total', 'Total,030 5550142,5'],
])('imports the customer %s from the last row', (name, line) => {
  expect(previewBalances(createCsvFile(HEADER, line))).toEqual([[name, 500]]);
});

test('flags a last customer whose balance is the sum of the others', () => {
  const file = createCsvFile(HEADER, 'A,,10', 'B,,-4', 'All accounts,,6');

  expect(previewFile(file).possibleTotalsRow?.rowNumber).toBe(4);
});

test('decides the separator of debit and credit independently', () => {
  const file = createCsvFile('Name;Debit;Credit', 'A;1,50;9,000', 'B;;0.25');

  expect(previewBalances(file)).toEqual([
    ['A', -899850],
    ['B', -25],
  ]);
});

test('totals only the rows that are imported', () => {
  const file = createCsvFile(HEADER, 'A,,10', 'B,,-4', 'a,,99', ',,7');

  expect(previewFile(file).totals).toEqual({
    receivablesMinor: 1000,
    payablesMinor: 400,
    netMinor: 600,
  });
});

test('debits and credits are added to an opening balance', () => {
  const file = createCsvFile(
    'Name,Opening balance,Debit,Credit',
    'Orsa,500.00,100.00,20.00',
    'Luna,-300.00,0.00,50.00',
  );

  expect(previewBalances(file)).toEqual([
    ['Orsa', 58000],
    ['Luna', -35000],
  ]);
});

test('debits and credits that only split an opening balance are not added to it', () => {
  const file = createCsvFile(
    'Name,Opening balance,Debit,Credit',
    'Orsa,500.00,500.00,',
    'Luna,300.00,,300.00',
  );

  expect(previewBalances(file)).toEqual([
    ['Orsa', 50000],
    ['Luna', -30000],
  ]);
});

test('a credit that pays an opening balance in full leaves zero', () => {
  const file = createCsvFile(
    'Name,Opening balance,Debit,Credit',
    'Orsa,500.00,,',
    'Luna,300.00,,300.00',
  );

  expect(previewBalances(file)).toEqual([
    ['Orsa', 50000],
    ['Luna', 0],
  ]);
});

test('an opening balance alone is the balance', () => {
  expect(
    previewBalances(createCsvFile('Name,Opening balance', 'Orsa,-5.00')),
  ).toEqual([['Orsa', -500]]);
});

test('a currency in an amount header is reported', () => {
  expect(
    previewFile(createCsvFile('Name,Balance (USD)', 'Orsa,5.00')).currencyMarks,
  ).toEqual(['USD']);
});
