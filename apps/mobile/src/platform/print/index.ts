import { Orientation, printAsync } from 'expo-print';
import { untilUnlocked } from '@/engine/lock';
import type { Print } from './types';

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
