import type { ChangeType } from '@clinic-photos/domain';
import type { z } from 'zod';
import { READ_CHARTS } from '../../accounts/access';
import { type Api, idParamsSchema } from '../../api';
import { chartPageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { resolveChartId } from './charts';
import { findRecord, getRecord, listRecords } from '../../../storage/records/store';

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
      schema: { summary: `Read one ${type} record`, params: idParamsSchema, response: { 200: recordSchema } },
    },
    ({ scope, params }) => getRecord(scope, type, params.id),
  );
}
