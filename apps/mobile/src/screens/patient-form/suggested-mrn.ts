import { createStore } from 'zustand/vanilla';

/** Carries a scanned MRN to the New patient form. A route param would put it in the page's address. */
export const suggestedMrn = createStore<string>(() => '');
