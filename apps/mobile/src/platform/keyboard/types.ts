import type { View } from 'react-native';

/** The field that has the caret, as it was when this was made. */
export interface TypingField {
  /** Its label names the MRN. */
  asksForMrn: boolean;
  searches: boolean;
  /** Takes back whatever has been typed since. */
  restore(): void;
  insert(text: string): void;
  /** As Enter would. */
  submit(): void;
}

export interface KeyPress {
  /** The character typed, or a name such as `ArrowLeft`. */
  key: string;
  /** The key's place on the keyboard, whatever the layout, such as `KeyY`. */
  code: string;
  shift: boolean;
  repeats: boolean;
  /** In milliseconds, by the keyboard's own clock, which a busy page does not delay. */
  at: number;
  /** A field takes every key, and Esc leaves it. */
  field: TypingField | null;
  /** A slider takes the arrows. */
  onSlider: boolean;
  inDialog: boolean;
  /** Keeps the key from the focused control and from the browser. */
  consume(): void;
}

/** Hears a hardware keyboard, or a scanner that acts as one, until the returned function is called. */
export type OnKeyPress = (listener: (press: KeyPress) => void) => () => void;

/** Runs an action, draws its result at once, and gives the field that then has the caret. */
export type FieldAfter = (action: () => unknown) => TypingField | null;

/** Hears a mouse button or a finger come down, until the returned function is called. */
export type OnPointerPress = (listener: () => void) => () => void;

/** Brings the keyboard's focus into a screen, to where it last was, and follows it until the returned function is called. */
export type HoldFocus = (screen: View) => () => void;
