import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readPreferences, type Preferences } from '../../domain/preferences';
import type { AppThunk } from '../createStore';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: readPreferences(() => undefined, []),
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export function savePreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.preferenceStore.set(name, String(value));
    dispatch(preferencesSlice.actions.preferencesChanged({ [name]: value }));
  };
}
