import { DicomError } from '@clinic-photos/domain';
import type { DicomFrame, Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import type { PageProps } from '@/screens/viewer/PhotoPage';
import { useColors } from '@/theme';
import { DicomImage } from './DicomImage';
import { NotUploadedYet } from './load-frame';
import { useFrame } from './useFrame';

function describeStudy({ dicomTags }: Media, frame: DicomFrame | undefined): string {
  const { modality, studyDate } = dicomTags ?? {};
  return [
    modality || 'DICOM',
    typeof studyDate === 'string' ? `Study date ${formatDate(studyDate)}` : 'No study date',
    frame && frame.frames > 1 && `Frame 1 of ${frame.frames}`,
    frame?.reduced && 'Reduced copy',
  ]
    .filter(Boolean)
    .join(' · ');
}

function OpenPage({ media, zoom }: PageProps): ReactElement {
  const { frame, error, retry } = useFrame(media);
  const { uri } = useMediaImage(media);
  const colors = useColors();
  const study = describeStudy(media, frame);
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, !!frame || uri !== null);

  return (
    <View className="flex-1">
      <Text testID="dicom-tags" variant="subhead" className="px-4 pb-2 text-center">
        {study}
      </Text>
      {frame ? (
        <DicomImage frame={frame} zoom={zoom} label={`DICOM image, ${study}`} />
      ) : error ? (
        <EmptyState icon="scan-outline" title="Preview unavailable" message={errorMessage(error)}>
          {!(error instanceof DicomError || error instanceof NotUploadedYet) && (
            <Button label="Try again" variant="tinted" onPress={retry} />
          )}
        </EmptyState>
      ) : (
        <View className="flex-1 justify-center">
          {uri && <Picture uri={uri} fit="contain" />}
          <ActivityIndicator color={colors.secondary} aria-label="Loading" />
        </View>
      )}
    </View>
  );
}

/** A frame takes tens of megabytes, so a page beside the current one shows only its thumbnail. */
function NeighbourPage({ media }: PageProps): ReactElement | null {
  const { uri } = useMediaImage(media);
  return uri ? <Picture uri={uri} fit="contain" /> : null;
}

export function DicomPage(page: PageProps): ReactElement {
  return page.current ? <OpenPage key={page.media.id} {...page} /> : <NeighbourPage {...page} />;
}
