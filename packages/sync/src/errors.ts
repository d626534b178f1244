import type { ErrorBody } from '@clinic-photos/domain';
import type { ZodType } from 'zod';

/** Our own server's refusal. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.field = body.field;
  }
}

/** No answer came from our server: a dead network, a timeout, a proxy's page or a Wi-Fi login page.
 * It has a `cause` where nothing answered at all. */
export class OfflineError extends Error {
  constructor(
    message = 'The clinic’s server cannot be reached. Check the connection and try again.',
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'OfflineError';
  }
}

/** Refused on the device, before anything was saved. */
export class InputError extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'InputError';
  }
}

export function parseInput<Value>(schema: ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new InputError(issue?.message ?? parsed.error.message, issue?.path[0]?.toString());
}
