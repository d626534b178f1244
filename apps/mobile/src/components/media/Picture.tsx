import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** Leave it out where the control around the picture is already named. */
  label?: string;
}

/** Fills its parent with a decrypted picture, which no cache of expo-image may keep past a lock. */
export function Picture({ uri, fit, label = '' }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      cachePolicy="none"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
