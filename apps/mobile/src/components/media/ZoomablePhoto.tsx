import { isLost, shownShape } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { ZoomView } from '@/components/zoom';
import type { Zoom, ZoomViewProps } from '@/components/zoom';
import { describeMedia } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import type { Size } from '@/hooks/useLayoutSize';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { useColors } from '@/theme';
import { Picture } from './Picture';

export interface PhotoProps {
  media: Media;
  /** The pages beside the current one stop short of the original. */
  current: boolean;
  size: Size;
  zoom: Zoom;
}

interface ZoomablePhotoProps extends PhotoProps, Pick<ZoomViewProps, 'onTap' | 'doubleTap' | 'dragging'> {
  /** Tells the original's width over its height. Taps and drags are in fractions of the shown photo. */
  onShape?: (aspectRatio: number) => void;
  /** What lies over the photo, in its box. */
  children: (box: Size) => ReactNode;
}

function whyMissing(media: Media, error: unknown): string | undefined {
  if (error) return errorMessage(error);
  if (isLost(media)) return 'The original was lost when the server was restored, and no device has sent it again.';
  return media.uploadState === 'stored' ? undefined : 'The file has not reached the server yet.';
}

/** Shows the thumbnail at once, sharpens up to the original, and logs the view. */
export function ZoomablePhoto({
  media,
  current,
  size,
  zoom,
  onShape,
  children,
  ...gestures
}: ZoomablePhotoProps): ReactElement {
  const { uri, rendition, loading, error } = useMediaImage(media, current ? 'content' : 'preview');
  const [decodedShape, setDecodedShape] = useState<number | null>(null);
  const label = describeMedia(media, useClinicLists());
  const colors = useColors();
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, current && uri !== null);

  if (uri === null) {
    return loading ? (
      <ActivityIndicator color={colors.secondary} aria-label="Loading" className="flex-1" />
    ) : (
      <EmptyState icon="image-outline" title="Preview unavailable" message={whyMissing(media, error)} />
    );
  }

  function decoded(aspectRatio: number): void {
    setDecodedShape(aspectRatio);
    onShape?.(aspectRatio);
  }

  const shape = shownShape(decodedShape ? { ...media, width: decodedShape, height: 1 } : media);
  // A doctor must not take a soft picture for all that the photo holds.
  const reduced = current && rendition !== 'content' && (!loading || zoom.zoomed);
  return (
    <>
      <ZoomView zoom={zoom} frame={size} aspectRatio={shape} {...gestures}>
        {(box) => (
          <>
            <Picture uri={uri} fit="contain" orientation={media} zoomable={current} label={label} onShape={decoded} />
            {children(box)}
          </>
        )}
      </ZoomView>
      {reduced && (
        <View pointerEvents="none" className="absolute inset-x-0 top-2 items-center">
          <Badge label={loading ? 'Loading the original…' : 'Reduced copy: the original is not on this device'} />
        </View>
      )}
    </>
  );
}
