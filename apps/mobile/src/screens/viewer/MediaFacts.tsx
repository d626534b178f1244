import type { Episode, Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/chart/Fact';
import { useUploadLook } from '@/components/media/upload-state';
import { Notice } from '@/components/Notice';
import { formatCaptureTime, formatUtcOffset } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import { formatBytes } from '@/format/numbers';
import { useStaffName } from '@/hooks/useDirectory';

const withZone = (instant: string): string => `${formatCaptureTime(instant)} ${formatUtcOffset(instant)}`;

export function MediaFacts({ media, episode }: { media: Media; episode: Episode | undefined }): ReactElement {
  const facts = {
    Episode: episode?.title,
    Phase: PHASE_NAMES[media.phase],
    'Body site': media.bodySite,
    'Captured by': useStaffName(media.capturedBy),
    Captured: withZone(media.capturedAt),
    'Received by the server': media.receivedAt && withZone(media.receivedAt),
    'Upload state': useUploadLook(media).label,
    'File name': media.fileName,
    Pixels: media.width && media.height ? `${media.width} × ${media.height}` : null,
    Size: formatBytes(media.bytes),
  };

  return (
    <View className="gap-3 px-4 pb-2">
      {media.clockSkewed && (
        <Notice tone="warning" message="The device’s clock was far off, so the capture time may be wrong." />
      )}
      <View className="flex-row flex-wrap gap-y-3">
        {Object.entries(facts).map(([label, value]) =>
          value ? <Fact key={label} label={label} value={value} className="w-1/2 pr-3" /> : null,
        )}
      </View>
      <Fact label="SHA-256" value={media.sha256} testID="media-sha256" />
    </View>
  );
}
