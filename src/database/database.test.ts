import { createTestDatabase } from '../../test/createTestDatabase';
import { getCompany, updateCompany } from './company';

test('rolls back a write whose operation rejects', async () => {
  const database = await createTestDatabase();
  const write = database.write(async ({ execute }) => {
    await execute("UPDATE company SET name = 'Changed'");
    throw new Error('operation failed');
  });

  await expect(write).rejects.toThrow('operation failed');
  expect((await getCompany(database))?.name).toBe('Atlas Wholesale');
});

test('runs a read after the write that was queued before it', async () => {
  const database = await createTestDatabase();
  const [, company] = await Promise.all([
    updateCompany(database, { name: 'Atlas Retail' }),
    getCompany(database),
  ]);
  expect(company?.name).toBe('Atlas Retail');
});

test.each([
  ['foreign_keys', 1],
  ['synchronous', 2],
  ['temp_store', 2],
  ['journal_mode', 'delete'],
])('opens with PRAGMA %s = %s', async (pragma, expectedValue) => {
  const database = await createTestDatabase();
  expect(
    await database.read(({ execute }) => execute(`PRAGMA ${pragma}`)),
  ).toEqual([{ [pragma]: expectedValue }]);
});
