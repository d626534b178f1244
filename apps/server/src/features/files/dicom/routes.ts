import { notFound, Refusal } from '../../../runtime/errors';
import { getStoredMedia } from '../download';
import { bytesOf } from '../routes';
import { getFile, listParts } from '../store';
import { READ_CHARTS } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { readStoredDicom } from './reader';

const FRAME_TYPE = 'application/octet-stream';

export const dicomRoutes: Feature = (api, { vault }) => {
  api.get(
    '/media/:id/frame',
    {
      config: READ_CHARTS,
      schema: {
        summary: 'The first frame of a DICOM file, decoded',
        params: idParamsSchema,
        response: { 200: bytesOf(FRAME_TYPE) },
      },
    },
    async ({ scope, caller, commit, params: { id } }, reply) => {
      const media = await getStoredMedia({ scope, caller }, id);
      if (media.kind !== 'dicom') throw notFound('frame: this is not a DICOM file');
      const [file, parts] = [await getFile(scope, id), await listParts(scope, id)];
      const { frame, problem = '' } = await readStoredDicom(media, (range) => vault.read(file, parts, range), 'frame');
      if (!frame) throw new Refusal(422, 'preview_unavailable', problem);
      // It holds every pixel of the original, so it is logged as the original is.
      await commit((write) => write.audit('download', 'media', id, { patientId: media.patientId }));
      return reply.type(FRAME_TYPE).send(Buffer.from(frame.buffer, frame.byteOffset, frame.length));
    },
  );
};
