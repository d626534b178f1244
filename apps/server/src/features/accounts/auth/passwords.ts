import { hash, verify } from '@node-rs/argon2';

// OWASP's setting for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
/** A hash of that cost, with a salt and a digest of zeros. */
const DECOY = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${'A'.repeat(22)}$${'A'.repeat(43)}`;

export function hashPassword(password: string): Promise<string> {
  return hash(password, COST);
}

/** Takes as long without an account as with one, so that the time tells nothing. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  return (await verify(passwordHash ?? DECOY, password)) && Boolean(passwordHash);
}
