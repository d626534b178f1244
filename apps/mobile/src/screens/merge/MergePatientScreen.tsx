import { detailsOf, differingDetails, phraseDetails, reasonSchema } from '@clinic-photos/domain';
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
import { REASON_HINT } from '@/components/ReasonDialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatDate } from '@/format/dates';
import { formatMediaCount } from '@/format/media';
import { formatCount } from '@/format/numbers';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

const mergeSchema = z.object({
  intoId: z.string().min(1, 'Choose the patient to keep'),
  reason: reasonSchema,
  choices: z.record(z.string(), z.enum(['kept', 'duplicate'])),
});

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

function inWords(values: Partial<Patient>): string {
  return values.dob ? formatDate(values.dob) : phraseDetails(values);
}

function MergeForm({ chart, duplicate }: { chart: Chart; duplicate: Patient }): ReactElement {
  const { write, records } = useEngine();
  const navigation = useNavigation<Navigation>();
  const lookalikes = useLookalikes(duplicate);
  const form = useForm({ resolver: zodResolver(mergeSchema), defaultValues: { intoId: '', reason: '', choices: {} } });
  const { field, fieldState } = useController({ control: form.control, name: 'intoId' });
  const kept = records.findPatient(field.value);
  const differences = kept ? differingDetails(kept, duplicate) : [];
  const { field: chosen } = useController({ control: form.control, name: 'choices' });
  const contents = `${formatCount(chart.episodes.length, 'episode')} and ${formatMediaCount(chart.media)}`;

  const submit = useSubmit(form, async ({ reason, choices }) => {
    if (!kept) return;
    const confirmed = await confirm({
      title: `Merge into ${kept.fullName}?`,
      message: `${contents} will move from MRN ${duplicate.mrn} to MRN ${kept.mrn}.`,
      confirmLabel: 'Merge',
      destructive: true,
    });
    if (!confirmed) return;
    const take = differences.map(({ label }) => label).filter((label) => choices[label] === 'duplicate');
    await write.mergePatient(duplicate.id, kept.id, reason, {
      kept: detailsOf(kept),
      duplicate: detailsOf(duplicate),
      take,
    });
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
        hint="Their MRN stays, and the duplicate’s leads to them. Their empty details are filled from the duplicate."
        patientId={field.value}
        onChange={(id) => {
          field.onChange(id);
          chosen.onChange({});
        }}
        suggestions={lookalikes}
        excludedId={duplicate.id}
        error={fieldState.error?.message}
      />
      {kept && kept.dob !== duplicate.dob && (
        <Notice tone="warning" message="The dates of birth differ. Check that this is one person." className="mb-4" />
      )}
      {differences.map(({ label, kept: own, values }) => (
        <Field key={label} label={`${label} to keep`}>
          <SegmentedControl
            label={`${label} to keep`}
            options={[
              { value: 'kept', label: inWords(own) },
              { value: 'duplicate', label: inWords(values) },
            ]}
            value={chosen.value[label] ?? 'kept'}
            onChange={(choice) => chosen.onChange({ ...chosen.value, [label]: choice })}
          />
        </Field>
      ))}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={REASON_HINT}
        placeholder="Such as MRN mistyped"
      />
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
