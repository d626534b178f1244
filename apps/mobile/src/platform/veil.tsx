import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

export interface VeilProps extends Pick<ViewProps, 'children'> {
  /** The children stay mounted, but cannot be seen, focused, read aloud or printed. */
  drawn: boolean;
}

export function Veil({ drawn, children }: VeilProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={drawn} style={{ flex: 1, display: drawn ? 'none' : 'flex' }}>
      {children}
    </View>
  );
}
