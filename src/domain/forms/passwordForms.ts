import { object, ref, string, type ObjectSchema } from 'yup';
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '../backupPassword';
import type { TranslateError } from './fieldSchemas';

export function createNewPasswordSchema(
  translateError: TranslateError,
): ObjectSchema<{ password: string; repeatedPassword: string }> {
  return object({
    password: string()
      .defined()
      .test(
        'length',
        translateError('passwordTooShort', {
          minimum: MIN_PASSWORD_LENGTH,
        }),
        isPasswordLongEnough,
      ),
    repeatedPassword: string()
      .defined()
      .oneOf([ref('password')], translateError('passwordMismatch')),
  });
}

export function createExistingPasswordSchema(
  translateError: TranslateError,
): ObjectSchema<{ password: string }> {
  return object({
    password: string().required(translateError('passwordRequired')),
  });
}
