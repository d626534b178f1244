import { bundleSchema, newBundleSchema } from '@clinic-photos/domain';
import { QUEUED_WRITE } from '../http/access';
import type { Feature } from '../http/api';
import { addReadRoutes } from '../records/read-routes';
import { createBundle } from './service';

export const bundleRoutes: Feature = (api) => {
  addReadRoutes(api, '/bundles', 'bundle', bundleSchema);

  api.post(
    '/bundles',
    {
      config: QUEUED_WRITE,
      schema: {
        summary: 'Open a bundle for an unidentified patient',
        body: newBundleSchema,
        response: { 200: bundleSchema },
      },
    },
    ({ commit, body }) => commit((write) => createBundle(write, body)),
  );
};
