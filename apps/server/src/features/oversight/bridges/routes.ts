import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  bridgeCodeSchema,
  bridgeReportSchema,
  bridgeStandingSchema,
  type ChangeType,
  deliveriesSchema,
  deviceProofSchema,
  listedCopySchema,
  newBridgeSchema,
  type Role,
  syncPageSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { sendJsonText } from '../../../http/json-text';
import { isoTime } from '../../../runtime/clock';
import { deriveKey } from '../../../storage/crypto/keyring';
import { pageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { type Access, PUBLIC, READ_CHARTS } from '../../accounts/access';
import { findCode, invalidCode, issueCode } from '../../accounts/auth/codes';
import { Guesses } from '../../accounts/auth/guesses';
import { enrolBridge, getApprovedBridge, getBridge } from '../../accounts/devices/bridges';
import { type Feature, idParamsSchema } from '../../api';
import { changesJson } from '../../charts/records/charts';
import { readCursor, writeCursor } from '../../charts/sync/cursor';
import { holdForChanges } from '../../charts/sync/hold';
import { syncQuerySchema } from '../../charts/sync/routes';
import { CONTENT_TYPES, getShownMedia, getStoredMedia } from '../../files/download';
import { bytesOf } from '../../files/routes';
import { getFile, listParts } from '../../files/store';
import { listDeliveries, listStrayCopies, saveReport, tickOffStrayCopy } from './reports';

const BRIDGE: Access = { access: 'bridge' };
const ADMIN: Access = { access: 'manageDevices' };
/** A bridge reads what this role reads: every chart, and no deleted file. */
const READS_AS: Role = 'therapist';
const SENT_TYPES: ChangeType[] = ['patient', 'bundle', 'episode', 'media', 'annotation', 'shotList'];
const params = idParamsSchema;
const empty = { 200: z.object({}) };

/** What staff do about bridges. */
export const bridgeStaffRoutes: Feature = (api) => {
  api.post(
    '/bridges',
    {
      config: { access: 'createBridges' },
      schema: { summary: 'Make the code for a new bridge', body: newBridgeSchema, response: { 200: bridgeCodeSchema } },
    },
    ({ commit, body }) =>
      commit(async (write) => {
        await write.audit('create', 'bridge_code', randomUUID());
        return issueCode(
          write.db,
          'bridge',
          write.at,
          { clinicId: write.clinicId, id: write.actor.userId },
          body.label,
        );
      }),
  );

  api.get(
    '/media/:id/deliveries',
    {
      config: READ_CHARTS,
      schema: { summary: 'The folders and PACS that hold this file', params, response: { 200: deliveriesSchema } },
    },
    async (request) => listDeliveries(request.scope, (await getShownMedia(request, request.params.id)).id),
  );

  api.get(
    '/stray-copies',
    {
      config: ADMIN,
      schema: {
        summary: 'Copies in a PACS or folder that someone must remove',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(listedCopySchema) },
      },
    },
    ({ scope, query }) => listStrayCopies(scope, query),
  );

  api.post(
    '/stray-copies/:id/done',
    { config: ADMIN, schema: { summary: 'Tick a copy off as removed', params, response: empty } },
    async ({ commit, params }) => {
      await commit((write) => tickOffStrayCopy(write, params.id));
      return {};
    },
  );
};

/** What a bridge calls. Its token opens no other route. */
export const bridgeRoutes: Feature = (api, services) => {
  const { db, keys, now, presence, vault, writer } = services;
  const guesses = new Guesses(db, now);

  api.post(
    '/bridge/enrol',
    {
      config: PUBLIC,
      schema: {
        summary: 'Enrol a bridge as a pending device',
        body: deviceProofSchema.extend({ code: z.string().max(100) }),
        response: empty,
      },
    },
    async ({ ip, body: { code, ...proof } }) => {
      const found = await guesses.code(ip, () => findCode(db, code, ['bridge'], isoTime(now())));
      if (!found) throw invalidCode();
      await enrolBridge(services, found, proof);
      return {};
    },
  );

  api.post(
    '/bridge/standing',
    {
      config: PUBLIC,
      schema: { summary: "A bridge's own standing", body: deviceProofSchema, response: { 200: bridgeStandingSchema } },
    },
    async ({ body }) => {
      const { clinicId, id, status, shortCode } = await getBridge(db, body);
      presence.seen({ clinicId, deviceId: id });
      // One key for the clinic, so that a bridge which is enrolled again still knows what it wrote before.
      const stateKey = status === 'approved' ? deriveKey(keys.devices, clinicId, 'bridge').toString('hex') : null;
      return { shortCode, stateKey };
    },
  );

  api.get(
    '/bridge/changes',
    {
      config: BRIDGE,
      schema: {
        summary: 'Pull changes, as /sync does',
        querystring: syncQuerySchema.omit({ unsent: true }),
        response: { 200: syncPageSchema.omit({ role: true, serverTime: true }) },
      },
    },
    async ({ bridge, query }, reply) => {
      const { clinicId, deviceId, proof } = bridge;
      const since = query.since ? readCursor(keys.tokens, clinicId, query.since) : null;
      if (!since) await writer.write(bridge, (write) => write.audit('export', 'clinic', clinicId));
      const reader = { clinicId, roleNow: () => getApprovedBridge(db, proof).then(() => READS_AS) };
      const { rows, hasMore, position, head, ...pulled } = await holdForChanges(
        services,
        reader,
        { ...query, since },
        (listener) => reply.raw.once('close', listener),
      );
      const cursor = writeCursor(keys.tokens, clinicId, { ...pulled.cursor, deviceId, issuedAt: 0 });
      const changes = changesJson(rows.filter(({ type }) => SENT_TYPES.includes(type)));
      await sendJsonText(
        reply,
        `{"changes":${changes},${JSON.stringify({ cursor, hasMore, position, head }).slice(1)}`,
      );
    },
  );

  api.get(
    '/bridge/files/:id',
    {
      config: BRIDGE,
      schema: {
        summary: 'The original bytes, audited as an export',
        params,
        response: { 200: bytesOf(...Object.values(CONTENT_TYPES)) },
      },
    },
    async ({ bridge, scope, params: { id } }, reply) => {
      const { kind, bytes, patientId } = await getStoredMedia({ scope, caller: { role: READS_AS } }, id);
      const content = vault.read(await getFile(scope, id), await listParts(scope, id), { start: 0, end: bytes });
      await writer.write(bridge, (write) => write.audit('export', 'media', id, { patientId }));
      return reply
        .type(CONTENT_TYPES[kind])
        .header('content-length', bytes)
        .send(Readable.from(content, { objectMode: false }));
    },
  );

  api.post(
    '/bridge/report',
    {
      config: BRIDGE,
      schema: { summary: 'Report backlog, errors and deliveries', body: bridgeReportSchema, response: empty },
    },
    async ({ bridge, body }) => {
      await writer.write(bridge, (write) => saveReport(write, body));
      return {};
    },
  );
};
