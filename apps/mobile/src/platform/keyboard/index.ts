import type { OnKeyPress } from './types';

export type { KeyPress } from './types';

// React Native reports keys only to a focused field.
export const onKeyPress: OnKeyPress = () => () => {};
