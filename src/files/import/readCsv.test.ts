import {
  createCsvFile,
  previewBalances,
  previewFile,
  previewSkipCauses,
} from '../../../test/importFiles';
import { readCsv } from './readCsv';

test.each([
  ['a delimiter declaration', ['sep=;', 'Name;Balance', 'Vey, Anna;5,50']],
  ['a title with commas', ['Atlas, June', 'Name;Balance', 'Vey, Anna;5,50']],
  ['quoted fields', ['"Name","Balance"', '"Vey, Anna","5,50"']],
  ['trailing delimiters', ['Name;Balance', 'Vey, Anna;5,50;']],
  ['mixed line endings', ['Name;Balance\rVey, Anna;5,50\n']],
])('reads a file with %s', (_, lines) => {
  expect(previewBalances(createCsvFile(...lines))).toEqual([
    ['Vey, Anna', 550],
  ]);
});

test('reads a list of names with commas as one column', () => {
  expect(previewBalances(createCsvFile('Vey, Anna', 'Roth, Ben'))).toEqual([
    ['Vey, Anna', 0],
    ['Roth, Ben', 0],
  ]);
});

test.each([
  ['empty rows', ['Name,Note', '', ',', ',x'], 4],
  ['a line break in a cell', ['Name,Note', 'A,"one\ntwo"', ',x'], 3],
  ['a delimiter declaration', ['sep=,', 'Name,Note', ',x'], 2],
])('numbers rows as a spreadsheet does after %s', (_, lines, rowNumber) => {
  expect(previewSkipCauses(createCsvFile(...lines))).toEqual([
    [rowNumber, 'noName'],
  ]);
});

test.each(['00418', '="00418"', "'00418"])('keeps the zeros of %s', text => {
  const { customers } = previewFile(createCsvFile('Name,Tax ID', `A,${text}`));

  expect(customers[0]?.taxNumber).toBe('00418');
});

test.each(['"Luna,5', '"Luna" Bistro,5'])('names the row of %s', line => {
  const file = createCsvFile('Name,Balance', 'Orsa,1', line, 'Vey,2');

  expect(() => previewFile(file)).toThrow(
    expect.objectContaining({
      code: 'malformedQuotes',
      details: { rowNumber: 3 },
    }),
  );
});

test.each(['latin1', 'utf16le'] as const)('refuses %s text', encoding => {
  expect(() => readCsv('a.csv', Buffer.from('Name\nCafé', encoding))).toThrow(
    expect.objectContaining({ code: 'notUtf8' }),
  );
});
