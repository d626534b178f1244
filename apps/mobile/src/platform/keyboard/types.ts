import type { View } from 'react-native';

export interface KeyPress {
  /** The character typed, or a name such as `ArrowLeft`. */
  key: string;
  /** In milliseconds, by the keyboard's own clock, which a busy page does not delay. */
  at: number;
  /** What holds the focus: a field takes every key (Esc leaves it), and a slider takes the arrows. */
  focus: 'field' | 'slider' | 'page';
  inDialog: boolean;
  /** Keeps the key from the focused control and from the browser. */
  consume(): void;
}

/** Hears a hardware keyboard, or a scanner that acts as one, until the returned function is called. */
export type OnKeyPress = (listener: (press: KeyPress) => void) => () => void;

/** Hears a mouse button or a finger come down, until the returned function is called. */
export type OnPointerPress = (listener: () => void) => () => void;

/** Brings the keyboard's focus into a screen, to where it last was, and follows it until the returned function is called. */
export type HoldFocus = (screen: View) => () => void;
