import { Buffer } from 'buffer';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { collectOutcomes, FAULTS } from '../../../test/storage/faultInjection';
import {
  COMPANY_INPUT,
  createTestLedger,
  getCurrentLedger,
  readStoredState,
  describeLedgerAfterRestart,
} from '../../../test/storage/testLedgers';
import { createLedger } from './createLedger';

const EMPTY_STATE = { files: {}, keys: {} };

test('stores one 256-bit key', async () => {
  const services = createFakeServices();
  await createLedger(services, COMPANY_INPUT);
  const keys = [...services.keyStore.entries.values()];
  expect(keys.map(key => Buffer.from(key, 'base64').length)).toEqual([32]);
});

test('writes no plaintext to the database file', async () => {
  const services = createFakeServices();
  await createTestLedger(services, 'Atlas Wholesale', 5500);
  const { databasePath } = await getCurrentLedger(services);
  const bytes = Buffer.from(services.fileSystem.readFile(databasePath));
  expect(bytes.toString('latin1')).not.toMatch(
    /SQLite format|CREATE TABLE|Wholesale|Harbor|Espresso/,
  );
});

test('refuses to replace a ledger, even one without a key', async () => {
  const services = createFakeServices();
  await createTestLedger(services, 'Old', 100);
  services.keyStore.entries.clear();
  const expectedState = await readStoredState(services);
  await expect(createLedger(services, COMPANY_INPUT)).rejects.toMatchObject({
    code: 'ledgerExists',
  });
  expect(await readStoredState(services)).toEqual(expectedState);
});

test('keeps the key entry of an earlier installation', async () => {
  const services = createFakeServices();
  await createTestLedger(services, 'Old', 100);
  const { keys } = await readStoredState(services);
  const { databasePath } = await getCurrentLedger(services);
  await services.fileSystem.deleteFile(databasePath);
  await createLedger(services, COMPANY_INPUT);
  expect((await readStoredState(services)).keys).toMatchObject(keys);
});

test('fails when the key store does not retain the key', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyStore, 'set').mockResolvedValue();
  await expect(createLedger(services, COMPANY_INPUT)).rejects.toMatchObject({
    code: 'writeFailed',
  });
});

test('stores no file or key after invalid input', async () => {
  const services = createFakeServices();
  await expect(
    createLedger(services, { ...COMPANY_INPUT, name: ' ' }),
  ).rejects.toMatchObject({ code: 'invalidInput' });
  expect(await readStoredState(services)).toEqual(EMPTY_STATE);
});

test.each(FAULTS)('returns to setup after %s in any step', async fault => {
  const outcomes = await collectOutcomes(
    fault,
    createFakeServices,
    async ({ device, services, runWithFault }) => {
      const result = await runWithFault(() =>
        createLedger(services, COMPANY_INPUT),
      );
      const ledger = await describeLedgerAfterRestart(device);
      const { files, keys } = await readStoredState(device);
      const entryCount = Object.keys({ ...files, ...keys }).length;
      return `${result}, ${ledger}, ${entryCount} files and keys`;
    },
  );
  expect(outcomes).toEqual([
    'resolved, Atlas Wholesale: 0, 2 files and keys',
    'writeFailed, missing, 0 files and keys',
  ]);
});

test('succeeds without a restart after a failure whose cleanup failed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyStore, 'get').mockRejectedValueOnce(new Error('busy'));
  jest
    .spyOn(services.fileSystem, 'deleteFile')
    .mockRejectedValueOnce(new Error('EIO'));
  await expect(createLedger(services, COMPANY_INPUT)).rejects.toThrow('busy');
  await createTestLedger(services, 'Second', 100);
  expect(await describeLedgerAfterRestart(services)).toBe('Second: 100');
});
