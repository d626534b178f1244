import { MAX_SYNC_WAIT_SECONDS, type SyncPage, syncPageSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Feature } from '../http/api';
import { sendLargeJson } from '../http/large-json';
import { changesJson } from '../records/charts';
import { holdForChanges } from './hold';
import { MAX_PAGE_CHANGES } from './pull';

const syncQuerySchema = z.object({
  since: z.string().max(200).optional(),
  wait: z.coerce
    .number()
    .min(0)
    .overwrite((seconds) => Math.min(seconds, MAX_SYNC_WAIT_SECONDS))
    .default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_CHANGES).default(MAX_PAGE_CHANGES),
  unsent: z.coerce.number().int().min(0).max(1_000_000).optional(),
});

export const syncRoutes: Feature = (api, services) => {
  api.get(
    '/sync',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Pull changes', querystring: syncQuerySchema, response: { 200: syncPageSchema } },
    },
    async ({ caller, query }, reply) => {
      services.presence.synced(caller, query.unsent);
      const { rows, ...pulled } = await holdForChanges(services, caller, query, (listener) =>
        reply.raw.once('close', listener),
      );
      const rest: Omit<SyncPage, 'changes'> = { ...pulled, serverTime: isoTime(services.now()) };
      await sendLargeJson(reply, `{"changes":${changesJson(rows)},${JSON.stringify(rest).slice(1)}`);
    },
  );
};
