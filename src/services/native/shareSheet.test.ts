import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import {
  CachesDirectoryPath,
  createTestFile,
  DocumentDirectoryPath,
} from '../../../test/native/fakeReactNativeFs';
import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/fakeReactNativeFs'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const OUTPUT_FILE = {
  path: `${DocumentDirectoryPath}/exports/Shop #1.pdf`,
  mimeType: 'application/pdf',
};

beforeEach(() => {
  jest
    .mocked(Share.open)
    .mockReset()
    .mockResolvedValue({ success: true, message: '' });
  createTestFile(OUTPUT_FILE.path, '%PDF');
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', `file://${DocumentDirectoryPath}/exports/Shop%20%231.pdf`],
  ['android', `file://${CachesDirectoryPath}/temporary/share/Shop%20%231.pdf`],
] as const)(
  'shares an encoded file URI that %s can serve',
  async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await shareSheet.shareFile(OUTPUT_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: expectedUrl,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
);

test('leaves the Android copy in place for the recipient to read', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await shareSheet.shareFile(OUTPUT_FILE);

  expect(
    readFileSync(`${CachesDirectoryPath}/temporary/share/Shop #1.pdf`, 'utf8'),
  ).toBe('%PDF');
});

test('shares text as a message', async () => {
  await shareSheet.shareText('Your balance is 200.00');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Your balance is 200.00',
    failOnCancel: false,
  });
});

test.each([
  ['ios', true, 'shared'],
  ['ios', false, 'cancelled'],
  ['android', true, 'shared'],
  ['android', false, 'unknown'],
] as const)(
  'on %s, maps success %p to "%s"',
  async (platform, success, expectedResult) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

    expect(await shareSheet.shareFile(OUTPUT_FILE)).toBe(expectedResult);
  },
);

test('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

  await expect(shareSheet.shareFile(OUTPUT_FILE)).rejects.toThrow(
    'activityError',
  );
});
