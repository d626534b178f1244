import type { LeaveLaunchNote, OnLaunchNote, TakeLaunchNote } from './types';

function setFragment(fragment: string): void {
  history.replaceState(history.state, '', location.pathname + location.search + fragment);
}

export const takeLaunchNote: TakeLaunchNote = (name) => {
  const value = new URLSearchParams(location.hash.slice(1)).get(name);
  if (value !== null) setFragment('');
  return value;
};

export const onLaunchNote: OnLaunchNote = (name, listener) => {
  function read(): void {
    const value = takeLaunchNote(name);
    if (value !== null) listener(value);
  }
  read();
  addEventListener('hashchange', read);
};

export const leaveLaunchNote: LeaveLaunchNote = (name, value = '') =>
  setFragment(`#${new URLSearchParams({ [name]: value }).toString()}`);
