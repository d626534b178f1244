/** A value for the app's start, carried after the `#` of the page's address, which no server is sent. */
type NoteName = 'setup' | 'use-here';

/** Reads the note and removes it from the address. */
export type TakeLaunchNote = (name: NoteName) => string | null;

/** Leaves an empty note for after a reload. */
export type LeaveLaunchNote = (name: NoteName) => void;
