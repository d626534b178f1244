import { useNavigation } from '@react-navigation/native';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

/** Files the bundle, then goes on to the next one, or to the chart when none is left. */
export function useFileBundle(bundleId: string): (patientId: string) => Promise<void> {
  const { write, records } = useEngine();
  const navigation = useNavigation<Navigation>();
  return async (patientId) => {
    await write.fileBundle(bundleId, patientId);
    haptic('success');
    toast(`Filed to ${records.findPatient(patientId)?.fullName ?? 'the patient'}`);
    const more = records.directory.getState().bundles.length > 0;
    const next = more ? { name: 'NeedsFiling' as const } : { name: 'PatientDetail' as const, params: { patientId } };
    navigation.reset({ index: 1, routes: [{ name: 'PatientList' }, next] });
  };
}
