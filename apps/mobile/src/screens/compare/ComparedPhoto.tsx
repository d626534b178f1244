import { movePoint, placePhoto, scaleOf, turnOf } from '@clinic-photos/domain';
import type { AnnotationItem, Matrix, Media, PixelSize } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { describeMedia } from '@/format/media';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { cx } from '@/theme';
import { ROLE_NAMES } from './captions';
import type { Role } from './captions';
import { sizeOf } from './geometry';
import type { ComparedAnnotations } from './useComparedAnnotations';

export interface ShownPhoto {
  media: Media;
  role: Role;
  uri: string | null;
  /** Nothing sharper than a thumbnail could be had. */
  reduced: boolean;
  loading: boolean;
  /** The annotation to draw, or a word that there is one. */
  items: readonly AnnotationItem[] | 'hidden' | undefined;
}

/** Held above the panes, so that a change of mode neither reads a photo again nor logs another view. */
export function useShownPhoto(
  media: Media,
  role: Role,
  zoomed: boolean,
  { latest, shown }: ComparedAnnotations,
): ShownPhoto {
  const { uri, rendition, loading } = useMediaImage(media, zoomed ? 'content' : 'preview');
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, uri !== null);
  const items = latest[role] && (shown[role] ? latest[role].items : 'hidden');
  return { media, role, uri, loading, items, reduced: !loading && rendition === 'thumbnail' };
}

interface ComparedPhotoProps {
  photo: ShownPhoto;
  box: PixelSize;
  alignment?: Matrix | null;
}

/** Every mode draws its photos here. The overlay is not turned with the photo, so that its words stay upright. */
export function ComparedPhoto({ photo, box, alignment = null }: ComparedPhotoProps): ReactElement {
  const { media, role, uri, loading, items } = photo;
  const size = sizeOf(media);
  const placement = placePhoto(size, box, alignment);
  const [width, height] = [size.width * scaleOf(placement), size.height * scaleOf(placement)];
  const centre = movePoint(placement, { x: size.width / 2, y: size.height / 2 });
  const transform = [
    { translateX: centre.x - width / 2 },
    { translateY: centre.y - height / 2 },
    { rotate: `${turnOf(placement).toFixed(6)}rad` },
  ];
  return (
    <View className={cx('absolute inset-0 items-center justify-center overflow-hidden', !uri && 'bg-surface')}>
      <View testID={`${role}-photo`} className="absolute left-0 top-0" style={{ width, height, transform }}>
        {!!uri && (
          <Picture
            uri={uri}
            fit="contain"
            orientation={media}
            zoomable
            label={`${ROLE_NAMES[role]}: ${describeMedia(media)}`}
          />
        )}
      </View>
      {!!uri && typeof items === 'object' && (
        <AnnotationOverlay items={items} box={box} orientation={media} photo={{ size, placement }} />
      )}
      {!uri && !loading && (
        <Text variant="footnote" color="secondary" className="p-4 text-center">
          {`The ${role} photo is not on this device yet`}
        </Text>
      )}
    </View>
  );
}

/** Names a photo from a corner of its frame. */
export function RoleTag({ photo, corner = 'left' }: { photo: ShownPhoto; corner?: 'left' | 'right' }): ReactElement {
  return (
    <View
      pointerEvents="none"
      className={cx('absolute top-2 rounded-thumb bg-black/75 px-2 py-1', corner === 'left' ? 'left-2' : 'right-2')}
    >
      <Text variant="caption" weight="semibold" color="on-fill">
        {[ROLE_NAMES[photo.role], photo.reduced && 'reduced copy', photo.items === 'hidden' && 'annotations hidden']
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
}
