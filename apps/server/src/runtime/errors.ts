import { ERROR_CODES, type ErrorBody } from '@clinic-photos/domain';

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

/** A problem that the operator can mend. The command prints it as one line. */
export class OperatorError extends Error {}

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

/** The `code` that Node and the database drivers put on their errors. */
export function systemCodeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
