import type { ReactElement } from 'react';
import { frameClasses } from './frame';
import type { DateInputProps } from './types';

/** Without a latest date, Chrome lets the year run on to six digits. */
const LAST_FOUR_DIGIT_DATE = '9999-12-31';

export function DateInput({ value, onChange, max, accessibilityLabel, invalid, onBlur }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      value={value}
      max={max ?? LAST_FOUR_DIGIT_DATE}
      aria-label={accessibilityLabel}
      aria-invalid={invalid}
      onChange={(event) => onChange(event.target.value)}
      onBlur={() => onBlur?.()}
      className={`${frameClasses(invalid)} box-border w-full font-system text-body text-label [color-scheme:light_dark]`}
    />
  );
}
