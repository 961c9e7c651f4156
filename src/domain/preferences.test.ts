import { readPreferences } from './preferences';

test.each([
  ['language', 'xx', 'en'],
  ['theme', 'sepia', 'system'],
  ['accent', '', 'blue'],
  ['tableFontSize', '23', 14],
  ['tableFontSize', '12.5', 14],
  ['companyFontSize', 'large', 24],
  ['customerSort', 'constructor', 'name'],
] as const)(
  'the invalid %s "%s" falls back to %s',
  (name, storedValue, expectedValue) => {
    const preferences = readPreferences(
      storedName => (storedName === name ? storedValue : undefined),
      [],
    );

    expect(preferences[name]).toBe(expectedValue);
  },
);

test('the default language is the first supported device language', () => {
  expect(readPreferences(() => undefined, ['nl', 'de', 'en']).language).toBe(
    'de',
  );
});

test('a stored language overrides the device language', () => {
  expect(
    readPreferences(name => (name === 'language' ? 'ja' : undefined), ['de'])
      .language,
  ).toBe('ja');
});
