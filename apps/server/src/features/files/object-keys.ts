import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@clinic-photos/domain';
import type { MediaKey } from '../../storage/db/schema';

/**
 * An object's key is `media.clinic.attempt.random.role.v1`, where `v1` versions the chunk format.
 *
 * The end-part rule: the parts of one attempt at an upload are removed only while the store holds no `end` part of
 * that attempt. The store itself then shows what may be a stored file, whatever some copy of the database says.
 */
const OBJECT_KEY = /^(([0-9a-f-]{36})\.([0-9a-f-]{36})\.(\d+)-[0-9a-f]+\.)[0-9a-f]+\.(part|end|made)\.v1$/;

/** An older attempt starts again, so none can be finishing when the sweep takes it. */
export const RESUMABLE_MS = 14 * DAY_MS;
export const ABANDONED_MS = 2 * RESUMABLE_MS;

/** `made` is a picture that the server made, and no part of an original. */
export type ObjectRole = 'part' | 'end' | 'made';

export interface Attempt extends MediaKey {
  /** What the keys of all its parts start with. */
  prefix: string;
  startedAt: number;
}

export function newAttempt({ clinicId, mediaId }: MediaKey): Attempt {
  const startedAt = Date.now();
  const prefix = `${mediaId}.${clinicId}.${startedAt}-${randomBytes(4).toString('hex')}.`;
  return { clinicId, mediaId, startedAt, prefix };
}

export function newObjectKey({ prefix }: Attempt, role: ObjectRole): string {
  return `${prefix}${randomBytes(12).toString('hex')}.${role}.v1`;
}

/** Null for a key that is not ours. */
export function parseObjectKey(key: string): (Attempt & { role: ObjectRole }) | null {
  const [, prefix, mediaId = '', clinicId = '', startedAt, role] = OBJECT_KEY.exec(key) ?? [];
  return prefix ? { prefix, mediaId, clinicId, startedAt: Number(startedAt), role: role as ObjectRole } : null;
}
