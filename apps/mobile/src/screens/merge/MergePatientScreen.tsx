import { reasonSchema } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientPicker, PatientSummary } from '@/components/chart/PatientPicker';
import { confirm } from '@/components/confirm';
import { Field } from '@/components/Field';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatMediaCount } from '@/format/media';
import { formatCount } from '@/format/numbers';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

const mergeSchema = z.object({ intoId: z.string().min(1, 'Choose the patient to keep'), reason: reasonSchema });

/** Those with the same name, then those with the same date of birth. */
function useLookalikes({ fullName, dob }: Patient): readonly Patient[] {
  const [namesakes, everyone] = [usePatientSearch(fullName), usePatientSearch('')];
  return useMemo(
    () =>
      [...new Set([...namesakes, ...everyone.filter(({ patient }) => patient.dob === dob)])].map(
        ({ patient }) => patient,
      ),
    [namesakes, everyone, dob],
  );
}

function MergeForm({ chart, duplicate }: { chart: Chart; duplicate: Patient }): ReactElement {
  const { write, records } = useEngine();
  const navigation = useNavigation<Navigation>();
  const lookalikes = useLookalikes(duplicate);
  const form = useForm({ resolver: zodResolver(mergeSchema), defaultValues: { intoId: '', reason: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'intoId' });
  const kept = records.findPatient(field.value);
  const contents = `${formatCount(chart.episodes.length, 'episode')} and ${formatMediaCount(chart.media)}`;

  const submit = useSubmit(form, async ({ reason }) => {
    if (!kept) return;
    const confirmed = await confirm({
      title: `Merge into ${kept.fullName}?`,
      message: `${contents} will move from MRN ${duplicate.mrn} to MRN ${kept.mrn}. A merge cannot be undone.`,
      confirmLabel: 'Merge',
      destructive: true,
    });
    if (!confirmed) return;
    await write.mergePatient(duplicate.id, kept.id, reason);
    haptic('success');
    toast(`Merged into ${kept.fullName}`);
    navigation.popTo('PatientDetail', { patientId: kept.id });
  });

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Merge">
      <Field label="Duplicate" hint={`This chart leaves the patient list. What it holds moves: ${contents}.`}>
        <Card className="flex-row">
          <PatientSummary patient={duplicate} />
        </Card>
      </Field>
      <PatientPicker
        label="Patient to keep"
        hint="Their name, MRN and other details stay as they are."
        patientId={field.value}
        onChange={field.onChange}
        suggestions={lookalikes}
        excludedId={duplicate.id}
        error={fieldState.error?.message}
      />
      {kept && kept.dob !== duplicate.dob && (
        <Notice tone="warning" message="The dates of birth differ. Check that this is one person." className="mb-4" />
      )}
      <FormTextField control={form.control} name="reason" label="Reason" placeholder="Such as MRN mistyped" />
    </FormScreen>
  );
}

export function MergePatientScreen({ route }: ScreenProps<'MergePatient'>): ReactElement {
  return (
    <View testID="merge-patient" className="flex-1">
      <ChartGate patientId={route.params.patientId}>
        {/* Should a colleague merge it first, the form starts afresh for the patient that it became. */}
        {(chart, patient) => <MergeForm key={patient.id} chart={chart} duplicate={patient} />}
      </ChartGate>
    </View>
  );
}
