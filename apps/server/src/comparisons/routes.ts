import { comparisonSchema, newComparisonSchema } from '@clinic-photos/domain';
import { QUEUED_WRITE } from '../http/access';
import type { Feature } from '../http/api';
import { addReadRoutes } from '../records/read-routes';
import { createComparison } from './service';

export const comparisonRoutes: Feature = (api) => {
  addReadRoutes(api, '/comparisons', 'comparison', comparisonSchema);

  api.post(
    '/comparisons',
    {
      config: QUEUED_WRITE,
      schema: { summary: 'File a comparison', body: newComparisonSchema, response: { 200: comparisonSchema } },
    },
    ({ commit, body }) => commit((write) => createComparison(write, body)),
  );
};
