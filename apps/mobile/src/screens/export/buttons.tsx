import type { Episode, Media, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ActionButton } from '@/components/chart/ActionButton';
import { useCan, useSessionUser } from '@/engine';
import { useClinicLists, useStaffName } from '@/hooks/useDirectory';
import { useExportDialog } from './ExportDialog';
import { courseSheetJob, filesJob } from './jobs';

interface CourseSheetButtonProps {
  chart: Chart;
  patient: Patient;
  episode: Episode;
}

export function CourseSheetButton({ chart, patient, episode }: CourseSheetButtonProps): ReactElement | null {
  const [dialog, open] = useExportDialog(chart);
  const facts = {
    clinicName: useSessionUser().clinicName,
    doctorName: useStaffName(episode.createdBy),
    shotLists: useClinicLists(),
  };
  const hasPhotos = chart.media.some(({ kind, episodeId }) => kind === 'photo' && episodeId === episode.id);
  if (!useCan('exportPictures') || !hasPhotos) return null;
  const onPress = (): void => open(courseSheetJob({ chart, patient, episode, ...facts }));
  return (
    <>
      <Button
        label="Course sheet"
        icon="print-outline"
        variant="tinted"
        size="small"
        className="mt-2 self-start"
        onPress={onPress}
      />
      {dialog}
    </>
  );
}

/** For the bar of selected files. Tiles show no marks, so none are exported. */
export function ExportSelectionButton({
  chart,
  media,
}: {
  chart: Chart;
  media: readonly Media[];
}): ReactElement | null {
  const [dialog, open] = useExportDialog(chart);
  if (!useCan('exportPictures') || media.length === 0) return null;
  const onPress = (): void =>
    open(
      filesJob(
        chart,
        media.map((each) => ({ media: each })),
      ),
    );
  return (
    <>
      <ActionButton
        action={{ label: 'Export', icon: 'share-outline', onPress }}
        className="min-w-12 rounded-full px-1"
      />
      {dialog}
    </>
  );
}
