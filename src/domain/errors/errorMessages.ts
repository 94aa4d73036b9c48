// SQLite, POSIX, Android and iOS each word a full disk in their own way, and the Expo modules pass on only the message.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export const getErrorMessage = (error: unknown): string =>
  typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);

export const isStorageFullError = (error: unknown): boolean => STORAGE_FULL_PATTERN.test(getErrorMessage(error));
