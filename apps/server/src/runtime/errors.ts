export { idConflict, invalidInput, notFound, Refusal, wrongPatient } from '@clinic-photos/domain';

/** A problem that the operator can mend. The command prints it as one line. */
export class OperatorError extends Error {}

/** The `code` that Node and the database drivers put on their errors. */
export function systemCodeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
