import { setTimeZone } from './setTimeZone';

test.each([
  ['Europe/Istanbul', 15],
  ['America/Mexico_City', 6],
  ['Europe/Berlin', 14],
])('uses the local time of %s', (timeZone, expectedHour) => {
  setTimeZone(timeZone);
  expect(new Date('2027-06-14T12:00:00Z').getHours()).toBe(expectedHour);
});

test('starts each test in UTC', () => {
  expect(new Date('2027-06-14T12:00:00Z').getHours()).toBe(12);
});

test.each([
  ['toSorted', []],
  ['formatToParts', new Intl.NumberFormat('en')],
  ['PluralRules', Intl],
  ['TextDecoder', globalThis],
  ['structuredClone', globalThis],
])('lacks %s, as Hermes does', (propertyName, owner) => {
  expect(propertyName in owner).toBe(false);
});
