import { invitedUserSchema, newUserSchema, userEditSchema, userSchema } from '@clinic-photos/domain';
import type { Access } from '../access';
import { type Feature, idParamsSchema } from '../../api';
import { pageQuerySchema, pageSchema } from '../../../storage/db/paging';
import { listRecords } from '../../../storage/records/store';
import { editUser, inviteUser, resetPassword } from './service';
import { supersededAddress } from './store';

const config: Access = { access: 'manageStaff' };

export const staffRoutes: Feature = (api) => {
  api.get(
    '/users',
    {
      config,
      schema: { summary: 'List staff', querystring: pageQuerySchema, response: { 200: pageSchema(userSchema) } },
    },
    async ({ scope, query }) => {
      const { items, nextCursor } = await listRecords(scope, 'user', query);
      return { items: items.filter(({ id, email, active }) => active || email !== supersededAddress(id)), nextCursor };
    },
  );

  api.post(
    '/users',
    {
      config,
      schema: { summary: 'Invite a member of staff', body: newUserSchema, response: { 200: invitedUserSchema } },
    },
    ({ commit, body }) => commit((write) => inviteUser(write, body)),
  );

  api.patch(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'Correct a name or e-mail address, change role, deactivate or reactivate',
        params: idParamsSchema,
        body: userEditSchema,
        response: { 200: userSchema },
      },
    },
    ({ commit, params, body }) => commit((write) => editUser(write, params.id, body)),
  );

  api.post(
    '/users/:id/reset-password',
    {
      config,
      schema: {
        summary: 'Reset a password, or renew an invite',
        params: idParamsSchema,
        response: { 200: invitedUserSchema },
      },
    },
    ({ commit, params }) => commit((write) => resetPassword(write, params.id)),
  );
};
