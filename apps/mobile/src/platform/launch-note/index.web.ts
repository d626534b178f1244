import type { LeaveLaunchNote, TakeLaunchNote } from './types';

function setFragment(fragment: string): void {
  history.replaceState(history.state, '', location.pathname + location.search + fragment);
}

export const takeLaunchNote: TakeLaunchNote = (name) => {
  const value = new URLSearchParams(location.hash.slice(1)).get(name);
  if (value !== null) setFragment('');
  return value;
};

export const leaveLaunchNote: LeaveLaunchNote = (name) => setFragment(`#${name}`);
