import {
  acceptedInviteSchema,
  inviteAcceptanceSchema,
  loginSchema,
  ownStandingSchema,
  passwordChangeSchema,
  recoverySchema,
  refreshSchema,
  sessionEndedSchema,
  sessionEndSchema,
  setupSchema,
  signingSchema,
  signInResultSchema,
  standingQuestionSchema,
  tokensSchema,
  uploadTokenSchema,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { isoTime } from '../../../runtime/clock';
import type { CodeRow } from '../../../storage/db/schema';
import { getProvenDevice } from '../devices/store';
import { EDIT_CHARTS, PUBLIC } from '../access';
import type { Feature } from '../../api';
import { findCode, invalidCode } from './codes';
import { Guesses, TooManyTries } from './guesses';
import { changeOwnPassword } from './own-password';
import { acceptInvite, recoverAdmin } from './password-codes';
import { endSession, refreshSession, sessionStanding, signOut } from './sessions';
import { setUpClinic } from './setup';
import { checkCredentials, invalidCredentials, signIn } from './sign-in';

export const authRoutes: Feature = (api, services) => {
  const signedIn = { 200: signInResultSchema };
  const { db, now, tokens } = services;
  const guesses = new Guesses(db, now);

  async function provenCode(
    { ip, body }: { ip: string; body: { code: string } },
    ...purposes: CodeRow['purpose'][]
  ): Promise<CodeRow> {
    const code = await guesses.code(ip, () => findCode(db, body.code, purposes, isoTime(now())));
    if (!code) throw invalidCode();
    return code;
  }

  api.addHook('onError', async (_request, reply, error) => {
    if (error instanceof TooManyTries) reply.header('retry-after', error.waitSeconds);
  });

  api.post(
    '/setup',
    { config: PUBLIC, schema: { summary: 'Create a clinic with a setup code', body: setupSchema, response: signedIn } },
    async (request) => setUpClinic(services, await provenCode(request, 'firstClinic', 'furtherClinic'), request.body),
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { summary: 'Sign in', body: loginSchema, response: signedIn } },
    async ({ body, ip }) => {
      const account = await guesses.password(body, ip, () => checkCredentials(db, body));
      if (!account) throw invalidCredentials();
      return signIn(services, account, body);
    },
  );

  api.post(
    '/auth/refresh',
    { config: PUBLIC, schema: { summary: 'Renew the tokens', body: refreshSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { config: PUBLIC, schema: { summary: 'Sign out', body: refreshSchema, response: { 200: z.object({}) } } },
    async ({ body }) => {
      await signOut(db, body.refreshToken);
      return {};
    },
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
    async (request) => acceptInvite(services, await provenCode(request, 'password'), request.body.password),
  );

  api.post(
    '/auth/change-password',
    {
      config: { access: 'signedIn' },
      schema: { summary: "Change one's own password", body: passwordChangeSchema, response: { 200: z.object({}) } },
    },
    async ({ caller, body }) => {
      await changeOwnPassword(services, guesses, caller, body);
      return {};
    },
  );

  api.post(
    '/auth/recover',
    { config: PUBLIC, schema: { summary: 'Recover a locked-out admin', body: recoverySchema, response: signedIn } },
    async (request) => recoverAdmin(services, await provenCode(request, 'recovery'), request.body),
  );

  api.post(
    '/auth/device-status',
    {
      config: PUBLIC,
      schema: {
        summary: "A device's own standing",
        body: standingQuestionSchema,
        response: { 200: ownStandingSchema },
      },
    },
    async ({ body }) => {
      const device = await getProvenDevice(db, body);
      const session = body.userId ? await sessionStanding(db, device, body.userId, isoTime(now())) : undefined;
      return { status: device.status, stolen: device.stolen === 1, session };
    },
  );

  api.post(
    '/auth/end-session',
    {
      config: PUBLIC,
      schema: {
        summary: 'End a session and its upload token',
        body: sessionEndSchema,
        response: { 200: sessionEndedSchema },
      },
    },
    async ({ body }) => ({ ended: await endSession(db, body.sessionId, body.receipts) }),
  );

  api.post(
    '/sync/upload-token',
    {
      config: EDIT_CHARTS,
      schema: {
        summary: 'Another upload token, as for a user who has become a doctor',
        body: signingSchema.nullish(),
        response: { 200: uploadTokenSchema },
      },
    },
    async ({ caller, body }) => ({
      uploadToken: await tokens.signUpload(caller, caller.role, caller.sessionId, body?.signsWork),
      ...(body?.signsWork && { authorKey: tokens.authorKey(caller.sessionId).toString('base64') }),
    }),
  );
};
