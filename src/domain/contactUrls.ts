import { convertToAsciiDigits } from './digits';

/** Dials the first number in `phone`, without an extension or the "(0)" of an international number. */
export function buildPhoneUrl(phone: string): string {
  const [firstNumber = ''] =
    convertToAsciiDigits(phone).match(/\+?\(?\d[\d\s()./-]*/) ?? [];
  const dialedNumber = firstNumber.startsWith('+')
    ? firstNumber.replace('(0)', '')
    : firstNumber;
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that its text cannot add a subject or a recipient. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
