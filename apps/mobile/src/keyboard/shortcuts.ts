import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

export interface Shortcut {
  /** For the list that `?` shows, such as "Next photo". Keys with one label share a line. */
  label: string;
  run: () => unknown;
}

/** By key: a lower-case character, or a name such as `ArrowLeft` or `Escape`. `false` leaves a key out. */
export type Shortcuts = Record<string, Shortcut | false | undefined>;

type Reach = 'screen' | 'app';

const registered: Record<Reach, Set<{ current: Shortcuts }>> = { screen: new Set(), app: new Set() };

export function activeShortcuts(reach: Reach): Map<string, Shortcut> {
  const entries = [...registered[reach]].flatMap(({ current }) => Object.entries(current));
  return new Map(entries.filter((entry): entry is [string, Shortcut] => !!entry[1]));
}

function useRegistration(reach: Reach, shortcuts: Shortcuts): void {
  const latest = useRef(shortcuts);
  useEffect(() => {
    latest.current = shortcuts;
  });
  useEffect(() => {
    registered[reach].add(latest);
    return () => void registered[reach].delete(latest);
  }, [reach]);
}

/** A screen's own keys. They work while it is in front and no field or dialog has the focus. */
export function useShortcuts(shortcuts: Shortcuts): void {
  useRegistration('screen', useIsFocused() ? shortcuts : {});
}

/** Keys for every screen, which give way to a screen's own. */
export function useAppShortcuts(shortcuts: Shortcuts): void {
  useRegistration('app', shortcuts);
}
