import { shotListSchema, newShotListSchema } from '@clinic-photos/domain';
import { QUEUED_WRITE } from '../../accounts/access';
import type { Feature } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { createShotList } from './service';

export const shotListRoutes: Feature = (api) => {
  addReadRoutes(api, '/shot-lists', 'shotList', shotListSchema);

  api.post(
    '/shot-lists',
    {
      config: QUEUED_WRITE,
      schema: { summary: 'Create a shot list', body: newShotListSchema, response: { 200: shotListSchema } },
    },
    ({ commit, body }) => commit((write) => createShotList(write, body)),
  );
};
