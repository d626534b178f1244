import type { Patient } from '@clinic-photos/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { AdminExportsNote } from '@/screens/evidence/AdminExportsNote';

/** Stands in for the chart of a deleted patient, whom a doctor can bring back. */
export function DeletedPatient({ patient, children }: { patient: Patient; children?: ReactNode }): ReactElement {
  const { write } = useEngine();
  const canRestore = useCan('writeCharts');
  const { mutate: restore, isPending } = useMutation({
    mutationFn: () => write.restorePatient(patient.id),
    onSuccess: () => toast('Patient brought back'),
    onError: (error) => toast(errorMessage(error), 'error'),
  });
  return (
    <EmptyState icon="person-remove-outline" title="This patient was deleted">
      <PatientIdentity patient={patient} centered />
      <Text variant="subhead" color="secondary" className="pb-2 text-center">
        Reason: {patient.deleteReason}
      </Text>
      <AdminExportsNote patientId={patient.id} />
      {canRestore && <Button label="Bring back" icon="arrow-undo-outline" loading={isPending} onPress={restore} />}
      {children}
    </EmptyState>
  );
}
