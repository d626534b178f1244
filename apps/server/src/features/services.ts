import { AuditHeads } from './oversight/audit/heads';
import { Tokens } from './accounts/auth/tokens';
import type { Clock } from '../runtime/clock';
import { Presence } from './accounts/devices/presence';
import { Damage } from './files/damage';
import { FileVault } from './files/vault';
import type { Storage } from '../storage';
import { ChangeFeed } from '../storage/writes/change-feed';
import { Writer } from '../storage/writes/writer';

export interface ServiceSettings {
  now?: Clock;
  accessTokenSeconds?: number;
  /** Whether pairs are aligned in the background as their photos arrive, and not only when asked for. */
  alignsOnArrival?: boolean;
}

/** The long-lived parts of one server process. A function picks the ones that it needs. */
export interface Services extends Storage {
  now: Clock;
  feed: ChangeFeed;
  writer: Writer;
  auditHeads: AuditHeads;
  tokens: Tokens;
  presence: Presence;
  vault: FileVault;
  damage: Damage;
  alignsOnArrival: boolean;
}

export function createServices(
  storage: Storage,
  { now = Date.now, accessTokenSeconds = 15 * 60, alignsOnArrival = false }: ServiceSettings = {},
): Services {
  const { db, blobs, keys } = storage;
  const feed = new ChangeFeed(storage.relay);
  const writer = new Writer(db, keys.audit, feed, now);
  const damage = new Damage(storage, writer);
  return {
    ...storage,
    now,
    feed,
    writer,
    damage,
    alignsOnArrival,
    auditHeads: new AuditHeads(storage, now),
    tokens: new Tokens(keys.tokens, now, accessTokenSeconds),
    presence: new Presence(db, now),
    vault: new FileVault(blobs, keys, (file) => damage.suspect(file)),
  };
}
