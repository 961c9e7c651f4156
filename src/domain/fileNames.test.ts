import { buildReportFileName, buildStatementFileName } from './fileNames';

test.each([
  ['M/S Tarvi: Unit 2', 'statement_M_S_Tarvi_Unit_2_2026-06-03.xlsx'],
  ['مخازن الريحان', 'statement_مخازن_الريحان_2026-06-03.xlsx'],
  ['青葉商店', 'statement_青葉商店_2026-06-03.xlsx'],
  ['किराना', 'statement_किराना_2026-06-03.xlsx'],
  ['Cafe\u0301', 'statement_Caf\u00E9_2026-06-03.xlsx'],
  ['../50% #1?', 'statement_50_1_2026-06-03.xlsx'],
  ['❤️ ***', 'statement_2026-06-03.xlsx'],
])('names the statement of %s', (customerName, expectedName) => {
  expect(buildStatementFileName(customerName, '2026-06-03', 'xlsx')).toBe(
    expectedName,
  );
});

test.each([
  ['青', 76],
  ['𠮷', 57],
])(
  'keeps as many whole %s characters as fit in 255 bytes',
  (character, expectedCount) => {
    expect(
      buildStatementFileName(character.repeat(120), '2026-06-03', 'pdf'),
    ).toBe(`statement_${character.repeat(expectedCount)}_2026-06-03.pdf`);
  },
);

test('names a report after its date', () => {
  expect(buildReportFileName('2026-06-03')).toBe('report_2026-06-03.pdf');
});
