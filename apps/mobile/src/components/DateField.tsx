import type { ReactElement } from 'react';
import { DateInput } from '@/platform/date-input';
import { Field } from './Field';
import type { FieldProps } from './Field';

/** Dates are written `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  onBlur?: () => void;
  max?: string;
}

export function DateField({ label, error, hint, ...input }: DateFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <DateInput accessibilityLabel={label} invalid={!!error} {...input} />
    </Field>
  );
}
