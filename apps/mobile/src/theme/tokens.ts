const light = {
  page: '#F2F2F7',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E5E5EA',
  divider: '#D8D8DD',
  outline: '#85858B',
  label: '#000000',
  secondary: '#5C5C63',
  accent: '#0060CF',
  'accent-fill': '#0066DB',
  'accent-tint': '#E0EDFF',
  capture: '#00706A',
  'capture-fill': '#007A74',
  'capture-tint': '#D7F4F2',
  danger: '#BE1A12',
  'danger-fill': '#CF2018',
  'danger-tint': '#FFE7E5',
  warning: '#8A4B00',
  'warning-tint': '#FFEFD2',
  success: '#176B2F',
  'success-tint': '#DEF5E3',
  purple: '#7B2FA8',
  'purple-tint': '#F3E6FB',
  'on-fill': '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#000000',
  surface: '#1C1C1E',
  raised: '#2C2C2E',
  fill: '#3A3A3C',
  divider: '#444447',
  outline: '#7C7C82',
  label: '#FFFFFF',
  secondary: '#AEAEB4',
  accent: '#62ADFF',
  'accent-fill': '#0A6CE0',
  'accent-tint': '#0F2947',
  capture: '#4FDDD5',
  'capture-fill': '#007A74',
  'capture-tint': '#0B3331',
  danger: '#FF8078',
  'danger-fill': '#CF2018',
  'danger-tint': '#411512',
  warning: '#FFBC57',
  'warning-tint': '#3A2706',
  success: '#5FDB80',
  'success-tint': '#11311A',
  purple: '#D9A0FA',
  'purple-tint': '#331A42',
  'on-fill': '#FFFFFF',
};

export const PALETTES = { light, dark } as const satisfies Record<string, Palette>;

/** The CSS variables behind the colour classes. */
export function colorVariables(palette: Palette): Record<string, string> {
  const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--color-${name}`, channels(hex)]));
}

/** Size and line height, in points. */
export const TYPE_SCALE = {
  largeTitle: [34, 41],
  title1: [28, 34],
  title2: [22, 28],
  title3: [20, 25],
  body: [17, 22],
  callout: [16, 21],
  subhead: [15, 20],
  footnote: [13, 18],
  caption: [12, 16],
  caption2: [11, 13],
} as const;

export const RADII = { thumb: 8, card: 12, button: 14, dialog: 20, panel: 30 } as const;

/** The widest that a column of each kind grows on a desk. */
export const COLUMN_WIDTHS = { form: 480, readable: 760, wide: 1200 } as const;

/** From this window width, the patient list stands beside the screens and sheets become dialogs. */
export const WIDE_FROM = 768;
export const DESK_FROM = 1180;
export const SIDE_LIST_WIDTHS = { tablet: 320, desk: 384 } as const;

export const AVATAR_GRADIENT = ['#74798A', '#565A68'] as const;

export const WEB_FONT_STACK =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, "Noto Sans", Helvetica, Arial, sans-serif';
