import { LOCK_AFTER_MS, mrnSchema } from '@clinic-photos/domain';
import { useEffect, useEffectEvent } from 'react';
import { cancelQuestion, confirm } from '@/components/confirm';
import { useCan, useEngine } from '@/engine';
import { useLinkedPatient } from '@/engine/linked-patient';
import { useOpenChart } from '@/navigation/open-chart';
import { describeMiss } from './look-up';

const NOT_FOR_ADMINS = { title: 'This link opens a chart', message: 'A doctor or a therapist must sign in to see it.' };
const NO_MRN = { title: 'This link holds no MRN', message: 'An MRN is 1–32 letters, digits and hyphens.' };

/** Opens the patient that a link named. A miss stops the user with a dialog, since another chart may be open. */
export function PatientLink(): null {
  const { records, status } = useEngine();
  const canRead = useCan('readCharts');
  const openChart = useOpenChart();
  const link = useLinkedPatient((state) => state.link);

  const follow = useEffectEvent(async (text: string) => {
    const mrn = mrnSchema.safeParse(text).data;
    const patient = canRead && mrn ? await records.lookUpMrn(mrn) : null;
    if (status.getState().session.phase !== 'active') return;
    cancelQuestion();
    if (patient) return openChart(patient.id);
    const miss = mrn ? describeMiss({ kind: 'unknown', mrn }, status.getState()) : NO_MRN;
    await confirm({ ...(canRead ? miss : NOT_FOR_ADMINS), confirmLabel: 'OK', cancelLabel: null });
  });

  useEffect(() => {
    if (!link) return;
    useLinkedPatient.setState({ link: null });
    // Whoever signs in much later did not follow the link.
    if (Date.now() - link.at < LOCK_AFTER_MS) void follow(link.mrn);
  }, [link]);

  return null;
}
