import {
  deletionSchema,
  fileResendSchema,
  HEADERS,
  idSchema,
  mediaSchema,
  newMediaSchema,
  refileSchema,
  uploadTargetSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { EDIT_CHARTS, NEW_WORK, READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { getRecord } from '../../../storage/records/store';
import { refileMedia } from './refile';
import { createMedia, deleteMedia, resumeUpload } from './service';

const refiledToSchema = z
  .string()
  .transform((text) => ({ patientId: text.split('/')[0], episodeId: text.split('/')[1] }))
  .pipe(z.object({ patientId: idSchema, episodeId: idSchema }));
const senderSchema = z.looseObject({
  [HEADERS.deviceTime]: z.coerce.number().optional(),
  [HEADERS.refiledTo]: refiledToSchema.optional(),
});

export const mediaRoutes: Feature = (api, { vault }) => {
  addReadRoutes(api, '/media', 'media', mediaSchema);

  api.post(
    '/media',
    {
      config: NEW_WORK,
      schema: {
        summary: 'Create a media record, or learn where its upload stands',
        headers: senderSchema,
        body: newMediaSchema,
        response: { 200: uploadTargetSchema },
      },
    },
    ({ commit, intake, body, headers }) =>
      commit((write) =>
        createMedia(write, vault, intake, body, {
          deviceTime: headers[HEADERS.deviceTime],
          refiledTo: headers[HEADERS.refiledTo],
        }),
      ),
  );

  api.post(
    '/media/:id/resend',
    {
      config: { ...READ_CHARTS, uploadToken: true },
      schema: {
        summary: 'Learn where to resend a file that the server has lost',
        params: idParamsSchema,
        body: fileResendSchema,
        response: { 200: uploadTargetSchema },
      },
    },
    ({ commit, params, body }) =>
      commit(async (write) => resumeUpload(write, vault, await getRecord(write, 'media', params.id), body.thumbnail)),
  );

  api.post(
    '/media/:id/delete',
    {
      config: EDIT_CHARTS,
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
      config: EDIT_CHARTS,
      schema: {
        summary: 'Correct the filing of media',
        body: refileSchema,
        response: { 200: z.object({ items: z.array(mediaSchema) }) },
      },
    },
    async ({ commit, body }) => ({ items: await commit((write) => refileMedia(write, body)) }),
  );
};
