import type { Language } from '../domain/preferences';
import { createFormatter } from './formatter';

function createTestFormatter(locale: string, currencyCode = 'EUR') {
  const [language, regionCode] = locale.split('-') as [Language, string];
  return createFormatter({ language, regionCode, currencyCode });
}

test.each([
  ['en-US', 'EUR', 1248000, '€12,480.00'],
  ['en-US', 'EUR', -50000, '−€500.00'],
  ['en-US', 'EUR', -0, '€0.00'],
  ['en-US', 'EUR', 3600000000, '€36,000,000.00'],
  ['en-US', 'EUR', 99999999999999, '€999,999,999,999.99'],
  ['en-US', 'EUR', 8999999999999999, '€89,999,999,999,999.99'],
  ['en-IN', 'INR', 123456750, '₹12,34,567.50'],
  ['de-DE', 'EUR', -123450, '−1.234,50\u00A0€'],
  ['es-MX', 'MXN', 123450, '$1,234.50'],
  ['tr-TR', 'TRY', 123450, '₺1.234,50'],
  ['ja-JP', 'JPY', 120000, '￥1,200'],
  ['ja-JP', 'JPY', 120050, '￥1,200.50'],
  ['en-US', 'KWD', 1250, 'KWD\u00A012.50'],
])(
  'formatAmount in %s writes %s %d as %s',
  (locale, currencyCode, amountMinor, expectedText) => {
    expect(
      createTestFormatter(locale, currencyCode).formatAmount(amountMinor),
    ).toBe(expectedText);
  },
);

test('an Arabic amount has Latin digits and keeps its sign in one left-to-right run', () => {
  expect(createTestFormatter('ar-SA').formatTableAmount(-132050)).toBe(
    '\u2066−1,320.50\u2069',
  );
});

test('a Latin currency symbol keeps its order in an Arabic amount', () => {
  expect(createTestFormatter('ar-SA', 'USD').formatAmount(100)).toContain(
    '\u2066US$\u2069',
  );
});

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['es-MX', '.'],
  ['ar-SA', '.'],
])('the decimalSeparator of %s is "%s"', (locale, expectedSeparator) => {
  expect(createTestFormatter(locale).decimalSeparator).toBe(expectedSeparator);
});

test.each([
  ['en-GB', '14 June 2027'],
  ['en-US', 'June 14, 2027'],
  ['de-DE', '14. Juni 2027'],
  ['es-ES', '14 de junio de 2027'],
  ['ru-RU', '14 июня 2027'],
  ['ja-JP', '2027年6月14日'],
  ['ar-SA', '14 يونيو 2027'],
])('formatLongDate in %s writes %s', (locale, expectedText) => {
  expect(createTestFormatter(locale).formatLongDate('2027-06-14')).toBe(
    expectedText,
  );
});
