import { deletionSchema } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { PatientSummary } from '@/components/chart/PatientPicker';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { REASON_HINT } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useOpenChart } from '@/navigation/open-chart';

interface DeletionFormProps {
  patient: Patient;
  /** Such as "3 photos". */
  subject: string;
  consequence: string;
  sampleReason: string;
  onDelete: (reason: string) => Promise<void>;
  /** Shown under the patient. */
  children?: ReactNode;
}

export function DeletionForm(props: DeletionFormProps): ReactElement {
  const { patient, subject, consequence, sampleReason, onDelete, children } = props;
  const openChart = useOpenChart();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { reason: '' } });
  const submit = useSubmit(form, async ({ reason }) => {
    await onDelete(reason);
    toast(`Deleted ${subject}`);
    openChart(patient.id);
  });
  return (
    <View testID="deletion" className="flex-1">
      <FormScreen form={form} onSubmit={submit} submitLabel={`Delete ${subject}`} destructive>
        <Card>
          <View className="flex-row">
            <PatientSummary patient={patient} />
          </View>
          {children}
        </Card>
        <Text variant="subhead" color="secondary" className="py-4">
          {consequence}
        </Text>
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint={REASON_HINT}
          placeholder={`Such as ${sampleReason}`}
        />
      </FormScreen>
    </View>
  );
}
