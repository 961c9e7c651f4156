import { mapToWriteFailure } from './failureHandling';
import {
  findCurrentLedger,
  type StorageServices,
  writeMarker,
} from './ledgerFiles';

/**
 * Makes `openLedger` report `missing`. The database, its journal and its key
 * entry stay as they are. Rejects with `writeFailed` when storage fails.
 */
export function setLedgerAside(services: StorageServices): Promise<void> {
  return mapToWriteFailure('setLedgerAside', async () => {
    const currentLedger = await findCurrentLedger(services);
    if (currentLedger) {
      await writeMarker(services, currentLedger.setAsideMarkerPath);
    }
  });
}
