import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { cancelQuestion, choose, confirm } from '@/components/confirm';
import { useCan, useEngine } from '@/engine';
import type { HeardScan } from '@/keyboard/key-router';
import { chooseReading, mrnIn } from '@/keyboard/layouts';
import type { Reading, Readings } from '@/keyboard/layouts';
import { useOpenChart } from '@/navigation/open-chart';
import { scannerReading } from '@/keyboard/scanner-reading';
import { suggestedMrn } from '@/screens/patient-form/suggested-mrn';
import { createLabel, describeMiss, lookUpWristband } from './look-up';

const READINGS: readonly Reading[] = ['usKeys', 'characters'];

const UNCLEAR = {
  title: 'The scan was not clear',
  message: 'Other keys were pressed, or the scanner paused. Scan the wristband again.',
  confirmLabel: 'OK',
  cancelLabel: null,
};

/** What the wristband says, or null where the user would not tell. It asks once on each computer. */
async function payloadOf(readings: Readings): Promise<string | null> {
  const remembered = READINGS.find((reading) => reading === scannerReading.get()) ?? null;
  const { reading, refutes } = chooseReading(readings, remembered);
  if (refutes) scannerReading.set(null);
  if (reading) return readings[reading];

  // The choices name no patient, so that the user goes by the band and not by whom they expect.
  const answer = await choose({
    title: 'Which MRN is printed on the wristband?',
    message:
      'The scanner and this computer may have different keyboard layouts. Your answer is kept for this computer.',
    options: READINGS.map((each) => mrnIn(readings[each]) ?? ''),
  });
  const chosen = answer === null ? undefined : READINGS[answer];
  if (!chosen) return null;
  scannerReading.set(chosen);
  return readings[chosen];
}

/**
 * Gives a scan to the field that asked for an MRN, or else opens its patient. A miss stops the user with a dialog,
 * since the last patient's chart is still open.
 */
export function useUsbScan(): (scan: HeardScan) => Promise<void> {
  const engine = useEngine();
  const navigation = useNavigation();
  const openChart = useOpenChart();
  const canRead = useCan('readCharts');
  const canWrite = useCan('writeCharts');
  const scans = useRef(0);

  return async ({ readings, isClear, mrnField, ending }) => {
    if (!canRead && !mrnField) return;
    const scan = (scans.current += 1);
    if (!isClear) return void confirm(UNCLEAR);
    const payload = await payloadOf(readings);
    if (payload === null) return;
    const scannedMrn = mrnIn(payload);
    if (mrnField && (scannedMrn !== null || !canRead)) {
      mrnField.insert(scannedMrn ?? payload);
      if (ending === 'Enter' || mrnField.searches) mrnField.submit();
      return;
    }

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
