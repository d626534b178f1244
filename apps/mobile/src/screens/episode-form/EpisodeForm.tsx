import { episodeDetailsSchema, kindOf } from '@clinic-photos/domain';
import type { Episode, EpisodeDetails, EpisodeKind, Patient } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ChartGate } from '@/components/chart/ChartGate';
import { EpisodeGate } from '@/components/chart/EpisodeGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useEngine } from '@/engine';
import { today } from '@/format/dates';
import { changedFields } from '@/hooks/changed-fields';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

const KINDS = [
  { value: 'procedure', label: 'Procedure' },
  { value: 'planned', label: 'Planned' },
  { value: 'monitoring', label: 'Monitoring' },
] as const;

const KIND_HINTS: Record<EpisodeKind, string> = {
  procedure: 'Visits are counted from the day of the procedure.',
  planned: 'An operation with no date yet. Its photos are Pre.',
  monitoring: 'No procedure: a baseline, then follow-ups, as for moles or a wound.',
};

function EpisodeForm({ patient, episode }: { patient: Patient; episode?: Episode }): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  // An edit says what its author saw, whatever has synced since.
  const [opened] = useState(episode);
  const initial: EpisodeDetails = opened
    ? { title: opened.title, procedureDate: opened.procedureDate, kind: kindOf(opened) }
    : { title: '', procedureDate: today(), kind: 'procedure' };
  const form = useForm({ resolver: zodResolver(episodeDetailsSchema), defaultValues: initial });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: date, fieldState } = useController({ control: form.control, name: 'procedureDate' });
  const isPlanned = kind.value === 'planned';

  const submit = useSubmit(form, async (details) => {
    const changed = changedFields(initial, details);
    if (!opened) await write.createEpisode(patient.id, details);
    else if (Object.keys(changed).length > 0)
      await write.editEpisode(opened, { ...changed, ...(changed.procedureDate && { kind: details.kind }) });
    haptic('success');
    navigation.popTo('PatientDetail', { patientId: patient.id });
  });

  function chooseKind(chosen: EpisodeKind): void {
    const start = initial.procedureDate < today() ? initial.procedureDate : today();
    // The day that a plan began must not pass for the day of its procedure.
    if (chosen === 'procedure' && initial.kind !== 'procedure') date.onChange('');
    else if (chosen === 'procedure') date.onChange(initial.procedureDate);
    else date.onChange(start);
    kind.onChange(chosen);
  }

  return (
    <View testID="episode-form" className="flex-1">
      <FormScreen form={form} onSubmit={submit} submitLabel="Save">
        <PatientIdentity patient={patient} className="pb-4" />
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Such as Rhinoplasty"
          autoComplete="off"
        />
        <Field label="Kind" hint={KIND_HINTS[kind.value ?? 'procedure']}>
          <SegmentedControl label="Kind" options={KINDS} value={kind.value} onChange={chooseKind} />
        </Field>
        <DateField
          label={kind.value === 'monitoring' ? 'Start date' : 'Procedure date'}
          hint={isPlanned ? 'Leave it empty until it is known.' : undefined}
          value={isPlanned ? '' : date.value}
          error={date.value === '' && fieldState.error ? 'Enter the date' : fieldState.error?.message}
          onChange={(chosen) => {
            if (isPlanned && chosen === '') return;
            if (isPlanned) kind.onChange('procedure');
            date.onChange(chosen);
          }}
        />
      </FormScreen>
    </View>
  );
}

export function NewEpisodeScreen({ route }: ScreenProps<'NewEpisode'>): ReactElement {
  return (
    <ChartGate patientId={route.params.patientId}>{(_chart, patient) => <EpisodeForm patient={patient} />}</ChartGate>
  );
}

export function EditEpisodeScreen({ route }: ScreenProps<'EditEpisode'>): ReactElement {
  return (
    <EpisodeGate {...route.params}>
      {(_chart, patient, episode) => <EpisodeForm patient={patient} episode={episode} />}
    </EpisodeGate>
  );
}
