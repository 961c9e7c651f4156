import type { TFunction } from 'i18next';
import type { ErrorDetails } from '../domain/appError';
import type { Failure } from '../domain/failure';
import en from './locales/en.json';

export type ErrorMessageCode = keyof typeof en.errors;

function hasErrorMessage(code: string): code is ErrorMessageCode {
  return code in en.errors;
}

export function translateError(
  t: TFunction,
  code: ErrorMessageCode,
  details: ErrorDetails = {},
): string {
  return t(`errors.${code}`, { replace: details });
}

/** A failure whose code has no message of its own is described by `fallbackCode`. */
export function describeFailure(
  t: TFunction,
  { code, details }: Failure,
  fallbackCode: ErrorMessageCode = 'writeFailed',
): string {
  return translateError(
    t,
    hasErrorMessage(code) ? code : fallbackCode,
    details,
  );
}
