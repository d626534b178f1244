import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Takes the mouse wheel over a view. `at` is within the view, and `pixels` is positive towards the user. */
export type UseWheel = (
  view: RefObject<View | null>,
  onTurn: (at: { x: number; y: number }, pixels: number) => void,
) => void;

/** A phone has no wheel, and reports a trackpad's pinch as a pinch. */
export const useWheel: UseWheel = () => {};
