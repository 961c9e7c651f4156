import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { readFileSync } from 'node:fs';
import {
  CachesDirectoryPath,
  createTestFile,
} from '../../../test/native/fakeReactNativeFs';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/fakeReactNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICKED_URI = 'content://downloads/42';
const COPY_UUID = '0b9f6c1e-2a4d-4c55-9a0e-7d3b1f8e6a21';
const OUTPUT_FILE = {
  path: '/exports/Shop #1.pdf',
  mimeType: 'application/pdf',
};

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function mockPickedDocument(name: string | null, size: number | null): void {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: PICKED_URI, name, size }] as never);
}

function mockSaveResult(error: string | null): void {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{ uri: 'content://downloads/43', name: null, error }]);
}

async function pickAndCopyDocument(): Promise<string | undefined> {
  mockPickedDocument('../customers.csv', 8);
  const document = await documentPicker.pickDocument();
  return document?.copyToTemporaryFile();
}

beforeEach(async () => {
  jest.resetAllMocks();
  await fileSystem.prepareDirectories();
});

describe('pickDocument', () => {
  test.each([
    ['customers.csv', 120, { name: 'customers.csv', byteCount: 120 }],
    [null, null, { name: '', byteCount: null }],
  ])('reports name %p and size %p', async (name, size, expectedDocument) => {
    mockPickedDocument(name, size);

    expect(await documentPicker.pickDocument()).toMatchObject(expectedDocument);
  });

  test('resolves with null when the user cancels', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test('rejects with any other error', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));

    await expect(documentPicker.pickDocument()).rejects.toThrow(
      'ASYNC_OP_IN_PROGRESS',
    );
  });
});

describe('copyToTemporaryFile', () => {
  test("copies into temporaryDirectory under a name that is not the provider's", async () => {
    jest
      .mocked(keepLocalCopy)
      .mockImplementation(async ({ files: [{ uri, fileName }] }) => {
        const copyPath = `${CachesDirectoryPath}/${COPY_UUID}/${fileName}`;
        createTestFile(copyPath, 'Name,Tel');
        return [
          { status: 'success', sourceUri: uri, localUri: `file://${copyPath}` },
        ];
      });

    const path = await pickAndCopyDocument();

    expect(path).toBe(`${fileSystem.temporaryDirectory}/${COPY_UUID}`);
    expect(readFileSync(String(path), 'utf8')).toBe('Name,Tel');
  });

  test('rejects when the library resolves with an error status', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri: PICKED_URI, copyError: 'ENOSPC' },
      ]);

    await expect(pickAndCopyDocument()).rejects.toThrow('ENOSPC');
  });
});

describe('saveFile', () => {
  test('asks for a named copy of the encoded URI', async () => {
    mockSaveResult(null);

    await documentPicker.saveFile(OUTPUT_FILE);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///exports/Shop%20%231.pdf'],
      fileName: 'Shop #1.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test('resolves with "saved" after the copy', async () => {
    mockSaveResult(null);

    expect(await documentPicker.saveFile(OUTPUT_FILE)).toBe('saved');
  });

  test('resolves with "cancelled" when the user cancels', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.saveFile(OUTPUT_FILE)).toBe('cancelled');
  });

  test('rejects when the library resolves with an error', async () => {
    mockSaveResult('No data was copied');

    await expect(documentPicker.saveFile(OUTPUT_FILE)).rejects.toThrow(
      'No data was copied',
    );
  });
});
