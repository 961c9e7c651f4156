import {
  createTestDatabase,
  insertTestCustomer,
  insertTestTransaction,
} from '../../test/createTestDatabase';
import type { Database } from './database';
import { closeFiscalYear, reopenFiscalYear } from './yearEnd';

const READ_ONLY_ROWS = {
  'a locked row': "date = '2025-05-01'",
  'a carry-forward row': 'year_closing_id IS NOT NULL',
  'a row after a reopened year': "date = '2027-05-01'",
};

let database: Database;

function executeSql(sql: string): Promise<unknown> {
  return database.write(({ execute }) => execute(sql));
}

beforeEach(async () => {
  database = await createTestDatabase({ openYear: 2025 });
  const id = await insertTestCustomer(database, 'Orsa', [['2025-05-01', 100]]);
  await closeFiscalYear(database, 2025);
  await insertTestTransaction(database, id, '2026-05-01', 20);
  await closeFiscalYear(database, 2026);
  await insertTestTransaction(database, id, '2027-05-01', 3);
  await reopenFiscalYear(database, 2026);
});

describe.each(Object.entries(READ_ONLY_ROWS))('%s', (_, condition) => {
  test.each([
    "UPDATE transactions SET description = 'Changed'",
    'UPDATE transactions SET amount_minor = 7, effect_minor = 7',
    'DELETE FROM transactions',
  ])('rejects %s', async statement => {
    await expect(executeSql(`${statement} WHERE ${condition}`)).rejects.toThrow(
      'transaction is read-only',
    );
  });
});

test('rejects unlocking a row of a closed year', async () => {
  await expect(
    executeSql('UPDATE transactions SET locked = 0'),
  ).rejects.toThrow('locked must be 1 exactly before open_year');
});

test('rejects moving a row into a closed year', async () => {
  await expect(
    executeSql(
      "UPDATE transactions SET date = '2025-12-31' WHERE date = '2026-05-01'",
    ),
  ).rejects.toThrow('fiscal_year and customer_key must not change');
});

test('rejects inserting a row into a closed year', async () => {
  await expect(
    executeSql(
      `INSERT INTO transactions (id, customer_key, type, amount_minor,
        effect_minor, date, sort_rank, created_at, updated_at)
      VALUES ('id', 1, 'invoiceIssued', 5, 5, '2025-12-31', 1, '', '')`,
    ),
  ).rejects.toThrow('date must be in open_year');
});
