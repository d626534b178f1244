import type { StyleProp, ViewStyle } from 'react-native';

export type CodeFormat = 'qr' | 'code128' | 'code39' | 'datamatrix';

/** Show it once `useCameraAccess` says `granted`. */
export interface CodeScannerProps {
  formats: readonly CodeFormat[];
  torch?: boolean;
  /** Called once for what is held in view, with the text of each code as printed. */
  onRead(texts: string[]): void;
  /** The message is written for the user. */
  onProblem?(message: string): void;
  style?: StyleProp<ViewStyle>;
}
