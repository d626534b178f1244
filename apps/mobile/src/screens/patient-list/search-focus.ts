import { useEffect } from 'react';
import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { create } from 'zustand';

const useAsked = create<boolean>(() => false);

/** Puts the caret in the patient search, once the list is in sight. */
export function askForSearch(): void {
  useAsked.setState(true);
}

export function useSearchFocus(field: RefObject<TextInput | null>, inSight: boolean): void {
  const asked = useAsked();
  useEffect(() => {
    if (!asked || !inSight) return;
    useAsked.setState(false);
    field.current?.focus();
  }, [asked, inSight, field]);
}
