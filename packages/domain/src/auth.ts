import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';
import { receiptsSchema } from './changes';
import { deviceFieldsSchema, deviceProofSchema, deviceStandingSchema } from './device';
import { idSchema, lineSchema } from './fields';
import { roleSchema } from './roles';
import { displayNameSchema, emailSchema, userSchema } from './staff';

const MAX_PASSWORD_LENGTH = 256;

// The same password typed on two keyboards may be composed differently.
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

const passwordSchema = z
  .string('Enter a password')
  .max(MAX_PASSWORD_LENGTH, `A password can be up to ${MAX_PASSWORD_LENGTH} characters`)
  .overwrite(normalizePassword);
const newPasswordSchema = passwordSchema.min(10, 'A password must be 10 characters or more');

/** One-time codes are read aloud and retyped, so case, spaces and hyphens do not count. */
export function oneTimeCodeKey(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}
const oneTimeCodeSchema = z.string('Enter the code').trim().min(1, 'Enter the code').max(100, 'This code is too long');

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** A client that signs its queued work says so, and its upload token then files nothing that is not signed. */
export const signingSchema = z.object({ signsWork: z.boolean().optional() });
export const loginSchema = credentialsSchema.extend({ ...deviceFieldsSchema.shape, ...signingSchema.shape });
export type Login = z.infer<typeof loginSchema>;

export const clinicSetupSchema = z.object({
  code: oneTimeCodeSchema,
  clinicName: lineSchema('A clinic name', 1, 100),
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type ClinicSetup = z.infer<typeof clinicSetupSchema>;
export const setupSchema = clinicSetupSchema.extend(deviceFieldsSchema.shape);
export type Setup = z.infer<typeof setupSchema>;

export const inviteAcceptanceSchema = z.object({ code: oneTimeCodeSchema, password: newPasswordSchema });
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;
export const acceptedInviteSchema = z.object({ email: z.string() });

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** Sets a locked-out admin's password and approves the device that they are on. */
export const recoverySchema = inviteAcceptanceSchema.extend(deviceFieldsSchema.shape);
export type Recovery = z.infer<typeof recoverySchema>;

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(500) });

/** With the receipts of the work that it delivered, a session ends only if the server still has all of that. */
export const sessionEndSchema = receiptsSchema.partial().extend({ sessionId: idSchema });
export const sessionEndedSchema = z.object({ ended: z.boolean() });

/** With `userId`, the answer also says how that user's session on the device stands. */
export const standingQuestionSchema = deviceProofSchema.extend({ userId: idSchema.optional() });
export const ownStandingSchema = deviceStandingSchema.extend({
  session: z
    .union([
      z.object({ state: z.literal('live'), role: roleSchema }),
      z.object({ state: z.enum(['deactivated', 'expired']) }),
    ])
    .optional(),
});
export type OwnStanding = z.infer<typeof ownStandingSchema>;

/** Shows that a write was made by someone who held a session's `authorKey`, whoever delivers it. */
export function proveAuthor(authorKey: Uint8Array, method: string, path: string, bodySha256: string): string {
  return bytesToHex(hmac(sha256, authorKey, `${method} ${path} ${bodySha256}`));
}

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResultSchema = tokensSchema.extend({
  user: userSchema,
  clinic: z.object({ id: z.string(), name: z.string() }),
  /** The key of this device's local store, in base64. Never given to an admin. */
  deviceKey: z.string().nullable(),
  /** Sends this user's unsent work from this device after their session ends, and reads nothing. */
  uploadToken: z.string().nullable(),
  /** Signs the work that the upload token is to deliver, in base64. Given to a client that `signsWork`. */
  authorKey: z.string().optional(),
  /** When an admin reset this user's password, if they have not been told yet. */
  passwordResetAt: z.string().nullable(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const accessClaimsSchema = z.object({
  sub: z.string(),
  role: roleSchema,
  clinicId: z.string(),
  deviceId: z.string(),
  exp: z.number(),
});

export const healthSchema = z.object({
  service: z.literal('clinic-photos'),
  status: z.enum(['ok', 'failing']),
  /** True while a setup code is waiting to create the first clinic. */
  needsSetup: z.boolean(),
  /** Under `--lan`: the address for other devices, and where a new phone starts. */
  lan: z.object({ url: z.string(), phonePages: z.array(z.string()) }).optional(),
});
export type Health = z.infer<typeof healthSchema>;
