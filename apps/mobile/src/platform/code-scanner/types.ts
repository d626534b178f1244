import type { StyleProp, ViewStyle } from 'react-native';

export type CodeFormat = 'qr' | 'code128' | 'code39' | 'datamatrix';

/** Show it once `useCameraAccess` says `granted`. */
export interface CodeScannerProps {
  formats: readonly CodeFormat[];
  /** Called once for each code held in view, with its text as printed. */
  onRead(text: string): void;
  /** The message is written for the user. */
  onProblem?(message: string): void;
  style?: StyleProp<ViewStyle>;
}
