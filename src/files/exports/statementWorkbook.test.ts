import { insertTestCustomer } from '../../../test/createTestDatabase';
import {
  exportTestFile,
  readWorkbook,
  type ExportOptions,
} from '../../../test/exportedFiles';
import type { RecordedFile } from '../../../test/fakes/fakeFileServices';
import { setTimeZone } from '../../../test/setTimeZone';
import { insertTransaction } from '../../database/transactions';
import type { StatementQuery, TransactionInput } from '../../domain/types';

const HEADER_ROW_INDEX = 7;

/** Each transaction defaults to an invoice of 100.00 issued on 1 March. */
function exportWorkbook(
  transactions: Partial<TransactionInput>[],
  {
    query,
    ...options
  }: ExportOptions & { query?: Partial<StatementQuery> } = {},
): Promise<RecordedFile> {
  return exportTestFile(async database => {
    const customerId = await insertTestCustomer(database, 'Harbor Café');
    for (const transaction of transactions) {
      await insertTransaction(database, {
        customerId,
        type: 'invoiceIssued',
        amountMinor: 10_000,
        date: '2027-03-01',
        ...transaction,
      });
    }
    return {
      kind: 'statement',
      format: 'xlsx',
      query: { customerId, year: 2027, ...query },
    };
  }, options);
}

test('a range has its parties, period, currency, brought-forward line, rows and totals', async () => {
  const file = await exportWorkbook(
    [
      { date: '2027-03-31', amountMinor: 8000 },
      {
        date: '2027-04-01',
        amountMinor: 2000,
        documentNumber: 'A-1',
        description: 'Flour',
      },
      { date: '2027-04-30', amountMinor: 550, type: 'paymentReceived' },
      { date: '2027-05-01' },
    ],
    { query: { fromDate: '2027-04-01', toDate: '2027-04-30' } },
  );
  expect(readWorkbook(file).rows.map(cells => cells.join('|'))).toEqual([
    'Atlas Wholesale||||||',
    'Account statement||||||',
    '||||||',
    'Customer|Harbor Café|||||',
    'Period|2027-04-01|2027-04-30||||',
    'Currency|EUR|||||',
    '||||||',
    'Date|Type|Document no.|Description|Debit|Credit|Balance',
    '2027-04-01|Brought forward|||80.00||80.00',
    '2027-04-01|Invoice issued|A-1|Flour|20.00||100.00',
    '2027-04-30|Payment received||||5.50|94.50',
    'Total||||100.00|5.50|94.50',
    '||||||',
    'Harbor Café owes Atlas Wholesale||||||94.50',
  ]);
});

test.each([
  ['Atlas Wholesale owes Harbor Café', [{ type: 'invoiceAccepted' as const }]],
  ['The account between Harbor Café and Atlas Wholesale is settled', []],
])('the last line can read "%s"', async (expectedText, transactions) => {
  const { rows } = readWorkbook(await exportWorkbook(transactions));
  expect(rows.at(-1)?.[0]).toBe(expectedText);
});

test.each([
  ['today', '2027-03-01', '2027-06-14'],
  ['a later row', '2027-09-30', '2027-09-30'],
])(
  'the period of the current year ends with %s',
  async (_, date, expectedDate) => {
    const { sheet } = readWorkbook(await exportWorkbook([{ date }]));
    expect(sheet.C5.w).toBe(expectedDate);
  },
);

test('the period of a past year ends on 31 December', async () => {
  const { sheet } = readWorkbook(
    await exportWorkbook([{}], { currentTime: new Date(2028, 1, 1) }),
  );
  expect(sheet.C5.w).toBe('2027-12-31');
});

test.each([
  '=6*7',
  '00418',
  '1/2',
  '<b>&amp;</b>',
  'a_x0041_b',
  '青葉商店 مخازن',
])('the text %s stays an unchanged string cell', async text => {
  const { sheet } = readWorkbook(
    await exportWorkbook([{ description: text, documentNumber: text }]),
  );
  const cells = [sheet.C9, sheet.D9].map(({ t, v, f }) => ({ t, v, f }));
  expect(cells).toEqual([
    { t: 's', v: text },
    { t: 's', v: text },
  ]);
});

test('a balance of −86.40 is a number with a number format', async () => {
  const { sheet } = readWorkbook(
    await exportWorkbook([{ type: 'invoiceAccepted', amountMinor: 8640 }]),
  );
  expect(sheet.G9).toMatchObject({ t: 'n', v: -86.4, z: '#,##0.00' });
});

test('a yen amount shows decimals only when it has some', async () => {
  const { sheet } = readWorkbook(
    await exportWorkbook([{ amountMinor: 120_000 }, { amountMinor: 50 }], {
      currencyCode: 'JPY',
    }),
  );
  expect([sheet.G9.w, sheet.G10.w]).toEqual(['1,200', '1,200.50']);
});

test.each(['America/Mexico_City', 'Europe/Madrid'])(
  '1 January is the same date cell in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const { sheet } = readWorkbook(
      await exportWorkbook([{ date: '2027-01-01' }]),
    );
    expect(sheet.A9).toMatchObject({ t: 'n', v: 46_388, w: '2027-01-01' });
  },
);

test('the file name has the local date at 00:30 in Istanbul', async () => {
  setTimeZone('Europe/Istanbul');
  const { name } = await exportWorkbook([], {
    currentTime: new Date('2026-12-31T21:30:00Z'),
  });
  expect(name).toBe('statement_Harbor_Café_2027-01-01.xlsx');
});

test('columns are as wide as their content', async () => {
  const { sheet } = readWorkbook(
    await exportWorkbook([
      { description: '小麦粉'.repeat(5), amountMinor: 99_999_999_999_999 },
    ]),
  );
  expect(sheet['!cols']?.map(column => column.wch)).toEqual([
    12, 16, 14, 32, 21, 12, 21,
  ]);
});

test.each([
  ['ar', true],
  ['en', false],
] as const)('in %s, right-to-left is %s', async (language, isRightToLeft) => {
  const { workbook } = readWorkbook(await exportWorkbook([{}], { language }));
  expect(workbook.Workbook?.Views?.[0]?.RTL ?? false).toBe(isRightToLeft);
});

test('an Arabic workbook has no direction control characters', async () => {
  const { rows } = readWorkbook(
    await exportWorkbook([{ type: 'invoiceAccepted' }], { language: 'ar' }),
  );
  expect(rows.flat().join('')).not.toMatch(/\p{Cf}/u);
});

test('every row is exported, beyond the page that the screen loads', async () => {
  const { rows } = readWorkbook(await exportWorkbook(Array(120).fill({})));
  expect(rows[HEADER_ROW_INDEX + 120]?.at(-1)).toBe('12,000.00');
});
