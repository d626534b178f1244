import {
  acceptedInviteSchema,
  deviceProofSchema,
  deviceStandingSchema,
  inviteAcceptanceSchema,
  loginSchema,
  recoverySchema,
  refreshSchema,
  setupSchema,
  signInResultSchema,
  tokensSchema,
} from '@clinic-photos/domain';
import { deviceStanding } from '../devices/store';
import { PUBLIC } from '../http/access';
import type { Feature } from '../http/api';
import { acceptInvite, recoverAdmin } from './password-codes';
import { refreshSession } from './sessions';
import { setUpClinic } from './setup';
import { signIn } from './sign-in';

export const authRoutes: Feature = (api, services) => {
  const signedIn = { 200: signInResultSchema };

  api.post(
    '/setup',
    { config: PUBLIC, schema: { summary: 'Create a clinic with a setup code', body: setupSchema, response: signedIn } },
    ({ body }) => setUpClinic(services, body),
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { summary: 'Sign in', body: loginSchema, response: signedIn } },
    ({ body }) => signIn(services, body),
  );

  api.post(
    '/auth/refresh',
    { config: PUBLIC, schema: { summary: 'Renew the tokens', body: refreshSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/accept-invite',
    {
      config: PUBLIC,
      schema: {
        summary: 'Set a password with an invite or reset code',
        body: inviteAcceptanceSchema,
        response: { 200: acceptedInviteSchema },
      },
    },
    ({ body }) => acceptInvite(services, body),
  );

  api.post(
    '/auth/recover',
    { config: PUBLIC, schema: { summary: 'Recover a locked-out admin', body: recoverySchema, response: signedIn } },
    ({ body }) => recoverAdmin(services, body),
  );

  api.post(
    '/auth/device-status',
    {
      config: PUBLIC,
      schema: { summary: "A device's own standing", body: deviceProofSchema, response: { 200: deviceStandingSchema } },
    },
    ({ body }) => deviceStanding(services.db, body),
  );
};
