import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Takes the mouse wheel over a view. `at` is within the view, and `pixels` is positive towards the user. */
export type UseWheel = (
  view: RefObject<View | null>,
  onTurn: (at: { x: number; y: number }, pixels: number) => void,
) => void;
