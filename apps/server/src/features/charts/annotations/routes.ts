import { annotationSchema, newAnnotationSchema } from '@clinic-photos/domain';
import { NEW_WORK } from '../../accounts/access';
import type { Feature } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { createAnnotation } from './service';

export const annotationRoutes: Feature = (api) => {
  addReadRoutes(api, '/annotations', 'annotation', annotationSchema);

  api.post(
    '/annotations',
    {
      config: NEW_WORK,
      schema: {
        summary: 'Save a new annotation version',
        body: newAnnotationSchema,
        response: { 200: annotationSchema },
      },
    },
    ({ commit, intake, body }) => commit((write) => createAnnotation(write, intake, body)),
  );
};
