import type { Language } from '../../domain/preferences';
import { createI18n } from '../../i18n/createI18n';
import { TRANSLATIONS } from '../../i18n/translations';
import { FIELD_LABEL_KEYS, IMPORT_FIELDS } from './importFields';
import { isTotalsLabel, matchHeader, splitWordList } from './vocabulary';

describe.each(Object.keys(TRANSLATIONS) as Language[])('in %s', language => {
  const { t } = createI18n(language);

  test.each(IMPORT_FIELDS)('every header of %s matches it', field => {
    const label = t(FIELD_LABEL_KEYS[field]);
    const headers = [
      label,
      label.toLocaleUpperCase(language),
      ...splitWordList(t(`customerImport.otherHeaders.${field}`)),
    ];

    expect(
      headers.filter(header => matchHeader(header)?.field !== field),
    ).toEqual([]);
  });

  test('every totals label is recognized', () => {
    const labels = splitWordList(t('customerImport.totalsLabels'));

    expect(labels.filter(label => !isTotalsLabel(label))).toEqual([]);
  });
});

test.each([
  ['EMAIL:', 'email'],
  ['tax_number', 'taxNumber'],
  ['VAT No', 'taxNumber'],
  ['Balance (EUR)', 'balance'],
  ['Balance €', 'balance'],
  ['Balance 31.12.2026', 'balance'],
  ['Credit limit', undefined],
  ['Customer no.', undefined],
  ['2027', undefined],
])('the header %s matches %s', (header, field) => {
  expect(matchHeader(header)?.field).toBe(field);
});

test.each([
  ['TOTAL:', true],
  ['Sub-total', true],
  ['Total (12 customers)', true],
  ['Total Fitness', false],
  ['Totally Tea', false],
  ['Total 24', false],
])('isTotalsLabel("%s") is %s', (text, expected) => {
  expect(isTotalsLabel(text)).toBe(expected);
});
