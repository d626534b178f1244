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
  // A colleague's change that arrives while the form is open has not been seen.
  const [shown] = useState(patient);
  const opened = toValues(shown);

  async function save(details: PatientDetails): Promise<void> {
    await write.editPatient(shown.id, patientChanges(toDetails(opened), details), shown);
    haptic('success');
    onSaved();
  }

  return <PatientForm initial={opened} onSave={save} />;
}
