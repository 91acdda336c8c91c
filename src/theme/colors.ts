const lightColors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  inset: '#F3F4F6',
  pressed: '#E5E7EB',
  divider: '#F3F4F6',
  outline: '#E5E7EB',
  control: '#858C99',
  primary: '#111827',
  secondary: '#374151',
  muted: '#5B6472',
  brand: '#007A45',
  'brand-pressed': '#006238',
  'brand-soft': '#E3F6EC',
  'on-brand': '#FFFFFF',
  link: '#2563EB',
  'link-soft': '#EFF6FF',
  'on-link': '#FFFFFF',
  warning: '#B45309',
  'warning-soft': '#FEF3C7',
  danger: '#DC2626',
  'danger-soft': '#FFF7F7',
  'on-danger': '#FFFFFF',
  warm: '#F5EBD9',
  'warm-surface': '#FFFFFF',
  inverse: '#111827',
  'on-inverse': '#F9FAFB',
  'inverse-link': '#93C5FD',
  backdrop: '#000000',
  scrim: '#000000A6',
  'on-scrim': '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  page: '#030712',
  surface: '#111827',
  inset: '#1F2937',
  pressed: '#374151',
  divider: '#1F2937',
  outline: '#2B3545',
  control: '#6B7280',
  primary: '#F3F4F6',
  secondary: '#D1D5DB',
  muted: '#9CA3AF',
  brand: '#34D399',
  'brand-pressed': '#6EE7B7',
  'brand-soft': '#0A342D',
  'on-brand': '#04271A',
  link: '#60A5FA',
  'link-soft': '#15244A',
  'on-link': '#0B1B3A',
  warning: '#FCD34D',
  'warning-soft': '#43270F',
  danger: '#F87171',
  'danger-soft': '#3A151B',
  'on-danger': '#2A0808',
  warm: '#1F1814',
  'warm-surface': '#30261F',
  inverse: '#F3F4F6',
  'on-inverse': '#111827',
  'inverse-link': '#1D4ED8',
  backdrop: '#000000',
  scrim: '#000000A6',
  'on-scrim': '#FFFFFF',
};

export type ColorScheme = 'light' | 'dark';

/** The semantic colours. Each is also a Tailwind colour: `bg-surface`, `border-outline`. */
export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For the `boxShadow` style. Only floating elements cast a shadow. */
export const FLOATING_SHADOW = '0 2px 10px rgba(3, 7, 18, 0.2)';
