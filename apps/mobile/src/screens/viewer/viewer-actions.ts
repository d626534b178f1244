import { pairWith } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart, Engine } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { offered } from '@/components/chart/actions';
import type { Action } from '@/components/chart/actions';
import { confirm } from '@/components/confirm';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useCan, useEngine, useStatus } from '@/engine';
import { exportPhoto } from './export-photo';

async function offerExport(engine: Engine, media: Media): Promise<void> {
  const confirmed = await confirm({
    title: 'Export this photo?',
    message: 'The copy is not encrypted, and the audit log will record that you exported it.',
    confirmLabel: 'Export',
  });
  if (!confirmed) return;
  await exportPhoto(engine, media).catch((error: unknown) => {
    toast(`The photo was not exported. ${errorMessage(error)}`, 'error');
  });
}

/** The action bar, as the role and the kind of file allow. */
export function useViewerActions(chart: Chart, media: Media): Action[] {
  const { navigate } = useNavigation();
  const engine = useEngine();
  const canWrite = useCan('writeCharts');
  const canExport = useCan('exportPictures');
  const { id, patientId, episodeId } = media;
  const photo = media.kind === 'photo';
  const hasPartner = useMemo(() => photo && pairWith(media, chart.media) !== null, [photo, media, chart.media]);
  const failedHere = useStatus(({ outbox }) => outbox.some((item) => item.id === id && item.state === 'failed'));

  return offered([
    canWrite &&
      failedHere && {
        label: 'Retry',
        icon: 'refresh-outline',
        onPress: () => engine.retry(id).catch((error: unknown) => toast(errorMessage(error), 'error')),
      },
    hasPartner && {
      label: 'Compare',
      icon: 'git-compare-outline',
      onPress: () => navigate('Compare', { patientId, afterId: id }),
    },
    canWrite &&
      photo && {
        label: 'Take after',
        icon: 'camera-outline',
        onPress: () => navigate('Capture', { patientId, episodeId, afterOf: id }),
      },
    canWrite && {
      label: 'Refile',
      icon: 'folder-open-outline',
      onPress: () => navigate('Refile', { patientId, mediaIds: id }),
    },
    canExport && photo && { label: 'Export', icon: 'share-outline', onPress: () => offerExport(engine, media) },
  ]);
}
