import type { Language } from '../domain/preferences';
import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';
import { describeRelativeDate } from './relativeDate';

function describeDate(language: Language, date: string) {
  return describeRelativeDate(
    createI18n(language).t,
    createDateFormatter(language, `${language}-GB`),
    date,
    '2027-06-14',
  );
}

test.each([
  ['2027-06-14', 'Today'],
  ['2027-06-13', 'Yesterday'],
  ['2027-05-04', '41 days ago'],
  ['2027-02-10', '4 months ago'],
  ['2026-03-01', '1 Mar 2026'],
  ['2027-06-20', '20 Jun 2027'],
])('describes %s as "%s"', (date, expectedText) => {
  expect(describeDate('en', date)).toBe(expectedText);
});
