// Plain thunks, not mutations: a mutation's argument (a password or a key) appears in actions.

import { createBackup, type CreatedBackup } from '../files/backup/createBackup';
import type { ProgressListener } from '../files/backup/fileChunks';
import {
  commitRestore,
  type VerifiedBackup,
} from '../files/backup/restoreBackup';
import type { AppThunk } from './createStore';
import { getOpenDatabase } from './dependencies';
import { activateLedger } from './ledgerLifecycle';

export function exportBackup(
  password: string,
  onProgress: ProgressListener,
): AppThunk<Promise<CreatedBackup>> {
  return (_dispatch, _getState, dependencies) =>
    createBackup(
      dependencies.services,
      getOpenDatabase(dependencies),
      password,
      onProgress,
    );
}

export function restoreBackup(backup: VerifiedBackup): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, database }) => {
    dispatch(activateLedger(await commitRestore(services, backup, database)));
  };
}
