import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { cx } from '@/theme';

// Tailwind finds only class names that are written out whole.
const COLORS = {
  label: 'text-label',
  secondary: 'text-secondary',
  accent: 'text-accent',
  capture: 'text-capture',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  purple: 'text-purple',
  page: 'text-page',
  'on-fill': 'text-on-fill',
} as const;
const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const;
const VARIANTS = {
  largeTitle: ['text-largeTitle tracking-tight', 'bold'],
  title1: ['text-title1 tracking-tight', 'bold'],
  title2: ['text-title2', 'semibold'],
  title3: ['text-title3', 'semibold'],
  headline: ['text-body', 'semibold'],
  body: ['text-body', 'regular'],
  callout: ['text-callout', 'regular'],
  subhead: ['text-subhead', 'regular'],
  footnote: ['text-footnote', 'regular'],
  caption: ['text-caption', 'regular'],
  caption2: ['text-caption2', 'regular'],
} as const;

export type TextColor = keyof typeof COLORS;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: keyof typeof WEIGHTS;
  /** A heading's level; `true` is 2, as the screen's title is 1. */
  heading?: boolean | 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'label',
  weight,
  heading,
  className,
  ...text
}: TextProps): ReactElement {
  const [size, usualWeight] = VARIANTS[variant];
  // Left to itself, a name in a right-to-left script moves to the far side, away from its MRN.
  const aligned = /text-(center|right)/.test(className ?? '') ? undefined : 'text-left';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      className={cx('web:font-system', size, WEIGHTS[weight ?? usualWeight], COLORS[color], aligned, className)}
      {...text}
    />
  );
}
