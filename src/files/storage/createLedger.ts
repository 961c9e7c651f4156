import { Buffer } from 'buffer';
import { createCompany } from '../../database/company';
import type { Database } from '../../database/database';
import { AppError } from '../../domain/appError';
import type { CompanyInput } from '../../domain/types';
import { mapToWriteFailure } from './failureHandling';
import { installLedger } from './installLedger';
import { findCurrentLedger, type StorageServices } from './ledgerFiles';

const KEY_BYTE_COUNT = 32;

/**
 * Creates the key and the database. Rejects with `ledgerExists` when there is a
 * current ledger, even a locked one, and with `writeFailed` when storage fails.
 * Calls must not overlap.
 */
export function createLedger(
  services: StorageServices,
  companyInput: CompanyInput,
): Promise<Database> {
  return mapToWriteFailure('createLedger', async () => {
    const currentLedger = await findCurrentLedger(services);
    if (currentLedger) {
      throw new AppError(
        'ledgerExists',
        `A current ledger exists at ${currentLedger.databasePath}`,
      );
    }
    const keyBytes = services.cryptography.generateRandomBytes(KEY_BYTE_COUNT);
    return installLedger(services, {
      key: Buffer.from(keyBytes).toString('base64'),
      initializeDatabase: database => createCompany(database, companyInput),
    });
  });
}
