import { Orientation, printAsync } from 'expo-print';
import { untilUnlocked } from '@/engine/lock';

export interface Printout {
  /** A whole page, whose pictures are data URLs. */
  html: string;
  landscape: boolean;
}

/** Opens the system's print dialog, which can also save a PDF. Audit it first. */
export type Print = (printout: Printout) => Promise<void>;

// Unlike `printToFileAsync`, this leaves no plain PDF in the app's cache.
export const print: Print = async ({ html, landscape }) => {
  await untilUnlocked();
  try {
    await printAsync({ html, orientation: landscape ? Orientation.landscape : Orientation.portrait });
  } catch (error) {
    // iOS rejects when its dialog is simply closed.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
};
