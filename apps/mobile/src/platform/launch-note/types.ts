/** A value for the app, carried after the `#` of its address, which no server is sent. */
type NoteName = 'setup' | 'use-here' | 'mrn';

/** Reads the note and removes it from the address. */
export type TakeLaunchNote = (name: NoteName) => string | null;

/** Takes the note that the app was opened with, and each that a link brings while it runs. */
export type OnLaunchNote = (name: NoteName, listener: (value: string) => void) => void;

/** Leaves a note for after a reload. */
export type LeaveLaunchNote = (name: NoteName, value?: string) => void;
