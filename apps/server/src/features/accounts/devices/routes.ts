import { deviceEditSchema, deviceRevocationSchema, deviceSchema } from '@clinic-photos/domain';
import type { Access } from '../access';
import { type Feature, idParamsSchema } from '../../api';
import { pageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { approveDevice, renameDevice, revokeDevice } from './service';
import { listDevices } from './store';

const config: Access = { access: 'manageDevices' };
const SAVE_PRESENCE_EVERY_MS = 15_000;

export const deviceRoutes: Feature = (api, { presence }) => {
  const savePresence = (): Promise<void> =>
    presence.save().catch((error: unknown) => api.log.warn({ err: error }, 'last-seen times were not saved'));
  const timer = setInterval(() => void savePresence(), SAVE_PRESENCE_EVERY_MS).unref();
  api.addHook('onClose', async () => {
    clearInterval(timer);
    await savePresence();
  });

  api.get(
    '/devices',
    {
      config,
      schema: { summary: 'List devices', querystring: pageQuerySchema, response: { 200: pageSchema(deviceSchema) } },
    },
    async ({ scope, query }) => {
      await savePresence();
      return listDevices(scope, query);
    },
  );

  api.patch(
    '/devices/:id',
    {
      config,
      schema: {
        summary: 'Name a device',
        params: idParamsSchema,
        body: deviceEditSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ commit, params, body }) => commit((write) => renameDevice(write, params.id, body.label)),
  );

  api.post(
    '/devices/:id/approve',
    { config, schema: { summary: 'Approve a device', params: idParamsSchema, response: { 200: deviceSchema } } },
    ({ commit, params }) => commit((write) => approveDevice(write, params.id)),
  );

  api.post(
    '/devices/:id/revoke',
    {
      config,
      schema: {
        summary: 'Revoke a device, or mark it as stolen',
        params: idParamsSchema,
        body: deviceRevocationSchema.nullish(),
        response: { 200: deviceSchema },
      },
    },
    ({ commit, params, body }) => commit((write) => revokeDevice(write, params.id, body?.stolen ?? false)),
  );
};
