import { create } from 'zustand';

/** The MRN of a link from the hospital's record system, which waits in memory for a sign-in. */
export const useLinkedPatient = create<{ link: { mrn: string; at: number } | null }>(() => ({ link: null }));
