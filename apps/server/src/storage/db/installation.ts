import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';
import type { BlobStore } from '../blobs/blob-store';
import { keyedHash, type Keyring } from '../crypto/keyring';
import { OperatorError } from '../../runtime/errors';
import type { Db } from './schema';

/** What is true of this database where it stands, and so is in no backup. */
type Fact = 'keyCheck' | 'storeId' | 'backup' | 'rereadUpTo' | `keyKept ${string}`;
type Facts = Kysely<{ installation: { name: Fact; value: string } }>;

/** Facts are not sealed, since one of them tells whether the key is right. */
function factsOf(db: Db): Facts {
  return db.withoutPlugins() as unknown as Facts;
}

export async function readFact(db: Db, name: Fact): Promise<string | undefined> {
  const fact = factsOf(db).selectFrom('installation').select('value').where('name', '=', name);
  return (await fact.executeTakeFirst())?.value;
}

export async function setFact(db: Db, name: Fact, value: string): Promise<void> {
  await factsOf(db)
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Of several processes that start together, the first sets a fact and the others read it. */
async function settleFact(db: Db, name: Fact, propose: () => string | Promise<string>): Promise<string | undefined> {
  const known = await readFact(db, name);
  if (known !== undefined) return known;
  await factsOf(db)
    .insertInto('installation')
    .values({ name, value: await propose() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readFact(db, name);
}

async function markStore(blobs: BlobStore): Promise<string> {
  const id = randomUUID();
  await blobs.putNote(`store-${id}`, Buffer.from('This store holds the files of a Clinic Photo Records database.\n'));
  return id;
}

/** A process with another key, or another bucket, would store photos that no other process could read. */
export async function checkInstallation(db: Db, blobs: BlobStore, keys: Keyring): Promise<void> {
  const keyCheck = keyedHash(keys.fileKeys, 'key check');
  if ((await settleFact(db, 'keyCheck', () => keyCheck)) !== keyCheck) {
    throw new OperatorError(
      'The master key does not open this database. Name the key that this data was made with, using --key-file.',
    );
  }
  const storeId = await settleFact(db, 'storeId', () => markStore(blobs));
  if (!(await blobs.getNote(`store-${storeId}`))) {
    throw new OperatorError(
      "This database's files are kept somewhere else. Give the --data folder, or the S3 settings, that it was set up with.",
    );
  }
}
