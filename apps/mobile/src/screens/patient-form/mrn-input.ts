/** An MRN is typed as printed: no correction, and no suggestions that a browser would keep. */
export const MRN_INPUT = {
  label: 'MRN',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;
