import { sideOfView, viewName } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES } from '@/components/tones';
import type { Tone } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import { formatCaptureTime } from '@/format/dates';
import { formatSite, formatSubject, mediaTitle } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import { marksOf } from './marks';
import { Thumbnail } from './Thumbnail';
import { useUploadLook } from './upload-state';

interface MediaTileProps {
  media: Media;
  onPress: (media: Media) => void;
  onLongPress?: (media: Media) => void;
  retaken?: boolean;
  annotated?: boolean;
  /** Makes it a checkbox. */
  selected?: boolean;
  /** Replaces the words on what it shows; empty for none. */
  caption?: string;
  aspectRatio?: number;
  large?: boolean;
}

const ANNOTATED = { label: 'Annotated', tone: 'accent' } as const;

function Flag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const [ground, color] = TONES[tone];
  return (
    <View className={cx('max-w-full rounded-full px-1.5 py-0.5', ground)}>
      <Text variant="caption2" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

function Tick({ selected }: { selected: boolean }): ReactElement {
  return (
    <View className={cx('absolute inset-0 items-end rounded-thumb p-1', selected && 'border-[3px] border-accent p-px')}>
      <View
        className={cx(
          'h-6 w-6 items-center justify-center rounded-full border-2 border-white',
          selected ? 'bg-accent-fill' : 'bg-black/30',
        )}
      >
        {selected && <Icon name="checkmark" size={16} color="on-fill" />}
      </View>
    </View>
  );
}

/** A thumbnail as wide as its parent. Only a file that is not stored shows its upload state. */
export const MediaTile = memo(function MediaTile({
  media,
  onPress,
  onLongPress,
  retaken = false,
  annotated = false,
  selected,
  caption,
  aspectRatio = 1,
  large,
}: MediaTileProps): ReactElement {
  const lists = useClinicLists();
  const upload = useUploadLook(media);
  const stored = media.uploadState === 'stored';
  const marks = [...marksOf(media, retaken), ...(annotated ? [ANNOTATED] : [])];
  const flags = stored ? marks : [upload, ...marks];
  const subject = media.view ? viewName(media.view, lists) : formatSubject(media, lists);
  // The side of a profile is in its name already.
  const site = media.view && formatSite({ ...media, side: sideOfView(media.view) ? null : media.side });
  const lines = (caption === undefined ? [site, subject] : [caption]).filter((line) => !!line);
  // The words on the tile come together and in their order, so that voice control finds it by them.
  const name = [
    mediaTitle(media),
    formatCaptureTime(media.capturedAt),
    site,
    subject,
    ...flags.map(({ label }) => label),
    stored && upload.label,
  ];
  return (
    <Touchable
      testID="media-tile"
      accessibilityLabel={name.filter(Boolean).join(', ')}
      {...(selected !== undefined && {
        role: 'checkbox',
        'aria-checked': selected,
        // In a browser, Pressable takes the space bar only on a button.
        onKeyDown(event: { key: string; preventDefault: () => void }) {
          if (event.key !== ' ') return;
          event.preventDefault();
          onPress(media);
        },
      })}
      onPress={() => onPress(media)}
      onLongPress={onLongPress && (() => onLongPress(media))}
      className="w-full rounded-thumb p-0.5"
    >
      {/* A browser drops a click whose target is replaced during it, as an arriving picture's placeholder is. */}
      <View className="w-full overflow-hidden rounded-thumb" style={{ aspectRatio, pointerEvents: 'none' }}>
        <Thumbnail media={media} large={large} />
        {retaken && <View className="absolute inset-0 bg-surface/50" />}
        {lines.length > 0 && (
          <View className="absolute inset-x-1 bottom-1 flex-row">
            <View className="shrink rounded-md bg-black/60 px-1.5 py-0.5">
              {lines.map((line, at) => (
                <Text key={at} variant="caption2" color="on-fill" weight="medium" numberOfLines={1}>
                  {line}
                </Text>
              ))}
            </View>
          </View>
        )}
        {flags.length > 0 && (
          <View className="absolute inset-x-1 top-1 items-start gap-0.5">
            {flags.map(({ label, tone }) => (
              <Flag key={label} label={label} tone={tone} />
            ))}
          </View>
        )}
        {selected !== undefined && <Tick selected={selected} />}
      </View>
    </Touchable>
  );
});
