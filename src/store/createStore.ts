import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { readPreferences } from '../domain/preferences';
import type { Services } from '../services/types';
import { ledgerApi } from './api/ledgerApi';
import type { StoreDependencies } from './dependencies';
import { ledgerStatusSlice } from './reducers/ledgerStatus';
import { preferencesSlice } from './reducers/preferences';

const rootReducer = combineSlices(
  ledgerApi,
  ledgerStatusSlice,
  preferencesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = { services, database: null };
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences: readPreferences(
        name => services.preferenceStore.get(name),
        services.deviceLocale.languageCodes,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(ledgerApi.middleware),
    // The default batching delays each query result to the next frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}
