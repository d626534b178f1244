import { movePoint, placementIn, scaleOf, turnOf } from '@clinic-photos/domain';
import type { AnnotationItem, Media, Pane, PixelSize } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCaptureDate } from '@/format/dates';
import { describeMedia } from '@/format/media';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { cx } from '@/theme';
import { ROLE_NAMES, stageOf } from './captions';
import type { Role } from './captions';
import type { ComparedAnnotations } from './useComparedAnnotations';

export interface ShownPhoto {
  media: Media;
  role: Role;
  stage: string;
  uri: string | null;
  /** Nothing sharper than a thumbnail could be had. */
  reduced: boolean;
  loading: boolean;
  /** The annotation to draw, or a word that there is one. */
  items: readonly AnnotationItem[] | 'hidden' | undefined;
}

/** Held above the panes, so that a change of mode neither reads a photo again nor logs another view. */
export function useShownPhoto(
  chart: Chart,
  media: Media,
  role: Role,
  zoomed: boolean,
  { all, visible }: ComparedAnnotations,
): ShownPhoto {
  const { uri, rendition, loading } = useMediaImage(media, zoomed ? 'content' : 'preview');
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, uri !== null);
  const items = all[role] && (visible[role]?.items ?? 'hidden');
  return {
    media,
    role,
    stage: stageOf(media, chart),
    uri,
    loading,
    items,
    reduced: !loading && rendition === 'thumbnail',
  };
}

interface ComparedPhotoProps {
  photo: ShownPhoto;
  box: PixelSize;
  pane: Pane;
}

/** Every mode draws its photos here. The overlay is not turned with the photo, so that its words stay upright. */
export function ComparedPhoto({ photo, box, pane }: ComparedPhotoProps): ReactElement {
  const { media, role, uri, loading, items } = photo;
  const { size } = pane;
  const placement = placementIn(pane, box);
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

/** Names a photo, with its date and phase. */
export function PhotoTag({ photo, onChoose }: { photo: ShownPhoto; onChoose?: (role: Role) => void }): ReactElement {
  const { media, role, stage, reduced, items } = photo;
  const details = [
    onChoose && stage,
    reduced && 'reduced copy',
    onChoose && items === 'hidden' && 'annotations hidden',
  ];
  const tag = (
    <View className="shrink flex-row items-center gap-1 rounded-thumb bg-black/75 px-2 py-0.5">
      <View className="shrink">
        <Text variant="caption" weight="semibold" color="on-fill">
          <Text variant="caption" weight="bold" color={role === 'after' ? 'accent' : 'on-fill'}>
            {ROLE_NAMES[role]}
          </Text>
          {`  ${formatCaptureDate(media.capturedAt)}`}
        </Text>
        {details.some(Boolean) && (
          <Text variant="caption2" color="on-fill">
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      {onChoose && <Icon name="chevron-down" size={12} color="on-fill" />}
    </View>
  );
  const frame = 'min-h-11 max-w-full shrink flex-row items-center px-1';
  return onChoose ? (
    <Touchable
      testID={`${role}-caption`}
      accessibilityHint={`Chooses another ${role} photo`}
      onPress={() => onChoose(role)}
      className={frame}
    >
      {tag}
    </Touchable>
  ) : (
    <View pointerEvents="none" className={frame}>
      {tag}
    </View>
  );
}
