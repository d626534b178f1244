import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '@/components/form';
import type { PatientValues } from './patient-values';

/** Free text. Typing drops any ICD-11 code, which belongs to WHO's exact title. */
export function DiagnosisField({ form }: { form: UseFormReturn<PatientValues> }): ReactElement {
  const code = useWatch({ control: form.control, name: 'diagnosisCode' });

  function dropCode(): void {
    form.setValue('diagnosisCode', null);
    form.setValue('diagnosisUri', null);
  }

  return (
    <FormTextField
      control={form.control}
      name="diagnosisTitle"
      label="Diagnosis"
      placeholder="Optional"
      hint={code ? `ICD-11 ${code}` : undefined}
      autoComplete="off"
      onChange={dropCode}
    />
  );
}
