import { AppError, type ErrorDetails } from './appError';

/** The serializable form of an error, for the store and for screens. */
export interface Failure {
  code: string;
  details: ErrorDetails;
}

function isFailure(value: unknown): value is Failure {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    'details' in value
  );
}

export function convertToFailure(error: unknown): Failure {
  return error instanceof AppError || isFailure(error)
    ? { code: error.code, details: error.details }
    : { code: 'unexpected', details: {} };
}
