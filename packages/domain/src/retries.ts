import { MINUTE_MS } from './limits';

export const MAX_UPLOAD_TRIES = 5;

/** The pause after the nth failed try: 2^n seconds, capped at 5 minutes. */
export function retryDelayMs(failedTries: number): number {
  return Math.min(2 ** failedTries * 1000, 5 * MINUTE_MS);
}
