import { alignmentSchema, idSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { Refusal, wrongPatient } from '../../../runtime/errors';
import { getStoredMedia } from '../download';
import { Previews } from '../previews';
import { READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { Aligner } from './aligner';

export const alignmentRoutes: Feature = (api, { vault }) => {
  const aligner = new Aligner(new Previews(vault, api.log));
  api.addHook('onClose', () => aligner.close());

  api.get(
    '/media/:id/alignment',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'The shift, turn and scale that lay this photo on another of the same patient',
        params: idParamsSchema,
        querystring: z.object({ to: idSchema }),
        response: { 200: alignmentSchema },
      },
    },
    async ({ scope, caller, params, query }) => {
      const from = await getStoredMedia({ scope, caller }, params.id);
      const to = await getStoredMedia({ scope, caller }, query.to);
      if (from.patientId !== to.patientId)
        throw wrongPatient('Alignment requires two photos of the same patient', 'to');
      if (from.kind !== 'photo' || to.kind !== 'photo')
        throw new Refusal(422, 'not_a_photo', 'Only photos can be aligned');
      return { matrix: await aligner.align(scope, from, to) };
    },
  );
};
