import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label, a control, and a line kept free for the error so that the form does not jump. */
export function Field({
  label,
  error,
  hint,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="subhead" weight="medium" className="mb-1.5 px-1">
        {label}
      </Text>
      {children}
      <View id={noteId} aria-live="polite" className="min-h-[34px] px-1 pb-3 pt-1">
        <Text variant="footnote" color={error ? 'danger' : 'secondary'}>
          {error ?? hint}
        </Text>
      </View>
    </View>
  );
}
