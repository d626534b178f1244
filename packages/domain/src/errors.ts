import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input field at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
  /** With `device_pending`: the code that the admin's device list shows too. */
  shortCode: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The error codes that a device acts on. Any other code is only shown. */
export const ERROR_CODES = {
  devicePending: 'device_pending',
  deviceRevoked: 'device_revoked',
  deviceStolen: 'device_stolen',
  userDeactivated: 'user_deactivated',
  invalidToken: 'invalid_token',
  invalidCredentials: 'invalid_credentials',
  invalidInput: 'invalid_input',
  duplicateMrn: 'duplicate_mrn',
  idConflict: 'id_conflict',
  hashMismatch: 'hash_mismatch',
  notFound: 'not_found',
  wrongPatient: 'wrong_patient',
  forbidden: 'forbidden',
  needsSignIn: 'needs_sign_in',
  quotaExceeded: 'quota_exceeded',
  staleCursor: 'stale_cursor',
} as const;

export const DUPLICATE_MRN_MESSAGE = 'Patient already exists';
