import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { cancelQuestion, confirm } from '@/components/confirm';
import { useCan, useEngine } from '@/engine';
import { useOpenChart } from '@/navigation/open-chart';
import { suggestedMrn } from '@/screens/patient-form/suggested-mrn';
import { createLabel, describeMiss, lookUpWristband } from './look-up';

/** Opens the scanned patient. A miss stops the user with a dialog, since the last patient's chart is still open. */
export function useUsbScan(): (payload: string) => Promise<void> {
  const engine = useEngine();
  const navigation = useNavigation();
  const openChart = useOpenChart();
  const canRead = useCan('readCharts');
  const canWrite = useCan('writeCharts');
  const scans = useRef(0);

  return async (payload) => {
    if (!canRead) return;
    const scan = (scans.current += 1);
    const result = await lookUpWristband(engine, payload);
    const status = engine.status.getState();
    if (scan !== scans.current || status.session.phase !== 'active') return;
    cancelQuestion();
    if (result.kind === 'found') return openChart(result.patient.id);

    const mrn = canWrite && result.kind === 'unknown' ? result.mrn : null;
    const answers = mrn === null ? { confirmLabel: 'OK', cancelLabel: null } : { confirmLabel: createLabel(mrn) };
    if (!(await confirm({ ...describeMiss(result, status), ...answers })) || mrn === null) return;
    suggestedMrn.setState(mrn);
    navigation.navigate('NewPatient');
  };
}
