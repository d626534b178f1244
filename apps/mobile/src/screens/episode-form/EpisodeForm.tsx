import { episodeDetailsSchema } from '@clinic-photos/domain';
import type { EpisodeDetails, Patient } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { FormDateField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';

interface EpisodeFormProps {
  patient: Patient;
  initial: EpisodeDetails;
  /** `opened` is what the form started from, whatever has synced since. */
  onSave: (details: EpisodeDetails, opened: EpisodeDetails) => Promise<unknown>;
}

export function EpisodeForm({ patient, initial, onSave }: EpisodeFormProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [opened] = useState({ title: initial.title, procedureDate: initial.procedureDate });
  const form = useForm({ resolver: zodResolver(episodeDetailsSchema), defaultValues: opened });
  const submit = useSubmit(form, async (details) => {
    await onSave(details, opened);
    haptic('success');
    navigation.popTo('PatientDetail', { patientId: patient.id });
  });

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
        <FormDateField control={form.control} name="procedureDate" label="Procedure date" />
      </FormScreen>
    </View>
  );
}
