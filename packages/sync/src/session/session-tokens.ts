import { accessClaimsSchema, ERROR_CODES, type Role, tokensSchema } from '@clinic-photos/domain';
import { jwtDecode } from 'jwt-decode';
import { ApiError } from '../errors';
import type { Connection } from '../net/connection';
import { type Call, readJson, type Reply } from '../net/transport';
import type { SignOutReason } from '../types';

const REFRESH_AHEAD_MS = 5000;

const SIGN_OUT_REASONS: Record<string, SignOutReason | undefined> = {
  [ERROR_CODES.deviceRevoked]: 'revoked',
  [ERROR_CODES.deviceStolen]: 'revoked',
  [ERROR_CODES.userDeactivated]: 'deactivated',
  [ERROR_CODES.devicePending]: 'expired',
};

export interface TokenListener {
  onRefreshed(refreshToken: string, role: Role): Promise<void>;
  onEnded(reason: SignOutReason): void;
}

function isInvalidToken(error: unknown): boolean {
  return error instanceof ApiError && error.code === ERROR_CODES.invalidToken;
}

/** Calls the server as the signed-in user, with one refresh however many calls meet an expired token. */
export class SessionTokens {
  private refreshing: Promise<string> | null = null;
  private expiresAt = Infinity;

  constructor(
    private readonly connection: Connection,
    private refreshToken: string,
    private accessToken: string | null,
    private readonly listener: TokenListener,
  ) {}

  readonly send = async (call: Call): Promise<Reply> => {
    try {
      return await this.sendWithOneRefresh(call);
    } catch (error) {
      const reason = error instanceof ApiError && SIGN_OUT_REASONS[error.code];
      if (reason) this.listener.onEnded(reason);
      throw error;
    }
  };

  /** Tells the server, if it can be reached. Signing out never waits for the network. */
  signOut(): void {
    this.connection.send({ path: '/auth/logout', body: { refreshToken: this.refreshToken } }).catch(() => undefined);
  }

  private async sendWithOneRefresh(call: Call): Promise<Reply> {
    const isFresh = this.connection.serverNow() < this.expiresAt - REFRESH_AHEAD_MS;
    const token = (isFresh && this.accessToken) || (await this.refresh());
    try {
      return await this.connection.send({ ...call, token });
    } catch (error) {
      if (!isInvalidToken(error)) throw error;
      const newerToken = this.accessToken !== token && this.accessToken;
      return this.connection.send({ ...call, token: newerToken || (await this.refresh()) });
    }
  }

  private refresh(): Promise<string> {
    this.refreshing ??= this.exchangeRefreshToken().finally(() => {
      this.refreshing = null;
    });
    return this.refreshing;
  }

  private async exchangeRefreshToken(): Promise<string> {
    const reply = await this.connection
      .send({ path: '/auth/refresh', body: { refreshToken: this.refreshToken } })
      .catch((error: unknown) => {
        if (isInvalidToken(error)) this.listener.onEnded('expired');
        throw error;
      });
    const tokens = readJson(reply, tokensSchema);
    const claims = accessClaimsSchema.parse(jwtDecode(tokens.accessToken));
    // The old refresh token holds until this one is used, so this one is used only once it is saved.
    await this.listener.onRefreshed(tokens.refreshToken, claims.role).then(
      () => (this.refreshToken = tokens.refreshToken),
      () => undefined,
    );
    this.accessToken = tokens.accessToken;
    // A token that looks expired on arrival shows a wrong clock; the server's 401 then says when to refresh.
    const expiresAt = claims.exp * 1000;
    this.expiresAt = expiresAt - REFRESH_AHEAD_MS > this.connection.serverNow() ? expiresAt : Infinity;
    return tokens.accessToken;
  }
}
