import { detectDecimalSeparator } from './decimalSeparator';

function detectInColumn(texts: string[]) {
  const rows = texts.map((text, index) => ({
    rowNumber: index + 1,
    cells: [{ text }],
  }));
  return detectDecimalSeparator(rows, 0);
}

test.each([
  [['9.000', '415,20'], ','],
  [['9,000', '415.20'], '.'],
  [['9.000', '1.250.000'], ','],
  [['1,50', '2,50', '3.50'], ','],
])('%j decides on "%s"', (texts, separator) => {
  expect(detectInColumn(texts)?.separator).toBe(separator);
});

test.each([
  [['9.000', '120']],
  [['1,50', '2.50']],
  [['9.000', '1,50', '2,50', '3.50']],
  [['9.000', '14.06.2027']],
])('%j is undecided', texts => {
  expect(detectInColumn(texts)?.separator).toBeNull();
});

test('whole numbers need no separator', () => {
  expect(detectInColumn(['120', '-4 000'])).toBeNull();
});
