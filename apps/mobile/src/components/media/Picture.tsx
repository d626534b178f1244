import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** Leave it out where the control around the picture is already named. */
  label?: string;
  /** Keeps every pixel for zooming in; a phone otherwise decodes only as many as the view has. */
  zoomable?: boolean;
}

/** Fills its parent with a decrypted picture, which no cache of expo-image may keep past a lock. */
export function Picture({ uri, fit, label = '', zoomable = false }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      allowDownscaling={!zoomable}
      cachePolicy="none"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
