import { number, object, string, type ObjectSchema } from 'yup';
import { MAX_COMPANY_NAME_LENGTH } from '../limits';
import type { CompanyInput } from '../types';
import { createNameSchema, type TranslateError } from './fieldSchemas';

const SETUP_YEAR_COUNT = 6;

export function createCompanySchema(
  translateError: TranslateError,
): ObjectSchema<CompanyInput> {
  return object({
    name: createNameSchema(translateError, MAX_COMPANY_NAME_LENGTH),
    currencyCode: string().required(),
    openYear: number().required(),
  });
}

/** The current year and the five before it, newest first. */
export function listSetupYears(currentYear: number): number[] {
  return Array.from(
    { length: SETUP_YEAR_COUNT },
    (_, index) => currentYear - index,
  );
}
