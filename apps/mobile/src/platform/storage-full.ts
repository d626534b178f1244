import { StorageFullError } from '@clinic-photos/sync';

// Expo passes on only the system's words: SQLite's, Android's, and Foundation's in English.
const FULL_STORAGE = /QuotaExceededError|disk is full|ENOSPC|No space left|enough space|out of space/i;

/** Runs a write, and turns each system's way of saying that there is no room into a StorageFullError. */
export async function reportingFullStorage<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw FULL_STORAGE.test(String(error)) ? new StorageFullError({ cause: error }) : error;
  }
}
