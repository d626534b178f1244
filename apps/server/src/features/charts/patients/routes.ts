import { changeSchema, lineSchema, mrnSchema, patientSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { sendJsonText } from '../../../http/json-text';
import { pageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { changesJson, getPatient, readChart } from '../records/charts';
import { PatientSearch } from './search';

const searchSchema = pageQuerySchema.extend({
  q: lineSchema('A search', 0, 200).optional(),
  mrn: mrnSchema.optional(),
});
const onePatient = { params: idParamsSchema, response: { 200: patientSchema } };

export const patientRoutes: Feature = (api) => {
  const patients = new PatientSearch();

  api.get(
    '/patients',
    {
      config: READ_CHARTS,
      schema: { summary: 'Search patients', querystring: searchSchema, response: { 200: pageSchema(patientSchema) } },
    },
    ({ scope, query }) => patients.search(scope, query),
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
};
