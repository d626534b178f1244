import type { TextFieldProps } from './TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** The keyboard and autofill settings for each kind of field. */
export const INPUT_KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password', hint: 'Use 10 characters or more.' },
  code: { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' },
} as const satisfies Record<string, Partial<TextFieldProps>>;
