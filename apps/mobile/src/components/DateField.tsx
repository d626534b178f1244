import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatDate } from '@/format/dates';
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
  // A browser orders day and month by its own language, which may not be the clinic's.
  const spelt = Platform.OS === 'web' && input.value !== '' && formatDate(input.value);
  return (
    <Field label={label} error={error} hint={[spelt, hint].filter(Boolean).join(' · ')}>
      <DateInput accessibilityLabel={label} invalid={!!error} {...input} />
    </Field>
  );
}
