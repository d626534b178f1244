import {
  changeSchema,
  deletionSchema,
  lineSchema,
  mrnSchema,
  newPatientSchema,
  patientEditSchema,
  patientRestoreSchema,
  patientSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { QUEUED_WRITE, READ_CHARTS } from '../http/access';
import { type Feature, idParamsSchema } from '../http/api';
import { sendLargeJson } from '../http/large-json';
import { pageQuerySchema, pageSchema } from '../http/paging';
import { changesJson, readChart } from '../records/charts';
import { getRecord } from '../records/store';
import { createPatient, deletePatient, editPatient, restorePatient } from './service';
import { searchPatients } from './store';

const searchSchema = pageQuerySchema.extend({
  q: lineSchema('A search', 0, 200).optional(),
  mrn: mrnSchema.optional(),
});
const onePatient = { params: idParamsSchema, response: { 200: patientSchema } };

export const patientRoutes: Feature = (api) => {
  api.get(
    '/patients',
    {
      config: READ_CHARTS,
      schema: { summary: 'Search patients', querystring: searchSchema, response: { 200: pageSchema(patientSchema) } },
    },
    ({ scope, query }) => searchPatients(scope, query),
  );

  api.get(
    '/patients/:id',
    { config: READ_CHARTS, schema: { summary: 'Read a patient', ...onePatient } },
    ({ scope, params }) => getRecord(scope, 'patient', params.id),
  );

  api.get(
    '/patients/:id/chart',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'Every record of one chart',
        params: idParamsSchema,
        response: { 200: z.object({ changes: z.array(changeSchema) }) },
      },
    },
    async ({ scope, params }, reply) => {
      await sendLargeJson(reply, `{"changes":${changesJson(await readChart(scope, params.id))}}`);
    },
  );

  api.post(
    '/patients',
    {
      config: QUEUED_WRITE,
      schema: { summary: 'Create a patient', body: newPatientSchema, response: { 200: patientSchema } },
    },
    ({ commit, body }) => commit((write) => createPatient(write, body)),
  );

  api.patch(
    '/patients/:id',
    { config: QUEUED_WRITE, schema: { summary: 'Change the given fields', body: patientEditSchema, ...onePatient } },
    ({ commit, params, body }) => commit((write) => editPatient(write, params.id, body)),
  );

  api.post(
    '/patients/:id/delete',
    { config: QUEUED_WRITE, schema: { summary: 'Hide a patient', body: deletionSchema, ...onePatient } },
    ({ commit, params, body }) => commit((write) => deletePatient(write, params.id, body)),
  );

  api.post(
    '/patients/:id/restore',
    {
      config: QUEUED_WRITE,
      schema: { summary: 'Bring a patient back', body: patientRestoreSchema.nullish(), ...onePatient },
    },
    ({ commit, params, body }) => commit((write) => restorePatient(write, params.id, body ?? {})),
  );
};
