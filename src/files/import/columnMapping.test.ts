import { createCsvFile } from '../../../test/importFiles';
import { assignColumn } from './columnMapping';
import { parseSpreadsheet } from './readSpreadsheet';

function detectMapping(...lines: string[]) {
  const { name, bytes } = createCsvFile(...lines);
  return parseSpreadsheet(name, bytes).mapping;
}

test.each([
  ['a title that is a known word', ['Customers', 'Name,Balance', 'Orsa,5'], 1],
  ['a title above one column', ['My list', 'Name', 'Orsa'], 1],
  ['an unknown language', ['Klant,Bedrag', 'Orsa,5'], 0],
  ['no header', ['Orsa,5', 'Luna,7'], null],
  ['no header and a note that is a label', ['Orsa,5,', 'Luna,7,Credit'], null],
  ['names only', ['Orsa', 'Luna'], null],
])('finds the header of a file with %s', (_, lines, headerIndex) => {
  expect(detectMapping(...lines).headerIndex).toBe(headerIndex);
});

test('takes the first text column for the names when no header matches', () => {
  expect(detectMapping('1,Orsa,5', '2,Luna,7').columns).toEqual({ name: 1 });
});

test('prefers the balance to the opening balance', () => {
  const { columns } = detectMapping('Name,Opening balance,Balance', 'Orsa,5,9');

  expect(columns.balance).toBe(2);
});

test('maps neither of two balance columns', () => {
  const { columns } = detectMapping('Name,Balance 2025,Balance 2026', 'A,5,9');

  expect(columns.balance).toBeUndefined();
});

test.each([
  ['a signed balance', 'Orsa,10,150,-140', 'balance'],
  ['a balance that includes earlier years', 'Orsa,10,150,500', 'balance'],
  ['an unsigned balance', 'Orsa,10,150,140', 'debitCredit'],
  ['an empty balance', 'Orsa,10,150,', 'debitCredit'],
])('with debit, credit and %s (%s), reads %s', (_, line, amountLayout) => {
  expect(detectMapping('Name,Debit,Credit,Balance', line).amountLayout).toBe(
    amountLayout,
  );
});

test('assigning a column takes it from the field that had it', () => {
  const mapping = detectMapping('Name,Phone', 'Orsa,0301');

  expect(assignColumn(mapping, 'taxNumber', 1).columns).toEqual({
    name: 0,
    taxNumber: 1,
  });
});
