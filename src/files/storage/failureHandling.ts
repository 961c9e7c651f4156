import { AppError } from '../../domain/appError';

/**
 * Ignores a failure of `cleanup`, which must not replace the result or the error
 * of the operation that it follows. At worst, an unused file or connection remains.
 */
export async function attemptCleanup(
  cleanup: () => Promise<void>,
): Promise<void> {
  await cleanup().catch(() => undefined);
}

export async function cleanUpOnFailure<Result>(
  operation: () => Promise<Result>,
  cleanup: () => Promise<void>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await attemptCleanup(cleanup);
    throw error;
  }
}

/** Rethrows a file system, key store or SQLite error as `writeFailed`. */
export async function mapToWriteFailure<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('writeFailed', `${operationName} failed: ${error}`);
  }
}
