import { localInstant } from '@clinic-photos/domain';
import { formatCaptureTime } from './dates';

/** An instant from the server, on this device's wall clock. */
export function formatClockTime(instant: string): string {
  return formatCaptureTime(localInstant(Date.parse(instant)));
}
