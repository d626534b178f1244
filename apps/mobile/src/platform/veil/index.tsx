import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VeilProps } from './types';

export function Veil({ drawn, children }: VeilProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={drawn} style={{ flex: 1, display: drawn ? 'none' : 'flex' }}>
      {children}
    </View>
  );
}
