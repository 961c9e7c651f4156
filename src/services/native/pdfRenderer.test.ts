import { printToFileAsync } from 'expo-print';
import { readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import {
  ANDROID_ASSET_DIRECTORY,
  CachesDirectoryPath,
  createTestFile,
  DocumentDirectoryPath,
  MainBundlePath,
} from '../../../test/native/fakeReactNativeFs';
import { createPdfRenderer } from './pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/fakeReactNativeFs'),
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const OUTPUT_PATH = `${DocumentDirectoryPath}/report.pdf`;

function mockUnsettledPrintJob(): void {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(async () => {
      createTestFile(`${CachesDirectoryPath}/Print/print job.pdf`, '%PDF');
      return {
        uri: `file://${CachesDirectoryPath}/Print/print%20job.pdf`,
        numberOfPages: 1,
      };
    });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [
    'ios',
    {
      html: '<p>Report</p>',
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    },
  ],
  [
    'android',
    {
      html: '<p>Report</p><style>@page { margin: 40pt; }</style>',
      textZoom: 100,
    },
  ],
] as const)(
  'prints A4 with margins on %s',
  async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createPdfRenderer().renderPdf('<p>Report</p>', OUTPUT_PATH);

    expect(printToFileAsync).toHaveBeenCalledWith({
      width: 595,
      height: 842,
      ...expectedOptions,
    });
  },
);

test('replaces an existing file at outputPath', async () => {
  createTestFile(OUTPUT_PATH, 'previous report');

  await createPdfRenderer().renderPdf('', OUTPUT_PATH);

  expect(readFileSync(OUTPUT_PATH, 'utf8')).toBe('%PDF');
});

test('leaves no copy in the print cache', async () => {
  await createPdfRenderer().renderPdf('', OUTPUT_PATH);

  expect(readdirSync(`${CachesDirectoryPath}/Print`)).toEqual([]);
});

test('starts no job while another is running', async () => {
  const pdfRenderer = createPdfRenderer();
  mockUnsettledPrintJob();

  pdfRenderer.renderPdf('first', OUTPUT_PATH);
  pdfRenderer.renderPdf('second', OUTPUT_PATH);
  await jest.advanceTimersByTimeAsync(1000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('rejects a job that does not settle', async () => {
  mockUnsettledPrintJob();

  const job = createPdfRenderer().renderPdf('', OUTPUT_PATH);
  await jest.advanceTimersByTimeAsync(120_000);

  await expect(job).rejects.toThrow('timed out after 120000 ms');
});

test('runs the next job after one fails', async () => {
  const pdfRenderer = createPdfRenderer();
  jest
    .mocked(printToFileAsync)
    .mockRejectedValueOnce(new Error('PdfWriteException'));

  const results = await Promise.allSettled([
    pdfRenderer.renderPdf('first', OUTPUT_PATH),
    pdfRenderer.renderPdf('second', OUTPUT_PATH),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test.each([
  ['ios', MainBundlePath],
  ['android', ANDROID_ASSET_DIRECTORY],
] as const)('reads a bundled font on %s', async (platform, directory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  createTestFile(`${directory}/fonts/Montserrat-Bold.ttf`, 'font');

  expect(await createPdfRenderer().readFontBase64('Montserrat-Bold')).toBe(
    'Zm9udA==',
  );
});
