import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {
  colorVariables,
  COLUMN_WIDTHS,
  PALETTES,
  RADII,
  TYPE_SCALE,
  WEB_FONT_STACK,
  WIDE_FROM,
} from './src/theme/tokens';

function mapValues<From, To>(table: Record<string, From>, map: (value: From, name: string) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(table).map(([name, value]) => [name, map(value, name)]));
}

const px = (points: number): string => `${points}px`;

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type file is not a module
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapValues(PALETTES.light, (_hex, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(TYPE_SCALE, ([size, line]): [string, string] => [px(size), px(line)]),
    extend: {
      borderRadius: mapValues(RADII, px),
      maxWidth: mapValues(COLUMN_WIDTHS, px),
      screens: { wide: px(WIDE_FROM) },
      fontFamily: { system: WEB_FONT_STACK },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': colorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': colorVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
