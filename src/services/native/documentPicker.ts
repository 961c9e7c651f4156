import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../types';
import { fileSystem } from './fileSystem';
import {
  convertPathToUri,
  convertUriToPath,
  getFileName,
  getParentDirectory,
} from './paths';

async function resolveNullOnCancel<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Succeeds once per `uri`: on iOS, `keepLocalCopy` moves the picked file. */
async function copyToTemporaryFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // The library puts each copy in a new directory whose name is a UUID.
  const copyPath = convertUriToPath(copy.localUri);
  const uuid = getFileName(getParentDirectory(copyPath));
  const temporaryPath = `${fileSystem.temporaryDirectory}/${uuid}`;
  await fileSystem.moveFile(copyPath, temporaryPath);
  return temporaryPath;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: providers report unreliable types for backups and CSV files.
    const documents = await resolveNullOnCancel(pick({ mode: 'import' }));
    if (!documents) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    return {
      name: name ?? '',
      byteCount: size,
      copyToTemporaryFile: () => copyToTemporaryFile(uri),
    };
  },

  async saveFile({ path, mimeType }) {
    const results = await resolveNullOnCancel(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: getFileName(path),
        mimeType,
        // iOS moves the source file by default.
        copy: true,
      }),
    );
    if (!results) {
      return 'cancelled';
    }
    const [{ error }] = results;
    if (error) {
      throw new Error(`saveDocuments failed for ${path}: ${error}`);
    }
    return 'saved';
  },
};
