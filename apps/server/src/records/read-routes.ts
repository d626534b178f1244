import type { ChangeType } from '@clinic-photos/domain';
import type { z } from 'zod';
import { READ_CHARTS } from '../http/access';
import { type Api, idParamsSchema } from '../http/api';
import { chartPageQuerySchema, pageSchema } from '../http/paging';
import { resolveChartId } from './charts';
import { getRecord, listRecords } from './store';

/** Adds `GET path` and `GET path/:id` for one type of record. */
export function addReadRoutes(api: Api, path: string, type: ChangeType, recordSchema: z.ZodType): void {
  api.get(
    path,
    {
      config: READ_CHARTS,
      schema: {
        summary: `List ${type} records`,
        querystring: chartPageQuerySchema,
        response: { 200: pageSchema(recordSchema) },
      },
    },
    async ({ scope, query }) =>
      listRecords(scope, type, {
        ...query,
        patientId: query.patientId && (await resolveChartId(scope, query.patientId)),
      }),
  );

  api.get(
    `${path}/:id`,
    {
      config: READ_CHARTS,
      schema: { summary: `Read one ${type} record`, params: idParamsSchema, response: { 200: recordSchema } },
    },
    ({ scope, params }) => getRecord(scope, type, params.id),
  );
}
