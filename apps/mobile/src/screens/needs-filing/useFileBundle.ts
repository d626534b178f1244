import type { Media, Phase } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatMediaCount } from '@/format/media';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

/** Where in the chart they go. What is left out stays as the camera had it. */
export interface Filing {
  episodeId?: string;
  phase?: Phase;
  /** Some of the bundle's photos, where the rest are of someone else. */
  only?: readonly Media[];
}

/** Files the bundle, then goes on to the next one, or to the chart when none is left. */
export function useFileBundle(bundleId: string): (patientId: string, filing?: Filing) => Promise<void> {
  const { write, records } = useEngine();
  const navigation = useNavigation<Navigation>();
  return async (patientId, { episodeId, phase, only } = {}) => {
    const name = records.findPatient(patientId)?.fullName ?? 'the patient';
    if (only) {
      await write.refile(only, { patientId, episodeId, phase, reason: 'Identified in Needs filing' });
      haptic('success');
      return toast(`${formatMediaCount(only)} filed to ${name}`);
    }
    const { episodes } = await records.readChart(bundleId);
    await write.fileBundle(bundleId, patientId);
    for (const { id } of episodes) {
      if (episodeId && id !== episodeId)
        await write.run('mergeEpisode', { intoEpisodeId: episodeId, phase }, { id, patientId });
    }
    haptic('success');
    toast(`Filed to ${name}`);
    const more = records.directory.getState().bundles.length > 0;
    const next = more ? { name: 'NeedsFiling' as const } : { name: 'PatientDetail' as const, params: { patientId } };
    navigation.reset({ index: 1, routes: [{ name: 'PatientList' }, next] });
  };
}
