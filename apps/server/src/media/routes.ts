import {
  deletionSchema,
  HEADERS,
  mediaSchema,
  newMediaSchema,
  refileSchema,
  uploadTargetSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { QUEUED_WRITE } from '../http/access';
import { type Feature, idParamsSchema } from '../http/api';
import { addReadRoutes } from '../records/read-routes';
import { refileMedia } from './refile';
import { createMedia, deleteMedia } from './service';

const deviceClockSchema = z.looseObject({ [HEADERS.deviceTime]: z.coerce.number().optional() });

export const mediaRoutes: Feature = (api, { vault }) => {
  addReadRoutes(api, '/media', 'media', mediaSchema);

  api.post(
    '/media',
    {
      config: QUEUED_WRITE,
      schema: {
        summary: 'Create a media record, or learn where its upload stands',
        headers: deviceClockSchema,
        body: newMediaSchema,
        response: { 200: uploadTargetSchema },
      },
    },
    ({ commit, body, headers }) => commit((write) => createMedia(write, vault, body, headers[HEADERS.deviceTime])),
  );

  api.post(
    '/media/:id/delete',
    {
      config: QUEUED_WRITE,
      schema: {
        summary: 'Hide a media record',
        params: idParamsSchema,
        body: deletionSchema,
        response: { 200: mediaSchema },
      },
    },
    ({ commit, params, body }) => commit((write) => deleteMedia(write, params.id, body)),
  );

  api.post(
    '/media/refile',
    {
      config: QUEUED_WRITE,
      schema: {
        summary: 'Correct the filing of media',
        body: refileSchema,
        response: { 200: z.object({ items: z.array(mediaSchema) }) },
      },
    },
    async ({ commit, body }) => ({ items: await commit((write) => refileMedia(write, body)) }),
  );
};
