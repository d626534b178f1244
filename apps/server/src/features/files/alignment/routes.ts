import {
  applyFit,
  foundAlignmentSchema,
  foundEyesSchema,
  idSchema,
  type Media,
  pixelSizeOf,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { Refusal, wrongPatient } from '../../../runtime/errors';
import { getStoredMedia } from '../download';
import { Previews } from '../previews';
import { READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { Aligner } from './aligner';

function requirePhoto(media: Media): Media {
  if (media.kind !== 'photo') throw new Refusal(422, 'not_a_photo', 'Only photos can be aligned or masked');
  return media;
}

export const alignmentRoutes: Feature = (api, { vault }) => {
  const aligner = new Aligner(new Previews(vault, api.log));
  api.addHook('onClose', () => aligner.close());

  api.get(
    '/media/:id/alignment',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'The shift and turn that lay this photo on another of the same patient, and a scale where one is safe',
        params: idParamsSchema,
        querystring: z.object({ to: idSchema, scale: z.literal('any', 'The only scale is any').optional() }),
        response: { 200: foundAlignmentSchema },
      },
    },
    async ({ scope, caller, params, query }) => {
      const from = await getStoredMedia({ scope, caller }, params.id);
      const to = await getStoredMedia({ scope, caller }, query.to);
      if (from.patientId !== to.patientId)
        throw wrongPatient('Alignment requires two photos of the same patient', 'to');
      const fit = await aligner.align(scope, requirePhoto(from), requirePhoto(to));
      const [source, target] = [pixelSizeOf(from), pixelSizeOf(to)];
      if (!fit || !source || !target) return { matrix: null, fit: null };
      return { matrix: applyFit(fit, source, target, { matchSizes: query.scale === 'any' }).matrix, fit };
    },
  );

  api.get(
    '/media/:id/eyes',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'A box that covers the eyes of the main face in this photo',
        params: idParamsSchema,
        response: { 200: foundEyesSchema },
      },
    },
    async (request) => ({
      eyes: await aligner.findEyes(request.scope, requirePhoto(await getStoredMedia(request, request.params.id))),
    }),
  );
};
