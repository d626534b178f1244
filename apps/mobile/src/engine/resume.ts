import type { NavigationState } from '@react-navigation/native';
import { create } from 'zustand';

export interface Resume {
  /** Nobody else is shown any of it. */
  userId: string | null;
  /** Their stored draft, if any, has been read. The screens wait for that. */
  isRestored: boolean;
  place?: NavigationState;
  /** The changed fields of each open form, by its route's key. */
  drafts: Record<string, Record<string, unknown>>;
}

const NOTHING: Resume = { userId: null, isRestored: false, drafts: {} };

/** What a user comes back to in the tab that takes over, and, where there is a draft, at the next launch. */
export const useResume = create<Resume>(() => NOTHING);

export function resumeFor(userId: string | null): void {
  if (useResume.getState().userId !== userId) useResume.setState({ ...NOTHING, userId }, true);
}

export function keepPlace(place: NavigationState | undefined): void {
  const open = new Set(place?.routes.map(({ key }) => key));
  useResume.setState(({ drafts }) => ({
    place,
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => open.has(key))),
  }));
}

export function keepDraft(routeKey: string, changed: Record<string, unknown>): void {
  const { [routeKey]: _replaced, ...others } = useResume.getState().drafts;
  useResume.setState({ drafts: Object.keys(changed).length > 0 ? { ...others, [routeKey]: changed } : others });
}

export function hasDrafts(): boolean {
  return Object.keys(useResume.getState().drafts).length > 0;
}
