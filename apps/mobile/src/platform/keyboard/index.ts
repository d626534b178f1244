import type { HoldFocus, OnKeyPress } from './types';

export type { KeyPress } from './types';

// React Native reports keys only to a focused field.
export const onKeyPress: OnKeyPress = () => () => {};

// The native stack moves the focus by itself.
export const holdFocus: HoldFocus = () => () => {};
