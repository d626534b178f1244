import {
  bundleSchema,
  changeSchema,
  chartDeletionSchema,
  lineSchema,
  mrnSchema,
  newPatientSchema,
  patientEditSchema,
  patientMergeSchema,
  patientRestoreSchema,
  patientSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { EDIT_CHARTS, NEW_WORK, READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { sendJsonText } from '../../../http/json-text';
import { pageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { changesJson, getPatient, readChart } from '../records/charts';
import { createPatient } from './arrival';
import { deletePatient, editPatient, mergePatient, restorePatient } from './service';
import { Shortlists } from './shortlist';
import { searchPatients } from './store';

const searchSchema = pageQuerySchema.extend({
  q: lineSchema('A search', 0, 200).optional(),
  mrn: mrnSchema.optional(),
});
const onePatient = { params: idParamsSchema, response: { 200: patientSchema } };
// A patient who was made offline may have become a bundle.
const response = { 200: z.union([patientSchema, bundleSchema]) };

export const patientRoutes: Feature = (api) => {
  const shortlists = new Shortlists();

  api.get(
    '/patients',
    {
      config: READ_CHARTS,
      schema: { summary: 'Search patients', querystring: searchSchema, response: { 200: pageSchema(patientSchema) } },
    },
    ({ scope, query }) => searchPatients(scope, shortlists, query),
  );

  api.get(
    '/patients/:id',
    { config: READ_CHARTS, schema: { summary: 'Read a patient', ...onePatient } },
    ({ scope, params }) => getPatient(scope, params.id),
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
      await sendJsonText(reply, `{"changes":${changesJson(await readChart(scope, params.id))}}`);
    },
  );

  api.post(
    '/patients',
    {
      config: NEW_WORK,
      schema: { summary: 'Create a patient', body: newPatientSchema, response },
    },
    ({ commit, intake, body }) => commit((write) => createPatient(write, intake, body)),
  );

  api.patch(
    '/patients/:id',
    {
      config: EDIT_CHARTS,
      schema: { summary: 'Change the given fields', body: patientEditSchema, ...onePatient, response },
    },
    ({ commit, params, body }) => commit((write) => editPatient(write, params.id, body)),
  );

  api.post(
    '/patients/:id/delete',
    { config: EDIT_CHARTS, schema: { summary: 'Hide a patient', body: chartDeletionSchema, ...onePatient, response } },
    ({ commit, params, body }) => commit((write) => deletePatient(write, params.id, body)),
  );

  api.post(
    '/patients/:id/restore',
    {
      config: EDIT_CHARTS,
      schema: { summary: 'Bring a patient back', body: patientRestoreSchema.nullish(), ...onePatient },
    },
    ({ commit, params, body }) => commit((write) => restorePatient(write, params.id, body ?? {})),
  );

  api.post(
    '/patients/:id/merge',
    {
      config: EDIT_CHARTS,
      schema: { summary: 'Merge a duplicate into another patient', body: patientMergeSchema, ...onePatient },
    },
    ({ commit, params, body }) => commit((write) => mergePatient(write, params.id, body)),
  );
};
