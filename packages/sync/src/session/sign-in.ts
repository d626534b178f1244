import {
  acceptedInviteSchema,
  clinicSetupSchema,
  type Credentials,
  credentialsSchema,
  ERROR_CODES,
  inviteAcceptanceSchema,
  passwordChangeSchema,
  signInResultSchema,
} from '@clinic-photos/domain';
import { ApiError, InputError, parseInput } from '../errors';
import type { Connection } from '../net/connection';
import { readJson } from '../net/transport';
import type { SessionApi } from '../types';
import type { Identity } from './identity';
import type { Sessions } from './sessions';
import type { StandingWatch } from './standing-watch';

export interface SignIn {
  api: SessionApi;
  /** Signs in the user who is waiting on the pending screen. */
  finishPending(): Promise<void>;
}

function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** The ways into a session. */
export function createSignIn(
  connection: Connection,
  identity: Identity,
  sessions: Sessions,
  standing: StandingWatch,
): SignIn {
  /** Only in memory, and only while the device waits for approval. */
  let waiting: Credentials | null = null;

  async function enter(path: string, fields: { password: string; signsWork?: boolean }): Promise<void> {
    const reply = await connection.send({ path, body: { ...fields, ...identity.fields } });
    const result = readJson(reply, signInResultSchema);
    await identity.markEnrolled();
    await sessions.begin(result, fields.password);
    waiting = null;
  }

  async function signIn(typed: Credentials): Promise<void> {
    const credentials = parseInput(credentialsSchema, typed);
    try {
      await enter('/auth/login', { ...credentials, signsWork: true });
    } catch (error) {
      if (hasCode(error, ERROR_CODES.deviceRevoked)) await sessions.end('revoked');
      if (!hasCode(error, ERROR_CODES.devicePending)) throw error;
      const { shortCode = '' } = error.body;
      if (sessions.state.phase === 'locked' || sessions.live) await sessions.end(null);
      await identity.markEnrolled({ email: credentials.email, shortCode });
      waiting = credentials;
      sessions.showPending(shortCode);
    }
  }

  return {
    async finishPending() {
      const asked = sessions.state;
      if (asked.phase !== 'pending') return;
      if (!waiting) return sessions.end('approved', () => sessions.state === asked);
      await signIn(waiting).catch(async (error: unknown) => {
        // The password or the account changed during the wait.
        if (!(error instanceof ApiError) || error.status !== 401) throw error;
        waiting = null;
        if (sessions.state.phase === 'pending') await sessions.end('expired');
      });
    },
    api: {
      useServer: (address) => connection.useServer(address),
      health: () => connection.health(),
      setUp: async (setup) => enter('/setup', parseInput(clinicSetupSchema, setup)),
      signIn,
      async acceptInvite(typed) {
        const acceptance = parseInput(inviteAcceptanceSchema, typed);
        const reply = await connection.send({ path: '/auth/accept-invite', body: acceptance });
        await signIn({ email: readJson(reply, acceptedInviteSchema).email, password: acceptance.password });
      },
      recoverAdmin: async (typed) => enter('/auth/recover', parseInput(inviteAcceptanceSchema, typed)),
      async changePassword(typed) {
        const body = parseInput(passwordChangeSchema, typed);
        const { live, state } = sessions;
        if (!live || state.phase !== 'active') throw new InputError('Unlock the app first.');
        await live.tokens.send({ path: '/auth/change-password', body });
        await sessions.usePassword(live, body.newPassword);
      },
      lock: () => sessions.lock(),
      unlock: (password = '') => sessions.unlock(password, standing.askBriefly()),
      passkey: sessions.passkey,
      signOut() {
        waiting = null;
        return sessions.end(null);
      },
    },
  };
}
