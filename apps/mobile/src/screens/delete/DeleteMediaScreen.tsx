import type { Media, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChartGate } from '@/components/chart/ChartGate';
import { EmptyState } from '@/components/EmptyState';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { describeMedia, formatMediaCount } from '@/format/media';
import type { ScreenProps } from '@/navigation/routes';
import { DeletionForm } from './DeletionForm';

const MOST_SHOWN = 8;

function Thumbnails({ media }: { media: readonly Media[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 pb-4 pt-1">
      {media.slice(0, MOST_SHOWN).map((file) => (
        <View
          key={file.id}
          role="img"
          aria-label={describeMedia(file)}
          className="h-16 w-16 overflow-hidden rounded-lg"
        >
          <Thumbnail media={file} />
        </View>
      ))}
      {media.length > MOST_SHOWN && (
        <Text variant="subhead" color="secondary">{`and ${media.length - MOST_SHOWN} more`}</Text>
      )}
    </View>
  );
}

function MediaDeletion({ chart, patient, ids }: { chart: Chart; patient: Patient; ids: Set<string> }): ReactElement {
  const { write } = useEngine();
  // The files leave the chart one by one, and the form has to outlast the last of them.
  const [deleting, setDeleting] = useState<readonly Media[] | null>(null);
  const media = deleting ?? chart.media.filter(({ id }) => ids.has(id));

  async function deleteAll(reason: string): Promise<void> {
    setDeleting(media);
    try {
      for (const file of media) await write.deleteMedia(file, reason);
    } catch (error) {
      setDeleting(null);
      throw error;
    }
  }

  if (media.length === 0) {
    return <EmptyState icon="images-outline" title="Nothing to delete" message="These files are not in this chart." />;
  }
  return (
    <DeletionForm
      patient={patient}
      subject={formatMediaCount(media)}
      consequence="A deleted file leaves the chart on every device. The server keeps it, and a doctor can bring it back from Deleted files, at the end of the chart."
      sampleReason="out of focus"
      onDelete={deleteAll}
    >
      <Thumbnails media={media} />
    </DeletionForm>
  );
}

export function DeleteMediaScreen({ route: { params } }: ScreenProps<'DeleteMedia'>): ReactElement {
  // A typed address may lack the list.
  const ids = new Set((params as Partial<typeof params>).mediaIds?.split(','));
  return (
    <ChartGate patientId={params.patientId}>
      {(chart, patient) => <MediaDeletion chart={chart} patient={patient} ids={ids} />}
    </ChartGate>
  );
}
