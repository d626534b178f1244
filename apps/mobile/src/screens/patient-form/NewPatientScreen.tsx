import type { PatientDetails } from '@clinic-photos/domain';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useEngine } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { toValues } from './patient-values';
import { PatientForm } from './PatientForm';
import { suggestedMrn } from './suggested-mrn';

export function NewPatientScreen({ navigation }: ScreenProps<'NewPatient'>): ReactElement {
  const { write } = useEngine();
  const [initial] = useState(() => toValues({ mrn: suggestedMrn.getState() }));
  useEffect(() => suggestedMrn.setState(''), []);

  async function save(details: PatientDetails): Promise<void> {
    const patientId = await write.createPatient(details);
    haptic('success');
    navigation.replace('PatientDetail', { patientId });
  }

  return <PatientForm initial={initial} onSave={save} />;
}
