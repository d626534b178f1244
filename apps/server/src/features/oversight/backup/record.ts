import type { ServerStatus } from '@clinic-photos/domain';
import { isoTime } from '../../../runtime/clock';
import { OperatorError, systemCodeOf } from '../../../runtime/errors';
import { readFact, setFact } from '../../../storage/db/installation';
import type { Db } from '../../../storage/db/schema';
import { StorageUnavailable } from '../../../storage/unavailable';
import type { Services } from '../../services';

type BackupRecord = ServerStatus['backup'];

export async function readBackupRecord(db: Db): Promise<BackupRecord> {
  const fact = await readFact(db, 'backup');
  return fact ? (JSON.parse(fact) as BackupRecord) : { goodAt: null, problem: null };
}

export async function noteBackup({ db, now }: Services, problem: string | null): Promise<void> {
  const goodAt = problem ? (await readBackupRecord(db)).goodAt : isoTime(now());
  await setFact(db, 'backup', JSON.stringify({ goodAt, problem }));
}

/** Only messages that are known to hold no patient data are passed on. */
export function reasonOf(error: unknown): string {
  if (error instanceof StorageUnavailable) return error.reason;
  if (systemCodeOf(error) === 'ENOSPC') return 'Its disk is full.';
  return error instanceof OperatorError || systemCodeOf(error) ? (error as Error).message : "See the server's log.";
}
