import {
  createTestDatabase,
  openTestDatabase,
} from '../../test/createTestDatabase';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { getCompany } from './company';
import { migrateDatabase } from './migrations';

test('creates an empty ledger in a new file', async () => {
  const database = await openTestDatabase(createFakeServices());
  await migrateDatabase(database);
  expect(await getCompany(database)).toBeNull();
});

test('leaves a current file unchanged', async () => {
  const services = createFakeServices();
  const database = await createTestDatabase({ services });
  const path = `${services.fileSystem.dataDirectory}/test.db`;
  const expectedBytes = Buffer.from(services.fileSystem.readFile(path));

  await migrateDatabase(database);

  expect(expectedBytes.equals(services.fileSystem.readFile(path))).toBe(true);
});

test('rejects a file with a newer user_version', async () => {
  const database = await createTestDatabase();
  await database.write(({ execute }) => execute('PRAGMA user_version = 999'));
  await expect(migrateDatabase(database)).rejects.toMatchObject({
    code: 'newerDataVersion',
  });
});
