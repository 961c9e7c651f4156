import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['+49 30 5550-0142', 'tel:+493055500142'],
  ['+49 (0)30 5550 0142', 'tel:+493055500142'],
  ['(030) 555 0142 ext. 12', 'tel:0305550142'],
  ['030 555 0142, 030 555 0177', 'tel:0305550142'],
  ['٠٥٥٥٠١٤٢', 'tel:05550142'],
])('buildPhoneUrl("%s") is %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('buildEmailUrl keeps a query inside the address', () => {
  expect(buildEmailUrl('shop@example.com?bcc=x')).toBe(
    'mailto:shop@example.com%3Fbcc%3Dx',
  );
});
