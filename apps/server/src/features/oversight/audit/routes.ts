import { auditEventSchema, deviceEventSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import type { Feature } from '../../api';
import { pageSchema } from '../../../storage/db/paging';
import { auditQuerySchema, listAuditEvents, recordDeviceEvent } from './service';

export const auditRoutes: Feature = (api) => {
  api.get(
    '/audit-events',
    {
      config: { access: 'readAuditLog' },
      schema: {
        summary: 'Read the audit log',
        querystring: auditQuerySchema,
        response: { 200: pageSchema(auditEventSchema) },
      },
    },
    ({ scope, query }) => listAuditEvents(scope, query),
  );

  api.post(
    '/audit-events',
    {
      config: { access: 'readCharts', uploadToken: true },
      schema: {
        summary: 'Record a view or an export',
        body: deviceEventSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    async ({ commit, caller, body }) => {
      await commit((write) => recordDeviceEvent(write, caller, body));
      return { id: body.id };
    },
  );
};
