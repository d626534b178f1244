import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Picture } from '@/components/media/Picture';
import { ZoomView } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { describeMedia } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import type { Size } from '@/hooks/useLayoutSize';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { useColors } from '@/theme';

export interface PageProps {
  media: Media;
  /** The pages beside the current one stop short of the original. */
  current: boolean;
  size: Size;
  zoom: Zoom;
  onTap: () => void;
}

function whyMissing(media: Media, error: unknown): string | undefined {
  if (error) return errorMessage(error);
  return media.uploadState === 'stored' ? undefined : 'The file has not reached the server yet.';
}

export function PhotoPage({ media, current, size, zoom, onTap }: PageProps): ReactElement {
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

  const statedShape = media.width && media.height ? media.width / media.height : null;
  // A doctor must not take a soft picture for all that the photo holds.
  const reduced = current && rendition !== 'content' && (!loading || zoom.zoomed);
  return (
    <>
      <ZoomView zoom={zoom} frame={size} aspectRatio={decodedShape ?? statedShape} onTap={onTap}>
        <Picture uri={uri} fit="contain" zoomable={current} label={label} onShape={setDecodedShape} />
      </ZoomView>
      {reduced && (
        <View pointerEvents="none" className="absolute inset-x-0 top-2 items-center">
          <Badge label={loading ? 'Loading the original…' : 'Reduced copy: the original is not on this device'} />
        </View>
      )}
    </>
  );
}
