import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';

interface SwitchProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** It changes only the display. */
export function AnnotationSwitch({ on, onChange }: SwitchProps): ReactElement {
  return (
    <IconButton
      icon={on ? 'eye-outline' : 'eye-off-outline'}
      label="Annotations"
      variant="grey"
      selected={on}
      onPress={() => onChange(!on)}
    />
  );
}

const CHOICES = [
  { value: 'off', label: 'Annotations off' },
  { value: 'on', label: 'Annotations on' },
] as const;

/** For an export. */
export function AnnotationChoice({ on, onChange }: SwitchProps): ReactElement {
  return (
    <SegmentedControl
      label="Annotations in the export"
      options={CHOICES}
      value={on ? 'on' : 'off'}
      onChange={(choice) => onChange(choice === 'on')}
    />
  );
}
