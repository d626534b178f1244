import type { ViewProps } from 'react-native';

export interface VeilProps extends Pick<ViewProps, 'children'> {
  /** The children stay mounted, but cannot be seen, focused, read aloud or printed. */
  drawn: boolean;
}
