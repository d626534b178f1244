import { createContext, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_FROM } from './tokens';
import type { Palette } from './tokens';

export * from './tokens';

export type Scheme = keyof typeof PALETTES;

/** Set where a part of the screen does not follow the system. */
export const SchemeContext = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(SchemeContext) ?? system;
}

/** Raw colours, for the few props that take no class. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Joins class names, leaving out those switched off. */
export function cx(...classes: (string | false | null | undefined)[]): string {
  return classes.filter(Boolean).join(' ');
}
