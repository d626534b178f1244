import type { Patient, PatientDetails } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { useEngine } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { patientChanges, toDetails, toValues } from './patient-values';
import { PatientForm } from './PatientForm';

export function EditPatientScreen({ navigation, route }: ScreenProps<'EditPatient'>): ReactElement {
  const { patientId } = route.params;
  return (
    <ChartGate patientId={patientId}>
      {(_chart, patient) => (
        <PatientEditor patient={patient} onSaved={() => navigation.popTo('PatientDetail', { patientId })} />
      )}
    </ChartGate>
  );
}

function PatientEditor({ patient, onSaved }: { patient: Patient; onSaved: () => void }): ReactElement {
  const { write } = useEngine();
  const [opened] = useState(() => toValues(patient));

  async function save(details: PatientDetails): Promise<void> {
    const changed = patientChanges(toDetails(opened), details);
    if (Object.keys(changed).length > 0) await write.editPatient(patient.id, changed);
    haptic('success');
    onSaved();
  }

  return <PatientForm initial={opened} onSave={save} />;
}
