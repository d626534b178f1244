import type { Episode, Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { useUploadLook } from '@/components/media/upload-state';
import { Text } from '@/components/Text';
import { formatCaptureTime } from '@/format/dates';
import { useStaffName } from '@/hooks/useDirectory';

export function MediaCaption({ media, episode }: { media: Media; episode: Episode | undefined }): ReactElement {
  const upload = useUploadLook(media);
  const author = useStaffName(media.capturedBy);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <PhaseBadge phase={media.phase} />
        <Text variant="headline" numberOfLines={1} className="flex-1">
          {[episode?.title, media.bodySite].filter(Boolean).join(' · ')}
        </Text>
        <Badge testID="upload-state" {...upload} />
      </View>
      <Text variant="footnote" color="secondary" numberOfLines={1}>
        {`${formatCaptureTime(media.capturedAt)} · ${author}`}
      </Text>
    </View>
  );
}
