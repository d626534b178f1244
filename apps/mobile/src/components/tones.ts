/** Each tone's ground, and the text colour that is readable on it. */
export const TONES = {
  neutral: ['bg-fill', 'secondary'],
  accent: ['bg-accent-tint', 'accent'],
  capture: ['bg-capture-tint', 'capture'],
  success: ['bg-success-tint', 'success'],
  warning: ['bg-warning-tint', 'warning'],
  danger: ['bg-danger-tint', 'danger'],
  purple: ['bg-purple-tint', 'purple'],
} as const;

export type Tone = keyof typeof TONES;
