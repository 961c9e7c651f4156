import type { TFunction } from 'i18next';
import type { Failure } from '../../domain/failure';
import { MAX_IMPORT_ROW_COUNT } from '../../domain/limits';
import { IMPORT_ERROR_CODES } from '../../files/import/importError';
import { MAX_FILE_MEGABYTES } from '../../files/import/importLimits';
import { describeFailure } from '../../i18n/errorMessages';
import type { Formatter } from '../../i18n/formatter';

export function describeImportFailure(
  t: TFunction,
  { formatNumber }: Formatter,
  failure: Failure,
): string {
  const code = IMPORT_ERROR_CODES.find(known => known === failure.code);
  if (code === undefined) {
    return describeFailure(t, failure, 'fileUnreadable');
  }
  return t(`customerImport.refusal.${code}`, {
    replace: {
      ...failure.details,
      megabytes: MAX_FILE_MEGABYTES,
      rowLimit: formatNumber(MAX_IMPORT_ROW_COUNT),
    },
  });
}
