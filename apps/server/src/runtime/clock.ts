/** Milliseconds since 1970. */
export type Clock = () => number;

export function isoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
