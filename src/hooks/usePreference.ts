import type { Preferences } from '../domain/preferences';
import { savePreference } from '../store/reducers/preferences';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Returns a preference and a function that stores and applies a new value. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[name]);
  return [value, newValue => dispatch(savePreference(name, newValue))];
}
