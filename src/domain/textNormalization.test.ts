import {
  buildCustomerSearchText,
  normalizeCustomerName,
  normalizeSearchText,
} from './textNormalization';

describe('normalizeCustomerName', () => {
  test.each([
    ['ВЕГА Опт', 'вега опт'],
    ['  вега \u00a0\t опт ', 'вега опт'],
    ['İPEK IŞIK', 'ipek işik'],
    ['ipek ışık', 'ipek işik'],
    ['I\u0307pek', 'ipek'],
    ['Cafe\u0301', 'café'],
    ['Straße', 'strasse'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['ＡＢＣ ｶﾞｽ', 'abc ガス'],
    ['\u200fمخازن\u200b', 'مخازن'],
  ])('normalizes %j to %j', (name, expectedName) => {
    expect(normalizeCustomerName(name)).toBe(expectedName);
  });

  test('keeps names distinct that differ in an accent', () => {
    expect(normalizeCustomerName('Noël')).not.toBe(
      normalizeCustomerName('Noel'),
    );
  });
});

describe('normalizeSearchText', () => {
  test.each([
    ['İPEK IŞIK', 'ipek'],
    ['İPEK IŞIK', 'ışık'],
    ['İPEK IŞIK', 'isik'],
    ['Épicerie Noël', 'noel'],
    ['Łódź Sørensen Œuvre', 'lodz sorensen oeuvre'],
    ['Nguyễn', 'nguyen'],
    ['L’Atelier', "l'atelier"],
    ['Алёна', 'алена'],
    ['مُحَمَّد', 'محمد'],
    ['أحمد إبراهيم آل', 'احمد ابراهيم ال'],
    ['0555', '٠٥٥٥'],
    ['100% Cotton_Co', '% cotton_'],
  ])('finds %j with %j', (name, query) => {
    expect(normalizeSearchText(name)).toContain(normalizeSearchText(query));
  });

  test.each([
    ['Май', 'маи'],
    ['ガス', 'カ'],
    ['Cotton', '%'],
    ['Cotton', 'c_t'],
  ])('does not find %j with %j', (name, query) => {
    expect(normalizeSearchText(name)).not.toContain(normalizeSearchText(query));
  });
});

test('buildCustomerSearchText lists identifiers with and without separators', () => {
  expect(
    buildCustomerSearchText({
      name: 'Harbor Café',
      phone: '+49 (30) 555-0142',
      taxNumber: 'DE123',
    }),
  ).toBe('harbor cafe\n+49 (30) 555-0142\n+49305550142\nde123');
});
