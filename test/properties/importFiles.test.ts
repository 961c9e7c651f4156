import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import {
  importCustomers,
  listCustomerNames,
} from '../../src/database/customerImport';
import { listCustomers } from '../../src/database/customers';
import { AppError } from '../../src/domain/appError';
import { parseAmountCell } from '../../src/files/import/amountCell';
import {
  assignSeparator,
  listAmountColumns,
} from '../../src/files/import/columnMapping';
import { IMPORT_ERROR_CODES } from '../../src/files/import/importError';
import { buildImportPreview } from '../../src/files/import/importPreview';
import { parseSpreadsheet } from '../../src/files/import/readSpreadsheet';
import { createTestDatabase, dumpTables } from '../createTestDatabase';
import { createCsvFile, createWorkbookFile } from '../importFiles';

const SEED = 20_270_614;
const HEADER = ['Name', 'Balance', 'Phone', 'Note'];

const cellText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0123456789.,-−() €'), maxLength: 8 }),
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.string({ maxLength: 6 }),
  fc.constantFrom('Total', 'Orsa', 'Name', '', 'x'.repeat(130)),
);
const createRows = (cell: fc.Arbitrary<unknown>) =>
  fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 8 });
const arbitraryFile = fc.oneof(
  fc.record({
    name: fc.constantFrom('a.csv', 'a.xlsx', 'a.jpg'),
    bytes: fc.uint8Array(),
  }),
  createRows(cellText).map(rows =>
    createCsvFile(...[HEADER, ...rows].map(row => row.join(';'))),
  ),
  createRows(fc.oneof(cellText, fc.double(), fc.integer(), fc.boolean())).map(
    rows => createWorkbookFile({ Customers: [HEADER, ...rows] }),
  ),
);

test('any file adds the totals of its preview, or is refused by name and changes nothing', async () => {
  const database = await createTestDatabase({ openYear: 2027 });

  async function importFile(name: string, bytes: Uint8Array) {
    const detectedMapping = parseSpreadsheet(name, bytes).mapping;
    const mapping = listAmountColumns(detectedMapping).reduce(
      (result, column) => assignSeparator(result, column, ','),
      detectedMapping,
    );
    const preview = buildImportPreview(
      mapping,
      await listCustomerNames(database),
    );
    await importCustomers(database, {
      customers: preview.customers,
      openingBalanceDate: '2027-01-01',
    });
    return preview;
  }

  await fc.assert(
    fc.asyncProperty(arbitraryFile, async ({ name, bytes }) => {
      const tablesBefore = await dumpTables(database);
      const { totals } = await listCustomers(database);

      const result = await importFile(name, bytes).catch(error => error);

      if (result instanceof AppError) {
        expect(IMPORT_ERROR_CODES).toContain(result.code);
        expect(await dumpTables(database)).toEqual(tablesBefore);
      } else {
        expect((await listCustomers(database)).totals).toMatchObject({
          receivablesMinor:
            totals.receivablesMinor + result.totals.receivablesMinor,
          payablesMinor: totals.payablesMinor + result.totals.payablesMinor,
        });
      }
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a compressed workbook with one flipped bit reads the same or is refused by name', () => {
  const rows = [
    ['Name', 'Balance'],
    ...Array.from({ length: 40 }, (_, index) => [
      `Shop ${index}`,
      index * 13.5,
    ]),
  ];
  const bytes = Buffer.from(
    write(utils.book_new(utils.aoa_to_sheet(rows)), {
      type: 'array',
      compression: true,
    }),
  );
  const expectedSheets = parseSpreadsheet('customers.xlsx', bytes).sheets;

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
      const damagedBytes = Buffer.from(bytes);
      // eslint-disable-next-line no-bitwise
      damagedBytes[byteIndex] = bytes.readUInt8(byteIndex) ^ (1 << bitIndex);
      let outcome;
      try {
        outcome = parseSpreadsheet('customers.xlsx', damagedBytes).sheets;
      } catch (error) {
        outcome = error instanceof AppError ? error.code : error;
      }

      expect([expectedSheets, ...IMPORT_ERROR_CODES]).toContainEqual(outcome);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
  ['tr-TR', ','],
  ['ar-EG', '.'],
] as const)(
  'an amount formatted for %s is read back exactly',
  (locale, separator) => {
    const numberFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
      currencySign: 'accounting',
    });

    fc.assert(
      fc.property(fc.integer({ min: -1e13, max: 1e13 }), amountMinor => {
        const text = numberFormat.format(amountMinor / 100);

        expect(parseAmountCell({ text }, separator)).toMatchObject({
          amountMinor,
        });
      }),
      { seed: SEED },
    );
  },
);
