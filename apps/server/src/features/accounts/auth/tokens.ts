import { randomUUID } from 'node:crypto';
import type { Role } from '@clinic-photos/domain';
import { compactVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../runtime/clock';
import { deriveKey } from '../../../storage/crypto/keyring';
import type { StaffActor } from '../../../storage/writes/write';

interface BaseClaims {
  sub: string;
  clinicId: string;
  deviceId: string;
  role: Role;
  sid: string;
  iat?: number;
}

export type Claims = BaseClaims & ({ use: 'access'; exp: number } | { use: 'upload'; signsWork?: boolean });

const ALGORITHM = 'HS256';

export class Tokens {
  /** Only the signature check is remembered; what a token may do is looked up on every call. */
  private readonly verified = new LRUCache<string, Claims>({ max: 10_000 });

  constructor(
    private readonly key: Buffer,
    private readonly now: Clock,
    private readonly accessTokenSeconds: number,
  ) {}

  signAccess({ userId, clinicId, deviceId }: StaffActor, role: Role, sessionId: string): Promise<string> {
    const exp = Math.ceil(this.now() / 1000) + this.accessTokenSeconds;
    return this.sign({ use: 'access', sub: userId, clinicId, deviceId, role, sid: sessionId, exp });
  }

  /** A device may be away for months with the only copy of a photo, so it outlives its session, but then reaches only Needs filing. */
  signUpload(
    { userId, clinicId, deviceId }: StaffActor,
    role: Role,
    sessionId: string,
    signsWork = false,
  ): Promise<string> {
    return this.sign({ use: 'upload', sub: userId, clinicId, deviceId, role, sid: sessionId, signsWork });
  }

  /** What a session signs its queued work with. It is derived, never stored. */
  authorKey(sessionId: string): Buffer {
    return deriveKey(this.key, 'author', sessionId);
  }

  /** The claims of a token that this server signed, expired or not. */
  async read(token: string): Promise<Claims | undefined> {
    const known = this.verified.get(token);
    if (known) return known;
    const signed = await compactVerify(token, this.key, { algorithms: [ALGORITHM] }).catch(() => undefined);
    if (!signed) return undefined;
    const claims = JSON.parse(Buffer.from(signed.payload).toString()) as Claims;
    this.verified.set(token, claims);
    return claims;
  }

  private sign(claims: Claims): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM, typ: 'JWT' })
      .setIssuedAt(new Date(this.now()))
      .setJti(randomUUID())
      .sign(this.key);
  }
}
