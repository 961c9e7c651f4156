import { createPickedDocument } from '../../../dev/services/memoryFileSystem';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createCsvFile,
  createWorkbookFile,
  previewFile,
} from '../../../test/importFiles';
import { readDocumentBytes } from './readSpreadsheet';

const OVERSIZED_BYTE_COUNT = 5 * 1024 * 1024 + 1;

function createNames(count: number): string[] {
  return ['Name', ...Array.from({ length: count }, (_, index) => `C${index}`)];
}

function createDocument(bytes: Uint8Array) {
  const { fileSystem } = createFakeServices();
  const document = createPickedDocument(fileSystem, 'customers.csv', bytes);
  return { fileSystem, document };
}

test('accepts 20,000 rows below the header', () => {
  const file = createCsvFile(...createNames(20_000));

  expect(previewFile(file).customers).toHaveLength(20_000);
});

test.each([
  ['CSV', () => createCsvFile(...createNames(20_001))],
  [
    'workbook',
    () => createWorkbookFile({ A: createNames(21_000).map(name => [name]) }),
  ],
])('refuses a %s with more rows', (_, createFile) => {
  expect(() => previewFile(createFile())).toThrow(
    expect.objectContaining({ code: 'tooManyRows' }),
  );
});

test('refuses an oversized document without copying it', async () => {
  const copyToTemporaryFile = jest.fn();

  await expect(
    readDocumentBytes(createFakeServices().fileSystem, {
      name: 'customers.csv',
      byteCount: OVERSIZED_BYTE_COUNT,
      copyToTemporaryFile,
    }),
  ).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(copyToTemporaryFile).not.toHaveBeenCalled();
});

test('refuses an oversized document whose provider reports no size', async () => {
  const { fileSystem, document } = createDocument(
    new Uint8Array(OVERSIZED_BYTE_COUNT),
  );

  await expect(
    readDocumentBytes(fileSystem, { ...document, byteCount: null }),
  ).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('deletes the temporary copy', async () => {
  const { fileSystem, document } = createDocument(Buffer.from('Name'));

  await readDocumentBytes(fileSystem, document);

  expect(await fileSystem.listFileNames(fileSystem.temporaryDirectory)).toEqual(
    [],
  );
});
