import Database from 'better-sqlite3-multiple-ciphers';
import { systemCodeOf } from '../runtime/errors';

/**
 * Takes the system's lock on a file, and gives the function that frees it, or null where it is held. The lock ends
 * with its process, so a crash leaves none behind. Node has no call for it, but SQLite does.
 */
export function tryLock(path: string): (() => void) | null {
  const file = new Database(path, { timeout: 0 });
  try {
    file.pragma('journal_mode=MEMORY');
    file.exec('begin immediate');
    return () => void file.close();
  } catch (error) {
    file.close();
    if (systemCodeOf(error) === 'SQLITE_BUSY') return null;
    throw error;
  }
}
