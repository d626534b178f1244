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
  nothingLost: 'nothing_lost',
} as const;

export const DUPLICATE_MRN_MESSAGE = 'Patient already exists';

/** A refusal that the caller is told about. Its message holds no stored patient data. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, ERROR_CODES.notFound, `No such ${what}`);
}

export function invalidInput(message: string, field?: string): Refusal {
  return new Refusal(400, ERROR_CODES.invalidInput, message, { field });
}

export function idConflict(): Refusal {
  return new Refusal(409, ERROR_CODES.idConflict, 'This id already belongs to a different record', { field: 'id' });
}

export function wrongPatient(message: string, field: string): Refusal {
  return new Refusal(422, ERROR_CODES.wrongPatient, message, { field });
}

export function duplicateMrn(): Refusal {
  return new Refusal(409, ERROR_CODES.duplicateMrn, DUPLICATE_MRN_MESSAGE, { field: 'mrn' });
}
