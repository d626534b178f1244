import { setTimeout as pause } from 'node:timers/promises';
import { type Media, MINUTE_MS } from '@clinic-photos/domain';
import type { FastifyBaseLogger } from 'fastify';
import { isoTime } from '../../../runtime/clock';
import { readFact, setFact } from '../../../storage/db/installation';
import type { Db } from '../../../storage/db/schema';
import { hasClinic } from '../../accounts/auth/setup';
import { type Place, storedFiles } from '../../files/integrity';
import type { Services } from '../../services';
import { Archive } from './archive';
import { backUp, OPENING_BYTES } from './back-up';

const LOOK_EVERY_MS = 2000;
const RETRY_MS = 5 * MINUTE_MS;
/** Of each store. A terabyte is read in about three weeks. */
const REREAD_BYTES_A_MINUTE = 32 * 1024 * 1024;

export interface UpkeepSettings {
  folder: string;
  everyMinutes: number;
}

/** The live files whose turn it is to be read again. The place outlives a restart. */
async function* filesToReread(db: Db, budget: number): AsyncGenerator<Media> {
  const place = JSON.parse((await readFact(db, 'rereadUpTo')) || 'null') as Place | null;
  for await (const media of storedFiles(db, place ?? undefined)) {
    yield media;
    if ((budget -= media.bytes + OPENING_BYTES) >= 0) continue;
    return await setFact(db, 'rereadUpTo', JSON.stringify({ clinicId: media.clinicId, seq: media.seq }));
  }
  await setFact(db, 'rereadUpTo', '');
}

/**
 * Backs up, re-reads a share of both stores, and mends each from the other, until it is stopped. Gives the function
 * that stops it.
 */
export function keepBackedUp(
  services: Services,
  { folder, everyMinutes }: UpkeepSettings,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const { db, damage } = services;
  const stopping = new AbortController();
  const checkpoint = (): void => stopping.signal.throwIfAborted();
  const rereadBytes = everyMinutes * REREAD_BYTES_A_MINUTE;
  let dueAt = 0;
  let mendedUpTo = '';

  async function mendNewDamage(): Promise<void> {
    const found = db.selectFrom('damagedFiles').selectAll().where('foundAt', '>=', mendedUpTo);
    mendedUpTo = isoTime(services.now());
    const files = await found.execute();
    if (files.length === 0) return;
    const left = await damage.mendFrom(await new Archive(folder, services.keys).openObjects(), files);
    log.warn({ damaged: files.length, mended: files.length - left.length }, 'stored files were found damaged');
  }

  async function backUpIfDue(): Promise<void> {
    if (performance.now() < dueAt || !(await hasClinic(db))) return;
    const startedAt = performance.now();
    dueAt = startedAt + Math.min(RETRY_MS, everyMinutes * MINUTE_MS);
    await backUp(services, folder, () => checkpoint, { rereadBytes, thin: true });
    dueAt = startedAt + everyMinutes * MINUTE_MS;
    await damage.survey(checkpoint, filesToReread(db, rereadBytes));
    mendedUpTo = '';
  }

  async function run(): Promise<void> {
    while (!stopping.signal.aborted) {
      try {
        await pause(LOOK_EVERY_MS, null, { signal: stopping.signal });
        await mendNewDamage();
        await backUpIfDue();
      } catch (err) {
        if (!stopping.signal.aborted) log.error({ err }, 'the backup failed');
      }
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
