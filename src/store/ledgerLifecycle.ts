import type { Database } from '../database/database';
import type { CompanyInput } from '../domain/types';
import { createLedger } from '../files/storage/createLedger';
import { attemptCleanup } from '../files/storage/failureHandling';
import { openLedger } from '../files/storage/openLedger';
import { setLedgerAside } from '../files/storage/setLedgerAside';
import { ledgerApi } from './api/ledgerApi';
import type { AppThunk } from './createStore';
import { ledgerStatusChanged } from './reducers/ledgerStatus';

/** Points every query at `database` and drops what was read from the previous one. */
export function activateLedger(database: Database): AppThunk {
  return (dispatch, _getState, dependencies) => {
    dependencies.database = database;
    dispatch(ledgerApi.util.resetApiState());
    dispatch(ledgerStatusChanged('open'));
  };
}

/** Runs at launch and on "Try again". */
export function launchLedger(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const result = await openLedger(services).catch(
      () => ({ status: 'failed' }) as const,
    );
    if (result.status === 'open') {
      dispatch(activateLedger(result.database));
    } else {
      dispatch(ledgerStatusChanged(result.status));
    }
  };
}

export function setUpLedger(company: CompanyInput): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(activateLedger(await createLedger(services, company)));
  };
}

export function startFresh(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await setLedgerAside(services);
    dispatch(ledgerStatusChanged('missing'));
  };
}

/** Stops every query and closes the database once its queued work has finished. */
export function releaseLedger(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const { database } = dependencies;
    dependencies.database = null;
    dispatch(ledgerStatusChanged('opening'));
    dispatch(ledgerApi.util.resetApiState());
    await attemptCleanup(async () => database?.close());
  };
}

/** Closes the database first: a native connection would outlive the reload. */
export function restartApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(releaseLedger());
    await services.layoutDirection
      .restartApp()
      .catch(() => dispatch(launchLedger()));
  };
}
