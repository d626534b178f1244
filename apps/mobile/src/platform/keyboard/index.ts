import type { HoldFocus, OnKeyPress, OnPointerPress } from './types';

export type { KeyPress } from './types';

// React Native reports keys only to a focused field.
export const onKeyPress: OnKeyPress = () => () => {};
export const onPointerPress: OnPointerPress = () => () => {};

// The native stack moves the focus by itself.
export const holdFocus: HoldFocus = () => () => {};
