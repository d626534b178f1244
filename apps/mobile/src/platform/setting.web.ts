import type { Setting } from './setting';

export const deviceSetting = (name: string): Setting => ({
  get: () => localStorage.getItem(name),
  set: (value) => (value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value)),
});
