import { calendarDateOf, describeVisit } from '@clinic-photos/domain';
import type { Episode, Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { Mark } from '@/components/media/marks';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { useUploadLook } from '@/components/media/upload-state';
import { Text } from '@/components/Text';
import { formatCaptureTime } from '@/format/dates';
import { formatSubject } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import type { Paging } from './paging';

/** A file with what the viewer tells of it. */
export interface Shown {
  media: Media;
  episode: Episode | undefined;
  marks: readonly Mark[];
}

interface MediaCaptionProps {
  shown: Shown;
  paging: Paging;
  className?: string;
}

export function MediaCaption({ shown: { media, episode, marks }, paging, className }: MediaCaptionProps): ReactElement {
  const { label, tone, icon } = useUploadLook(media);
  const subject = formatSubject(media, useClinicLists());
  const visit = episode && describeVisit(episode, calendarDateOf(media.capturedAt), media.phase);
  return (
    <View className={cx('gap-1', className)}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <PhaseBadge phase={media.phase} />
        <Text variant="headline" className="grow">
          {visit}
        </Text>
        {marks.map((mark) => (
          <Badge key={mark.label} label={mark.label} tone={mark.tone} icon={mark.icon} />
        ))}
        <Badge testID="upload-state" label={label} tone={tone} icon={icon} />
      </View>
      <Text variant="subhead" numberOfLines={1}>
        {[episode?.title, subject].filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row justify-between gap-2">
        <Text variant="footnote" color="secondary" className="shrink">
          {formatCaptureTime(media.capturedAt)}
        </Text>
        <Text variant="footnote" color="secondary" aria-live="polite">
          {`${paging.index + 1} of ${paging.pages.length}`}
        </Text>
      </View>
    </View>
  );
}
