import { bundleFilingSchema, bundleSchema, chartDeletionSchema, newBundleSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { EDIT_CHARTS, NEW_WORK } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { heldEditQuerySchema, heldEditSchema, holdEdit } from './held-edits';
import { createBundle, deleteBundle, fileBundle } from './service';

const response = { 200: bundleSchema };

export const bundleRoutes: Feature = (api) => {
  addReadRoutes(api, '/bundles', 'bundle', bundleSchema);

  api.post(
    '/bundles',
    {
      config: NEW_WORK,
      schema: { summary: 'Open a bundle for an unidentified patient', body: newBundleSchema, response },
    },
    ({ commit, intake, body }) => commit((write) => createBundle(write, intake, body)),
  );

  api.post(
    '/bundles/held-edits',
    {
      config: NEW_WORK,
      schema: {
        summary: "Write down a revoked device's edit in Needs filing, without applying it",
        querystring: heldEditQuerySchema,
        body: heldEditSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    async ({ commit, intake, query, body }) => {
      await commit((write) => holdEdit(write, intake, { ...query, ...body }));
      return { id: body.changeId };
    },
  );

  api.post(
    '/bundles/:id/file',
    {
      config: EDIT_CHARTS,
      schema: {
        summary: "Move a bundle into a patient's chart",
        params: idParamsSchema,
        body: bundleFilingSchema,
        response,
      },
    },
    ({ commit, params, body }) => commit((write) => fileBundle(write, params.id, body)),
  );

  api.post(
    '/bundles/:id/delete',
    {
      config: EDIT_CHARTS,
      schema: { summary: 'Hide a bundle and its files', params: idParamsSchema, body: chartDeletionSchema, response },
    },
    ({ commit, params, body }) => commit((write) => deleteBundle(write, params.id, body)),
  );
};
