import { pairWith, sizesOf } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { offered } from '@/components/chart/actions';
import type { Action } from '@/components/chart/actions';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useCan, useEngine, useStatus } from '@/engine';

/** The action bar, as the role and the kind of file allow. */
export function useViewerActions(chart: Chart, media: Media, onExport: () => void): Action[] {
  const { navigate } = useNavigation();
  const engine = useEngine();
  const canWrite = useCan('writeCharts');
  const canExport = useCan('exportPictures');
  const { id, patientId, episodeId } = media;
  const photo = media.kind === 'photo';
  const hasPartner = useMemo(() => photo && pairWith(media, chart) !== null, [photo, media, chart]);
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
      icon: 'compare',
      onPress: () => navigate('Compare', { patientId, afterId: id }),
    },
    canWrite &&
      photo && {
        label: 'Take after',
        icon: 'camera-outline',
        onPress: () => navigate('Capture', { patientId, episodeId, afterOf: id }),
      },
    canWrite &&
      photo && {
        label: 'Annotate',
        icon: 'pencil-outline',
        onPress: () => navigate('PhotoEditor', { patientId, mediaId: id }),
      },
    photo &&
      (canWrite || sizesOf(chart).has(id)) && {
        label: 'Measure',
        icon: 'resize-outline',
        onPress: () => navigate('Measure', { patientId, mediaId: id }),
      },
    canWrite && {
      label: 'Refile',
      icon: 'folder-open-outline',
      onPress: () => navigate('Refile', { patientId, mediaIds: id }),
    },
    canExport && { label: 'Export', icon: 'share-outline', onPress: onExport },
    canWrite && {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => navigate('DeleteMedia', { patientId, mediaIds: id }),
    },
  ]);
}
