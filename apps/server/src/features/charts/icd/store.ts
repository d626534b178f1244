import type { IcdEntry } from '@clinic-photos/domain';
import { sha256Of } from '../../../storage/crypto/keyring';
import type { Db } from '../../../storage/db/schema';
import starter from './starter.json';

/** Common diagnoses in aesthetics, dermatology, dentistry, internal medicine and surgery. */
export const STARTER_ENTRIES: IcdEntry[] = starter.entries.map(([code = '', title = '', entity = '']) => ({
  code,
  title,
  uri: starter.uriPrefix + entity,
}));

export async function saveRelease(db: Db, release: readonly IcdEntry[]): Promise<void> {
  const entries = JSON.stringify(release);
  const digest = sha256Of(entries);
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('icdReleases').execute();
    await transaction.insertInto('icdReleases').values({ digest, entries }).execute();
  });
}

/** Changes with each import, so that a process knows when to load the list again. */
export async function releaseDigest(db: Db): Promise<string | undefined> {
  return (await db.selectFrom('icdReleases').select('digest').executeTakeFirst())?.digest;
}

export async function loadEntries(db: Db): Promise<IcdEntry[]> {
  const release = await db.selectFrom('icdReleases').select('entries').executeTakeFirst();
  return release ? (JSON.parse(release.entries) as IcdEntry[]) : STARTER_ENTRIES;
}
