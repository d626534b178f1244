import { sexSchema } from '@clinic-photos/domain';
import type { PatientDetails } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormDateField, FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { today } from '@/format/dates';
import { SEX_NAMES } from '@/format/patient';
import { useOpenChart } from '@/navigation/open-chart';
import { DeletedPatientLink } from '@/screens/delete/DeletedPatientLink';
import { DiagnosisField } from './DiagnosisField';
import { MRN_INPUT } from './mrn-input';
import { patientFormSchema, toDetails } from './patient-values';
import type { PatientValues } from './patient-values';

const SEX_OPTIONS = sexSchema.options.map((value) => ({ value, label: SEX_NAMES[value] }));

interface PatientFormProps {
  initial: PatientValues;
  onSave: (details: PatientDetails) => Promise<void>;
}

export function PatientForm({ initial, onSave }: PatientFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(patientFormSchema), defaultValues: initial });
  const submit = useSubmit(form, (values) => onSave(toDetails(values)));
  const { control } = form;
  const mrn = useWatch({ control, name: 'mrn' });
  const openChart = useOpenChart();

  return (
    <View testID="patient-form" className="flex-1">
      <FormScreen form={form} onSubmit={submit} submitLabel="Save">
        <FormTextField control={control} name="mrn" {...MRN_INPUT} />
        <DeletedPatientLink mrn={mrn} onOpen={openChart} className="mb-4" />
        <FormTextField
          control={control}
          name="fullName"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
        <FormDateField control={control} name="dob" label="Date of birth" max={today()} />
        <FormSegmentedField control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
        <DiagnosisField form={form} />
      </FormScreen>
    </View>
  );
}
