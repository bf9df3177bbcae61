export class NewerDatabaseError extends Error {
  constructor(fileVersion: number, supportedVersion: number) {
    super(`Database version ${fileVersion} exceeds the supported version ${supportedVersion}`);
  }
}

export type StorageFailure = 'diskFull' | 'damagedFile' | 'newerVersion' | 'unknown';

/** Matches SQLite's message text, which is the same in every binding. */
export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  const message = String(error);
  if (/disk is full/.test(message)) return 'diskFull';
  return /malformed|not a database|unsupported file format/.test(message)
    ? 'damagedFile'
    : 'unknown';
}
