import type { FieldAfter, HoldFocus, OnKeyPress, OnPointerPress } from './types';

// React Native reports keys only to a focused field.
export const onKeyPress: OnKeyPress = () => () => {};
export const onPointerPress: OnPointerPress = () => () => {};
export const fieldAfter: FieldAfter = (action) => {
  void action();
  return null;
};

// The native stack moves the focus by itself.
export const holdFocus: HoldFocus = () => () => {};
