import {
  applyFit,
  foundAlignmentSchema,
  foundEyesSchema,
  idSchema,
  type Media,
  rulerWidths,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { Refusal, wrongPatient } from '../../../runtime/errors';
import { chartRecords } from '../../../storage/records/store';
import { getStoredMedia } from '../download';
import { Previews } from '../previews';
import { READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { Aligner } from './aligner';
import { alignArrivals } from './arrivals';

function requirePhoto(media: Media): Media {
  if (media.kind !== 'photo') throw new Refusal(422, 'not_a_photo', 'Only photos can be aligned or masked');
  return media;
}

export const alignmentRoutes: Feature = (api, services) => {
  const aligner = new Aligner(new Previews(services.vault, api.log));
  const stop = services.alignsOnArrival ? alignArrivals(services, aligner, api.log) : null;
  api.addHook('onClose', () => Promise.all([stop?.(), aligner.close()]));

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
      const pair = { before: to, after: from };
      const millimetres = rulerWidths(await chartRecords(scope, 'measurement', from.patientId), pair);
      const aligned = fit && applyFit(fit, pair, { matchSizes: query.scale === 'any', millimetres });
      return { matrix: aligned?.matrix ?? null, sizing: aligned?.sizing ?? null, fit };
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
