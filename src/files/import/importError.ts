import { AppError } from '../../domain/appError';

export const IMPORT_ERROR_CODES = [
  'fileTooLarge',
  'tooManyRows',
  'unsupportedFile',
  'emptyFile',
  'notUtf8',
  'malformedQuotes', // details: rowNumber
  'workbookProtected',
  'workbookDamaged',
] as const;

type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

/** Refuses a whole file. An error in one row is a `SkipCause` instead. */
export class ImportError extends AppError<ImportErrorCode> {}
