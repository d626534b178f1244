import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { keepDraft, useResume } from '@/engine/resume';
import { isUnlocked } from '@/engine/runtime';

/** Brings back what was typed before a change of tab. Untouched fields show the record as it is now. */
export function useKeptDraft<Values extends FieldValues, Output>(form: UseFormReturn<Values, unknown, Output>): void {
  const { key } = useRoute();
  useEffect(() => {
    for (const [name, value] of Object.entries(useResume.getState().drafts[key] ?? {})) {
      form.setValue(name as FieldPath<Values>, value as FieldPathValue<Values, FieldPath<Values>>, {
        shouldDirty: true,
      });
    }
    const stop = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const initial: FieldValues = form.formState.defaultValues ?? {};
        const changed = Object.entries<unknown>(values).filter(
          ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]),
        );
        keepDraft(key, Object.fromEntries(changed));
      },
    });
    return () => {
      stop();
      // Saved or discarded.
      if (isUnlocked()) keepDraft(key, {});
    };
  }, [form, key]);
}
