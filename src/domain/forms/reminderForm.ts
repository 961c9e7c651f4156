import { object, string, type ObjectSchema } from 'yup';
import type { TranslateError } from './fieldSchemas';

export function createReminderSchema(
  translateError: TranslateError,
): ObjectSchema<{ message: string }> {
  return object({
    message: string().trim().required(translateError('messageRequired')),
  });
}
