import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { useEngine } from '@/engine';
import { formatCount } from '@/format/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { DeletionForm } from './DeletionForm';

export function DeletePatientScreen({ route }: ScreenProps<'DeletePatient'>): ReactElement {
  const { write } = useEngine();
  return (
    <ChartGate patientId={route.params.patientId}>
      {(chart, patient) => (
        // Should a colleague merge it first, the form starts afresh for the patient that it became.
        <DeletionForm
          key={patient.id}
          patient={patient}
          subject="patient"
          consequence={`The patient and their ${formatCount(chart.media.length, 'file')} are hidden on every device. Nothing is erased: a doctor can search for MRN ${patient.mrn} and bring them back.`}
          sampleReason="added by mistake"
          onDelete={(reason) => write.deletePatient(patient.id, reason)}
        />
      )}
    </ChartGate>
  );
}
