import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { offered } from '@/components/chart/actions';
import type { Action } from '@/components/chart/actions';
import { useCan } from '@/engine';
import type { Selection } from './useSelection';

/** What stands beside Capture. */
export function useChartActions({ id: patientId, media }: Chart): Action[] {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  const comparable = media.filter(({ kind }) => kind === 'photo').length >= 2;
  return offered([
    canWrite && {
      label: 'New episode',
      icon: 'add-circle-outline',
      onPress: () => navigate('NewEpisode', { patientId }),
    },
    canWrite && { label: 'Import', icon: 'download-outline', onPress: () => navigate('Import', { patientId }) },
    (canWrite || comparable) && {
      label: 'Compare',
      icon: 'compare',
      onPress: () => navigate('Compare', { patientId }),
    },
  ]);
}

/** The menu in the header. */
export function useChartMenu({ id: patientId, media }: Chart, selection: Selection): Action[] {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  return offered([
    media.length > 0 && {
      label: 'Show patient',
      icon: 'tv-outline',
      onPress: () => navigate('ShowPatient', { patientId }),
    },
    canWrite &&
      media.length > 0 && { label: 'Select photos', icon: 'checkmark-circle-outline', onPress: selection.start },
    canWrite && {
      label: 'Mole map',
      icon: 'locate-outline',
      onPress: () => navigate('Capture', { patientId, overview: 'new' }),
    },
    canWrite && {
      label: 'Merge duplicate',
      icon: 'git-merge-outline',
      onPress: () => navigate('MergePatient', { patientId }),
    },
    canWrite && {
      label: 'Export record',
      icon: 'archive-outline',
      onPress: () => navigate('ExportRecord', { patientId }),
    },
    canWrite && {
      label: 'Delete patient',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => navigate('DeletePatient', { patientId }),
    },
  ]);
}

/** What can be done with the selected files. */
export function useSelectionActions({ id: patientId }: Chart, { media }: Selection): Action[] {
  const { navigate } = useNavigation();
  const mediaIds = media.map(({ id }) => id).join(',');
  const [before, after] = media;
  const pair = media.length === 2 && before?.kind === 'photo' && after?.kind === 'photo';
  return offered([
    pair && {
      label: 'Compare',
      icon: 'compare',
      onPress: () => navigate('Compare', { patientId, beforeId: before.id, afterId: after.id }),
    },
    media.length === 1 &&
      before?.kind === 'photo' && {
        label: 'Lesions',
        icon: 'locate-outline',
        onPress: () => navigate('Capture', { patientId, overview: before.id }),
      },
    media.length > 0 && {
      label: 'Refile',
      icon: 'folder-open-outline',
      onPress: () => navigate('Refile', { patientId, mediaIds }),
    },
    media.length > 0 && {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => navigate('DeleteMedia', { patientId, mediaIds }),
    },
  ]);
}
