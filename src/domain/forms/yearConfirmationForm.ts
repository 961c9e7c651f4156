import { object, type ObjectSchema } from 'yup';
import { normalizeNumericText } from '../digits';
import { createFieldSchema, type TranslateError } from './fieldSchemas';

export function isTypedYear(text: string, year: number): boolean {
  return normalizeNumericText(text) === String(year);
}

export function createYearConfirmationSchema(
  translateError: TranslateError,
  year: number,
): ObjectSchema<{ typedYear: string }> {
  return object({
    typedYear: createFieldSchema(
      translateError,
      text => (isTypedYear(text, year) ? null : 'yearMismatch'),
      { year },
    ),
  });
}
