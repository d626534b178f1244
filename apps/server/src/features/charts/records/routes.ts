import {
  type AnyOperation,
  type ChangeType,
  fileResendSchema,
  HEADERS,
  holdEdit,
  idSchema,
  type InputOf,
  isLost,
  isThumbnail,
  type Media,
  type OperationName,
  RECORD_OPERATIONS,
  RECORD_TYPES,
  RECORDS,
  type UploadTarget,
  uploadTargetSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { invalidInput } from '../../../runtime/errors';
import { chartPageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { findRecord, getRecord, listRecords, saveRecord } from '../../../storage/records/store';
import type { Write } from '../../../storage/writes/write';
import { type Access, EDIT_CHARTS, NEW_WORK, QUEUED_WRITE, READ_CHARTS } from '../../accounts/access';
import { type Api, type Feature, idParamsSchema } from '../../api';
import { Previews } from '../../files/previews';
import { getFile } from '../../files/store';
import type { FileVault } from '../../files/vault';
import { resolveChartId } from './charts';
import { commitLedger, keepThumbnail, runOperation } from './operations';

function addReadRoutes(api: Api, type: ChangeType, path: string): void {
  const { name, schema } = RECORDS[type];
  api.get(
    path,
    {
      config: READ_CHARTS,
      schema: {
        summary: `List ${name} records`,
        querystring: chartPageQuerySchema,
        response: { 200: pageSchema(schema) },
      },
    },
    async ({ scope, query }) => {
      // A photo's annotations are those in its chart, and not those that wait in Needs filing.
      const chartId =
        query.patientId ?? (query.mediaId && (await findRecord(scope, 'media', query.mediaId))?.patientId);
      return listRecords(scope, type, { ...query, patientId: chartId && (await resolveChartId(scope, chartId)) });
    },
  );

  api.get(
    `${path}/:id`,
    {
      config: READ_CHARTS,
      schema: { summary: `Read one ${name} record`, params: idParamsSchema, response: { 200: schema } },
    },
    ({ scope, params }) => getRecord(scope, type, params.id),
  );
}

/** New work can wait in Needs filing where it belongs to a chart. */
function accessTo({ creates, permission = 'writeCharts' }: AnyOperation): Access {
  const hasChart = creates && (creates === 'patient' || creates === 'bundle' || RECORDS[creates].home === 'chart');
  return { ...(hasChart ? NEW_WORK : creates ? QUEUED_WRITE : EDIT_CHARTS), access: permission };
}

function addOperationRoute(api: Api, vault: FileVault, name: OperationName): void {
  const operation = RECORD_OPERATIONS[name];
  const { route, summary, input, target, creates, answer } = operation;
  const [method, url] = route.split(' ') as ['POST' | 'PATCH', string];
  api.route({
    method,
    url,
    config: accessTo(operation),
    schema: {
      summary,
      ...(target && { params: idParamsSchema }),
      body: method === 'POST' && input.safeParse({}).success ? input.nullish() : input,
      response: { 200: answer?.schema ?? RECORDS[creates ?? target ?? 'patient'].schema },
    },
    handler({ commit, intake, params, body }) {
      const targetId = (params as { id?: string }).id;
      return commit((write) =>
        runOperation(write, vault, name, (body ?? {}) as InputOf<typeof name>, { targetId, intake }),
      );
    },
  });
}

/** Where a file's upload stands. A record that was recovered without its thumbnail takes this one. */
async function resumeUpload(
  write: Write,
  vault: FileVault,
  held: Media,
  thumbnail?: string | null,
): Promise<UploadTarget> {
  const isOwnUpload = held.deviceId === write.actor.deviceId && held.uploadState !== 'stored';
  let media = held;
  if ((isLost(held) || isOwnUpload) && !held.hasThumbnail && isThumbnail(thumbnail)) {
    await keepThumbnail(write, vault, held.id, thumbnail);
    media = await saveRecord(write, 'media', { ...held, hasThumbnail: true }, { changedAt: held.changedAt });
  }
  const uploadUrl = `/media/${media.id}/content`;
  // A damaged file is wanted again, from its start.
  if (media.damaged) return { ...media, uploadUrl, uploadState: 'uploading', offset: 0 };
  return { ...media, uploadUrl, offset: (await getFile(write, media.id)).heldBytes };
}

const senderSchema = z.looseObject({
  [HEADERS.deviceTime]: z.coerce.number().optional(),
  [HEADERS.refiledTo]: z
    .string()
    .transform((text) => ({ patientId: text.split('/')[0], episodeId: text.split('/')[1] }))
    .pipe(z.object({ patientId: idSchema, episodeId: idSchema }))
    .optional(),
});

/** A file's record is answered with where its bytes go. */
function addUploadRoutes(api: Api, vault: FileVault): void {
  const { summary, input } = RECORD_OPERATIONS.createMedia;
  const response = { 200: uploadTargetSchema };
  const previews = new Previews(vault, api.log);
  api.post(
    '/media',
    { config: NEW_WORK, schema: { summary, headers: senderSchema, body: input, response } },
    (request) => {
      const { [HEADERS.deviceTime]: deviceTime, [HEADERS.refiledTo]: refiledTo } = request.headers;
      const body = request.body as InputOf<'createMedia'>;
      const intake = { ...request.intake, deviceTime, refiledTo };
      return request.commit(async (write) => {
        const media = (await runOperation(write, vault, 'createMedia', body, { intake })) as Media;
        return resumeUpload(write, vault, media, body.thumbnail);
      });
    },
  );

  api.post(
    '/media/:id/resend',
    {
      config: { ...READ_CHARTS, uploadToken: true },
      schema: {
        summary: 'Learn where to resend a file that the server has lost',
        params: idParamsSchema,
        body: fileResendSchema,
        response,
      },
    },
    async ({ scope, commit, params, body: { thumbnail, preview } }) => {
      const media = await getRecord(scope, 'media', params.id);
      if (isLost(media) && isThumbnail(preview))
        await previews.keepStandIn(scope, media, Buffer.from(preview, 'base64'));
      return commit(async (write) => resumeUpload(write, vault, await getRecord(write, 'media', params.id), thumbnail));
    },
  );
}

const OPERATION_NAMES = Object.keys(RECORD_OPERATIONS) as OperationName[];

function addHeldEditRoute(api: Api, vault: FileVault): void {
  const edits = OPERATION_NAMES.filter((name) => !RECORD_OPERATIONS[name].creates);
  api.post(
    '/bundles/held-edits',
    {
      config: NEW_WORK,
      schema: {
        summary: "Write down a revoked device's edit in Needs filing, without applying it",
        querystring: z.object({ kind: z.enum(edits), targetId: idSchema, chartId: idSchema }),
        body: z.looseObject({ changeId: idSchema }),
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    async ({ commit, intake, query: { kind: name, targetId, chartId }, body }) => {
      const { changeId } = body;
      const { data: input, error } = RECORD_OPERATIONS[name].input.safeParse(body);
      if (!input) throw invalidInput(error.issues[0]?.message ?? 'This is not such an edit');
      await commit(async (write) => {
        if (await write.isRepeat(changeId)) return;
        await commitLedger(write, vault, { intake, changeId }, (ledger) =>
          holdEdit(ledger, { name, input, targetId }, chartId),
        );
      });
      return { id: changeId };
    },
  );
}

/** The routes of every record and operation in the registry. */
export const recordRoutes: Feature = (api, { vault }) => {
  for (const type of RECORD_TYPES) {
    const { path } = RECORDS[type];
    if (path) addReadRoutes(api, type, path);
  }
  for (const name of OPERATION_NAMES) if (name !== 'createMedia') addOperationRoute(api, vault, name);
  addUploadRoutes(api, vault);
  addHeldEditRoute(api, vault);
};
