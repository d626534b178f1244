import type { Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Picture } from '@/components/media/Picture';
import { describeMedia } from '@/format/media';
import type { Size } from '@/hooks/useLayoutSize';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { useColors } from '@/theme';

interface MediaPageProps {
  media: Media;
  /** The pages beside the current one stop short of the original. */
  current: boolean;
  size: Size;
}

function whyMissing(media: Media, error: unknown): string | undefined {
  if (error) return errorMessage(error);
  return media.uploadState === 'stored' ? undefined : 'The file has not reached the server yet.';
}

export function MediaPage({ media, current, size }: MediaPageProps): ReactElement {
  const { uri, rendition, loading, error } = useMediaImage(media, current ? 'content' : 'preview');
  const colors = useColors();
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, current && uri !== null);

  // A doctor must not take a soft picture for all that the photo holds.
  const reduced = current && !loading && uri !== null && media.kind === 'photo' && rendition !== 'content';
  return (
    <View aria-hidden={!current} className="items-center justify-center" style={size}>
      {uri !== null && <Picture uri={uri} fit="contain" label={describeMedia(media)} />}
      {uri === null && loading && <ActivityIndicator color={colors.secondary} aria-label="Loading" />}
      {uri === null && !loading && (
        <EmptyState icon="image-outline" title="Preview unavailable" message={whyMissing(media, error)} />
      )}
      {reduced && <Badge label="Reduced copy: the original is not on this device" className="absolute top-2" />}
    </View>
  );
}
