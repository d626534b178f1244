import { getItem, setItem } from 'expo-secure-store';

/** One word that a device keeps for all its users. It must say nothing of a patient. */
export interface Setting {
  get(): string | null;
  set(value: string | null): void;
}

export const deviceSetting = (name: string): Setting => ({
  get: () => getItem(name) || null,
  set: (value) => setItem(name, value ?? ''),
});
