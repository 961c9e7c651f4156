import { insertTestCustomer } from '../../../../test/createTestDatabase';
import {
  exportTestFile,
  type ExportOptions,
} from '../../../../test/exportedFiles';
import { extractPageTexts, printPdf } from '../../../../test/pdfTools';
import type { Database } from '../../../database/database';
import type { ExportRequest } from '../exportRequest';

type Effects = [date: string, effectMinor: number][];
type Kind = ExportRequest['kind'];

const KINDS: Kind[] = ['statement', 'statusReport', 'analysis'];

async function seedLedger(
  database: Database,
  kind: Kind,
  name: string,
  effects: Effects,
): Promise<ExportRequest> {
  const customerId = await insertTestCustomer(database, name, effects);
  const requests: Record<Kind, ExportRequest> = {
    statement: {
      kind: 'statement',
      format: 'pdf',
      query: { customerId, year: 2027 },
    },
    statusReport: { kind: 'statusReport', delivery: 'share' },
    analysis: { kind: 'analysis', period: '1W', metric: 'balance' },
  };
  return requests[kind];
}

/** Prints a document of a ledger with one customer. */
async function printDocument(
  kind: Kind,
  name: string,
  effects: Effects,
  options?: ExportOptions,
): Promise<Uint8Array> {
  const { bytes } = await exportTestFile(
    database => seedLedger(database, kind, name, effects),
    { printPdf, ...options },
  );
  return bytes;
}

async function readLines(pdfBytes: Uint8Array): Promise<string[]> {
  return (await extractPageTexts(pdfBytes)).join('\n').split('\n');
}

function listFontNames(pdfBytes: Uint8Array): string[] {
  const matches = Buffer.from(pdfBytes)
    .toString('latin1')
    .matchAll(/\/FontName \/[A-Z]{6}\+([\w-]+)/g);
  return [...new Set([...matches].map(([, name = '']) => name))].sort();
}

const EFFECTS: Effects = [
  ['2027-04-02', 740_000],
  ['2027-06-10', -200_000],
];

test('a statement names both parties and lists its rows oldest first', async () => {
  expect(
    await readLines(await printDocument('statement', 'Harbor Café', EFFECTS)),
  ).toEqual([
    '1 / 1',
    'Atlas Wholesale Account statement',
    '1 Jan 2027 – 14 Jun 2027 · Amounts in EUR',
    'Harbor Café Harbor Café owes Atlas Wholesale',
    '€5,400.00',
    'Date Type Document no. Description Debit Credit Balance',
    '2 Apr Invoice issued 7,400.00 7,400.00',
    '10 Jun Payment received 2,000.00 5,400.00',
    'Total 7,400.00 2,000.00 5,400.00',
  ]);
});

test('a status report has the totals, the aging and the customers', async () => {
  expect(
    await readLines(
      await printDocument('statusReport', 'Harbor Café', EFFECTS),
    ),
  ).toEqual([
    '1 / 1',
    'Atlas Wholesale General status report',
    '14 June 2027 · Amounts in EUR',
    'Receivables',
    '€5,400.00',
    'Payables',
    '€0.00',
    'Net position',
    '€5,400.00',
    'Time since last transaction Receivables Payables',
    '0–30 days 5,400.00 0.00',
    '31–60 days 0.00 0.00',
    '61–90 days 0.00 0.00',
    'Over 90 days 0.00 0.00',
    'Total 5,400.00 0.00',
    'Customer Status Balance',
    'Harbor Café Customer owes 5,400.00',
    'Net position 5,400.00',
  ]);
});

test('an analysis has the axis labels, the bars and a figure for each point', async () => {
  expect(
    await readLines(await printDocument('analysis', 'Harbor Café', EFFECTS)),
  ).toEqual([
    '1 / 1',
    'Atlas Wholesale Balance analysis',
    '8 Jun 2027 – 14 Jun 2027 · Amounts in EUR',
    'Cumulative balance · 14 Jun 2027',
    '€5,400.00',
    'Change since 8 Jun 2027',
    '−€2,000.00',
    '0',
    '2K',
    '4K',
    '6K',
    '8K',
    '8 Jun 9 Jun 10 Jun 11 Jun 12 Jun 13 Jun 14 Jun',
    'Top customers',
    'Customer Status Change Balance',
    'Harbor Café Customer owes −€2,000.00 €5,400.00',
    'Figures by date',
    'Date Balance',
    '8 Jun 2027 7,400.00',
    '9 Jun 2027 7,400.00',
    '10 Jun 2027 5,400.00',
    'Date Balance',
    '11 Jun 2027 5,400.00',
    '12 Jun 2027 5,400.00',
    '13 Jun 2027 5,400.00',
    'Date Balance',
    '14 Jun 2027 5,400.00',
  ]);
});

test('an analysis contains no raster image', async () => {
  const pdfBytes = await printDocument('analysis', 'Harbor Café', EFFECTS);
  expect(Buffer.from(pdfBytes).includes('/Subtype /Image')).toBe(false);
});

test.each(KINDS)('markup in names is printed exactly in the %s', async kind => {
  const pdfBytes = await printDocument(kind, 'Roth & Vey <Nord>', EFFECTS, {
    companyName: '</title><i>A&amp;B',
  });
  const text = (await readLines(pdfBytes)).join('\n');
  expect(text).toContain('Roth & Vey <Nord>');
  expect(text).toContain('</title><i>A&amp;B');
});

test('an English report draws Arabic, ₺ and ₽ with the bundled fonts', async () => {
  const pdfBytes = await printDocument(
    'statusReport',
    'مخازن الريحان ₺ ₽',
    EFFECTS,
  );
  expect(listFontNames(pdfBytes)).toEqual([
    'IBMPlexSansArabic-Medium',
    'Montserrat-Bold',
    'Montserrat-Medium',
    'Montserrat-SemiBold',
  ]);
});

test('an English report prints a Japanese name', async () => {
  const lines = await readLines(
    await printDocument('statusReport', '青葉商店', EFFECTS),
  );
  // System fonts can map 青 back to the radical ⻘, which has the same glyph.
  expect(lines).toContainEqual(
    expect.stringMatching(/^[青⻘]葉商店 Customer owes/),
  );
});

test('in Arabic, the minus sign stays with its number next to "Depo 7"', async () => {
  const lines = await readLines(
    await printDocument('statusReport', 'Depo 7', [['2027-06-10', -32_050]], {
      language: 'ar',
    }),
  );
  expect(lines.find(line => line.includes('Depo 7'))).toContain('−320.50');
});

describe('a statement of 1,100 rows', () => {
  let pageTexts: string[];

  beforeAll(async () => {
    const effects: Effects = Array(1100).fill(['2027-03-01', 100]);
    pageTexts = await extractPageTexts(
      await printDocument('statement', 'Harbor Café', effects),
    );
  });

  test('repeats the table header on every page', () => {
    expect(pageTexts.length).toBeGreaterThan(30);
    expect(
      pageTexts.filter(text => !text.includes('Debit Credit Balance')),
    ).toEqual([]);
  });

  test('prints every row', () => {
    expect(pageTexts.join('\n').match(/Invoice issued/g)).toHaveLength(1100);
  });

  test('prints the total once', () => {
    expect(pageTexts.join('\n').match(/Total .*/g)).toEqual([
      'Total 1,100.00 0.00 1,100.00',
    ]);
  });
});
