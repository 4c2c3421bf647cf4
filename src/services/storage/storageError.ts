export type StorageErrorCode =
  | 'read_failed'
  | 'write_failed'
  | 'corrupt_data'
  | 'missing_key'
  | 'newer_format';

/** Carries no cause, because a parser's message can quote decrypted data. */
export class StorageError extends Error {
  constructor(readonly code: StorageErrorCode) {
    super(`storage failed with code ${code}`);
  }
}

/** Runs `operation`, and reports any unclassified error of it as `code`. */
export async function classifyErrors<T>(
  code: StorageErrorCode,
  operation: () => T | Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError(code);
  }
}
