import { ApiError, OfflineError } from '@clinic-photos/sync/transport';

/** Its message names no patient and no file, so it may go to a log and to the admin. */
export class BridgeError extends Error {}

/** A whole output, and not just one file, cannot be reached. */
export class Outage extends BridgeError {}

export function codeOf(error: unknown): string {
  if (!(error instanceof Error)) return '';
  return 'code' in error && typeof error.code === 'string' ? error.code : codeOf(error.cause);
}

const SYSTEM_PROBLEMS: Record<string, string> = {
  ENOSPC: 'The disk is full',
  EDQUOT: 'The disk’s quota is used up',
  SQLITE_FULL: 'The disk that holds the bridge’s state is full',
  EACCES: 'The bridge may not write there',
  EPERM: 'The bridge may not change a file, or another program has it open',
  EBUSY: 'Another program has a file open',
  EROFS: 'The folder is read-only',
};

/** Other errors quote paths and values, which hold patients' names, so only their code is told. */
export function describeError(error: unknown): string {
  if (error instanceof BridgeError) return error.message;
  if (error instanceof ApiError) return `The server refused: ${error.message}`;
  const code = codeOf(error);
  if (error instanceof OfflineError) {
    const advice = /CERT|SIGNATURE/.test(code) ? '. Name its authority’s certificate in NODE_EXTRA_CA_CERTS' : '';
    return `The clinic’s server cannot be reached${code && ` (${code})`}${advice}`;
  }
  return `${SYSTEM_PROBLEMS[code] ?? 'A file could not be delivered'} (${code || (error as Error).name})`;
}
