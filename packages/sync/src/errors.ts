import type { ErrorBody } from '@clinic-photos/domain';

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

/** No answer came from our server: a dead network, a timeout, a proxy's page or a Wi-Fi login page. */
export class OfflineError extends Error {
  constructor(message = 'The clinic’s server cannot be reached. Check the connection and try again.') {
    super(message);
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
