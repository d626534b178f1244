import { type Health, healthSchema } from '@clinic-photos/domain';
import { hasClinic } from '../../accounts/auth/setup';
import { PUBLIC } from '../../accounts/access';
import type { Feature } from '../../api';

export const healthRoutes: Feature = (api, { db, blobs }) => {
  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether the server and its storage work',
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (request, reply): Promise<Health> => {
      try {
        await blobs.check();
        return { service: 'clinic-photos', status: 'ok', needsSetup: !(await hasClinic(db)) };
      } catch (error) {
        request.log.error({ err: error }, 'storage is failing');
        reply.code(503);
        return { service: 'clinic-photos', status: 'failing', needsSetup: false };
      }
    },
  );
};
