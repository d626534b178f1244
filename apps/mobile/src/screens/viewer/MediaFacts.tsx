import { DATE_SOURCE_NAMES, firstCapturedAt, hasNoTime, isAsTaken, type Media, viewName } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Fact } from '@/components/chart/Fact';
import { PatientChangeNote } from '@/components/chart/PatientChangeNote';
import { useUploadLook } from '@/components/media/upload-state';
import { Notice } from '@/components/Notice';
import { formatCaptureDate, formatCaptureTime, formatUtcOffset } from '@/format/dates';
import { formatSite, PHASE_NAMES } from '@/format/media';
import { formatBytes } from '@/format/numbers';
import { useClinicLists, useStaffName } from '@/hooks/useDirectory';
import { DeliveredTo } from '@/screens/bridge/DeliveredTo';
import type { Shown } from './MediaCaption';

const withZone = (instant: string): string => `${formatCaptureTime(instant)} ${formatUtcOffset(instant)}`;

/** An imported file may give only its day, and perhaps only through its name. */
function describeCapture(media: Media): string {
  const { capturedAt, fileName, dateSource } = media;
  const when = fileName && hasNoTime(capturedAt) ? formatCaptureDate(capturedAt) : withZone(capturedAt);
  return dateSource && !firstCapturedAt(media) ? `${when} (${DATE_SOURCE_NAMES[dateSource]})` : when;
}

export function MediaFacts({ shown: { media, episode, marks } }: { shown: Shown }): ReactElement {
  const lists = useClinicLists();
  const [showsIds, setShowsIds] = useState(false);
  const firstDate = firstCapturedAt(media);
  const facts = {
    Episode: episode?.title,
    Phase: PHASE_NAMES[media.phase],
    View: media.view && viewName(media.view, lists),
    'Body site': formatSite(media),
    [media.fileName ? 'Imported by' : 'Captured by']: useStaffName(media.capturedBy),
    'Upload state': useUploadLook(media).label,
    [media.kind === 'dicom' && !media.dateSource ? 'Study' : 'Captured']: describeCapture(media),
    'First dated': firstDate && withZone(firstDate),
    Shown: isAsTaken(media)
      ? null
      : [media.flipped && 'Flipped', media.rotation && `Turned ${media.rotation}°`].filter(Boolean).join(' · '),
    'Received by the server': media.receivedAt && withZone(media.receivedAt),
    'File name': media.fileName,
    Pixels: media.width && media.height ? `${media.width} × ${media.height}` : null,
    Size: formatBytes(media.bytes),
  };

  return (
    <View className="gap-3 px-4 pb-2">
      {marks.map(({ label, tone, meaning }) => (
        <Notice key={label} tone={tone === 'warning' ? tone : 'accent'} message={meaning} />
      ))}
      {media.patientChanges.map((change) => (
        <PatientChangeNote key={change.at} change={change} />
      ))}
      <View className="flex-row flex-wrap gap-y-3">
        {Object.entries(facts).map(([label, value]) =>
          value ? <Fact key={label} label={label} value={value} className="w-1/2 pr-3" /> : null,
        )}
      </View>
      {media.uploadState === 'stored' && <DeliveredTo mediaId={media.id} />}
      {showsIds ? (
        <>
          <Fact label="SHA-256" value={media.sha256} testID="media-sha256" />
          <Fact label="Device" value={media.deviceId} />
        </>
      ) : (
        <Button
          label="Technical details"
          variant="plain"
          size="small"
          className="self-start"
          onPress={() => setShowsIds(true)}
        />
      )}
    </View>
  );
}
