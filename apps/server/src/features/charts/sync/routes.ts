import {
  lostReceiptsSchema,
  lostRecordsSchema,
  MAX_JSON_BODY_BYTES,
  MAX_SYNC_WAIT_SECONDS,
  missingFilesSchema,
  receiptsSchema,
  type SyncPage,
  syncPageSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { isoTime } from '../../../runtime/clock';
import { READ_CHARTS } from '../../accounts/access';
import { currentRole } from '../../accounts/auth/caller';
import type { Feature } from '../../api';
import { sendJsonText } from '../../../http/json-text';
import { changesJson } from '../records/charts';
import { readCursor, writeCursor } from './cursor';
import { isInHistory } from '../../../storage/records/history';
import { holdForChanges } from './hold';
import { MAX_PAGE_CHANGES } from './pull';
import { Followers, recoverRecords } from './recovery';

export const syncQuerySchema = z.object({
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
  const key = services.keys.tokens;
  const followers = new Followers(services.db);

  api.get(
    '/sync',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Pull changes', querystring: syncQuerySchema, response: { 200: syncPageSchema } },
    },
    async ({ caller, query }, reply) => {
      services.presence.synced(caller, query.unsent);
      const since = query.since ? readCursor(key, caller.clinicId, query.since) : null;
      const follower = { clinicId: caller.clinicId, roleNow: () => currentRole(services.db, caller) };
      const { rows, ...pulled } = await holdForChanges(services, follower, { ...query, since }, (listener) =>
        reply.raw.once('close', listener),
      );
      // A server that cannot write must still answer pulls, and notes this on a later one.
      if (since) await followers.note(caller, since).catch(() => undefined);
      const { deviceId } = caller;
      const isUnmoved = since?.deviceId === deviceId && since.point === pulled.cursor.point && rows.length === 0;
      const issuedAt = isUnmoved ? since.issuedAt : Math.round(services.now());
      const cursor = writeCursor(key, caller.clinicId, { ...pulled.cursor, deviceId, issuedAt });
      const rest: Omit<SyncPage, 'changes'> = { ...pulled, cursor, serverTime: isoTime(services.now()) };
      await sendJsonText(reply, `{"changes":${changesJson(rows)},${JSON.stringify(rest).slice(1)}`);
    },
  );

  api.post(
    '/sync/receipts',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'Which acknowledged writes the server has since lost',
        body: receiptsSchema,
        response: { 200: lostReceiptsSchema },
      },
    },
    async ({ scope, body }) => {
      const lost: string[] = [];
      for (const receipt of body.receipts) if (!(await isInHistory(scope, receipt))) lost.push(receipt);
      return { lost };
    },
  );

  api.post(
    '/sync/recover',
    {
      config: READ_CHARTS,
      // One record may be as large as the request that made it.
      bodyLimit: 2 * MAX_JSON_BODY_BYTES,
      schema: {
        summary: 'Resend records that the server has lost',
        body: lostRecordsSchema,
        response: { 200: missingFilesSchema },
      },
    },
    async ({ caller, commit, body }) => {
      const cursor = readCursor(key, caller.clinicId, body.cursor);
      const { vault } = services;
      return { missingFiles: await commit((write) => recoverRecords(write, vault, caller, cursor, body.changes)) };
    },
  );
};
