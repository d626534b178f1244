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
  /** Tells the picture's width over its height, once it is decoded. */
  onShape?: (aspectRatio: number) => void;
}

/** Fills its parent with a decrypted picture, which no cache of expo-image may keep past a lock. */
export function Picture({ uri, fit, label = '', zoomable = false, onShape }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      allowDownscaling={!zoomable}
      onLoad={onShape && (({ source }) => onShape(source.width / source.height))}
      cachePolicy="none"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
