/** Dates are written `YYYY-MM-DD`; the value is empty while there is none. */
export interface DateInputProps {
  value: string;
  onChange(date: string): void;
  max?: string;
  accessibilityLabel: string;
  invalid?: boolean;
  onBlur?(): void;
}
