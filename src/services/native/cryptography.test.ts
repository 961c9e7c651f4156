import { cryptography } from './cryptography';

// The library implements Node's API over the same OpenSSL primitives.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));

const parseHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));
const formatHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

// Test case 16 of the GCM specification.
const PARAMETERS = {
  key: parseHex(
    'feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308',
  ),
  nonce: parseHex('cafebabefacedbaddecaf888'),
  additionalData: parseHex('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
};
const PLAINTEXT_HEX =
  'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39';
const CIPHERTEXT_HEX =
  '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662';
const TAG_HEX = '76fc6ece0f4e1768cddf8853bb2d551b';

test('encrypts to the ciphertext followed by the tag', async () => {
  const encrypted = await cryptography.encrypt(
    parseHex(PLAINTEXT_HEX),
    PARAMETERS,
  );

  expect(formatHex(encrypted)).toBe(CIPHERTEXT_HEX + TAG_HEX);
});

test('decrypts an authentic ciphertext', async () => {
  const plaintext = await cryptography.decrypt(
    parseHex(CIPHERTEXT_HEX + TAG_HEX),
    PARAMETERS,
  );

  expect(plaintext && formatHex(plaintext)).toBe(PLAINTEXT_HEX);
});

test.each([
  ['a wrong key', CIPHERTEXT_HEX + TAG_HEX, { key: new Uint8Array(32) }],
  [
    'changed additional data',
    CIPHERTEXT_HEX + TAG_HEX,
    { additionalData: Uint8Array.of(1) },
  ],
  ['a changed ciphertext', `00${CIPHERTEXT_HEX.slice(2)}${TAG_HEX}`, {}],
  ['input shorter than a tag', TAG_HEX.slice(0, 8), {}],
])('decrypts to null with %s', async (_description, inputHex, overrides) => {
  expect(
    await cryptography.decrypt(parseHex(inputHex), {
      ...PARAMETERS,
      ...overrides,
    }),
  ).toBeNull();
});

test('derives a 32-byte key with PBKDF2-HMAC-SHA256', async () => {
  const key = await cryptography.deriveKey(
    'password',
    Buffer.from('salt'),
    4096,
  );

  expect(formatHex(key)).toBe(
    'c5e478d59288c841aa530db6845c4c8d962893a001ce4e11a4963873aa98134a',
  );
});

test('rejects an invalid iteration count', async () => {
  await expect(
    cryptography.deriveKey('password', Buffer.from('salt'), 0),
  ).rejects.toThrow('iterations');
});

test('hashes several updates as one message', () => {
  const hash = cryptography.createSha256Hash();

  hash.update(Buffer.from('a'));
  hash.update(Buffer.from('bc'));

  expect(formatHex(hash.digest())).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('generates the requested number of random bytes', () => {
  expect(cryptography.generateRandomBytes(32)).toHaveLength(32);
});

test('generates a version 4 UUID', () => {
  expect(cryptography.generateUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
  );
});
