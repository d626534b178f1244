import type { PrintoutProps } from './types';

export type { PrintedPage } from './types';

// A phone has no command that prints the app's window.
export function Printout(_props: PrintoutProps): null {
  return null;
}
