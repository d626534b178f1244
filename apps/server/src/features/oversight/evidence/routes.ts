import { finished } from 'node:stream';
import {
  ERROR_CODES,
  evidenceSummarySchema,
  exportFileName,
  idSchema,
  lockedExportSchema,
  mrnSchema,
  newExportSchema,
  roleCan,
  requireShown,
} from '@clinic-photos/domain';
import { z } from 'zod';
import type { Caller } from '../../accounts/auth/caller';
import { deriveKey } from '../../../storage/crypto/keyring';
import { publicPemOf, signingKeyOf } from '../../../storage/crypto/signing';
import { invalidInput, Refusal } from '../../../runtime/errors';
import { endWhenUnread } from '../../../http/stalls';
import { Previews } from '../../files/previews';
import { bytesOf } from '../../files/routes';
import { type Access, PUBLIC } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { findPatientIdByMrn } from '../../charts/patients/store';
import { getPatient } from '../../charts/records/charts';
import { contentsOf } from './contents';
import { logCutShort } from './cut-short';
import { listLockedExports, lockExport } from './locked-exports';
import { readOriginal } from './originals';
import { readRecord, summarise } from './record';
import { clockIn } from './wording';
import { MAX_OPEN_EXPORTS, zipOf } from './zip';

const EXPORT: Access = { access: 'exportEvidence' };
const [PEM, ZIP] = ['application/x-pem-file', 'application/zip'];

/** Whoever may not read charts gets their export encrypted. */
function getsLockedExport({ role }: Caller): boolean {
  return !roleCan(role, 'readCharts');
}

export const evidenceRoutes: Feature = (api, { keys, vault, writer }) => {
  const signingKey = signingKeyOf(keys);
  const passphraseKey = deriveKey(keys.fileKeys, 'export passphrases');
  const previews = new Previews(vault, api.log);
  let openExports = 0;

  api.get(
    '/signing-key',
    { config: PUBLIC, schema: { summary: 'The public key that checks exports', response: { 200: bytesOf(PEM) } } },
    (_request, reply) =>
      reply.type(PEM).header('content-disposition', 'attachment; filename="key.pem"').send(publicPemOf(signingKey)),
  );

  api.get(
    '/evidence',
    {
      config: EXPORT,
      schema: {
        summary: "What an export of a patient's record would hold",
        querystring: z.object({ patientId: idSchema.optional(), mrn: mrnSchema.optional() }),
        response: { 200: evidenceSummarySchema },
      },
    },
    async ({ scope, caller, query: { patientId, mrn } }) => {
      if (!patientId === !mrn) throw invalidInput('Give either patientId or mrn');
      const id = mrn ? await findPatientIdByMrn(scope, mrn) : patientId;
      if (!id) throw new Refusal(404, ERROR_CODES.notFound, 'No patient has this MRN', { field: 'mrn' });
      return summarise(scope, await getPatient(scope, id), getsLockedExport(caller));
    },
  );

  api.post(
    '/exports',
    {
      config: EXPORT,
      schema: { summary: "A patient's record as a signed ZIP", body: newExportSchema, response: { 200: bytesOf(ZIP) } },
    },
    async ({ scope, caller, commit, body: { id, patientId, annotations, timeZone } }, reply) => {
      if (openExports >= MAX_OPEN_EXPORTS) {
        throw new Refusal(503, 'busy', `The server is already making ${MAX_OPEN_EXPORTS} exports. Try again shortly`);
      }
      openExports++;
      finished(reply.raw, () => openExports--);
      const locked = getsLockedExport(caller);
      const patient = await getPatient(scope, patientId);
      if (!locked) requireShown(patient);
      const { at, passphrase } = await commit(async (write) => {
        await write.audit('export', 'patient', patient.id, { patientId: patient.id });
        return {
          at: write.at,
          passphrase: locked ? await lockExport(write, passphraseKey, id, patient.id) : undefined,
        };
      });
      finished(reply.raw, (error) => {
        if (!error && reply.statusCode === 200) return;
        writer
          .write(caller, (write) => logCutShort(write, { id, patientId: patient.id }, 'server'))
          .catch((err: unknown) => api.log.warn({ err }, 'an export that was cut short was not logged as such'));
      });
      const order = { id, at, by: caller.userId, annotations, locked, clock: clockIn(timeZone) };
      const contents = contentsOf(await readRecord(scope, patient, order), {
        readOriginal: (media) => readOriginal(scope, vault, media, order),
        readPreview: (media) => previews.read(scope, media),
      });
      return reply
        .type(ZIP)
        .header('content-disposition', `attachment; filename="${exportFileName(id)}"`)
        .send(endWhenUnread(zipOf(contents, signingKey, passphrase)));
    },
  );

  api.post(
    '/exports/:id/cut-short',
    {
      config: EXPORT,
      schema: {
        summary: 'Log that an export did not arrive whole',
        params: idParamsSchema,
        body: newExportSchema.pick({ patientId: true }),
        response: { 200: z.object({}) },
      },
    },
    async ({ scope, commit, params, body }) => {
      const patient = await getPatient(scope, body.patientId);
      await commit((write) => logCutShort(write, { id: params.id, patientId: patient.id }, 'device'));
      return {};
    },
  );

  api.get(
    '/patients/:id/exports',
    {
      config: { access: 'exportPictures' },
      schema: {
        summary: "Admins' exports of this patient, with their passphrases",
        params: idParamsSchema,
        response: { 200: z.object({ items: z.array(lockedExportSchema) }) },
      },
    },
    async ({ scope, params }) => ({
      items: await listLockedExports(scope, passphraseKey, (await getPatient(scope, params.id)).id),
    }),
  );
};
