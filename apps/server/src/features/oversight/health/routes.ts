import { setTimeout as pause } from 'node:timers/promises';
import { type Health, healthSchema } from '@clinic-photos/domain';
import { hasClinic } from '../../accounts/auth/setup';
import { PUBLIC } from '../../accounts/access';
import type { Feature } from '../../api';
import type { Services } from '../../services';
import { requireRoom } from '../../../storage/blobs/durable';

/** A monitor must get its answer, so storage that takes longer than this counts as failing. */
const PATIENCE_MS = 4000;

/** Rejects where a photo could not be stored now. */
async function checkStorage({ db, blobs, folder, writer }: Services): Promise<{ needsSetup: boolean }> {
  if (writer.longestWaitMs() > PATIENCE_MS) throw new Error('A write is waiting for the database');
  const [isSetUp] = await Promise.all([hasClinic(db), blobs.check(), folder && requireRoom(folder)]);
  return { needsSetup: !isSetUp };
}

async function runOutOfPatience(): Promise<never> {
  await pause(PATIENCE_MS, null, { ref: false });
  throw new Error('Storage does not answer');
}

export const healthRoutes: Feature = (api, services) => {
  /** Calls that arrive together share one check. */
  let checking: Promise<{ needsSetup: boolean }> | null = null;

  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether the server and its storage work',
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (request, reply): Promise<Health> => {
      try {
        checking ??= Promise.race([checkStorage(services), runOutOfPatience()]).finally(() => (checking = null));
        return { service: 'clinic-photos', status: 'ok', ...(await checking) };
      } catch (error) {
        request.log.error({ err: error }, 'storage is failing');
        reply.code(503);
        return { service: 'clinic-photos', status: 'failing', needsSetup: false };
      }
    },
  );
};
