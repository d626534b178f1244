import { comparisonSchema, newComparisonSchema } from '@clinic-photos/domain';
import { NEW_WORK } from '../../accounts/access';
import type { Feature } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { createComparison } from './service';

export const comparisonRoutes: Feature = (api) => {
  addReadRoutes(api, '/comparisons', 'comparison', comparisonSchema);

  api.post(
    '/comparisons',
    {
      config: NEW_WORK,
      schema: { summary: 'File a comparison', body: newComparisonSchema, response: { 200: comparisonSchema } },
    },
    ({ commit, intake, body }) => commit((write) => createComparison(write, intake, body)),
  );
};
