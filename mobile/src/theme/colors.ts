export type Tint = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'grey';

export type Tints = Record<Tint, { fill: string; text: string }>;

export const lightColors = {
  brand: '#2D5AF0',
  brandDark: '#1E40AF',
  /** Text and icons on `brand`, `emergency`, `support`, `success` and `offlineBanner`. */
  onBrand: '#FFFFFF',
  /** The brand colour for text and icons on `background` and `card`. */
  accent: '#1E40AF',
  focus: '#2D5AF0',
  background: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  /** The edge of a control, which needs a contrast of 3; `border` is decorative. */
  outline: '#858E9C',
  tabTrack: '#ECEEF3',
  selectedTab: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5B6472',
  emergency: '#C41E3A',
  support: '#5B21B6',
  success: '#047857',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  offlineBanner: '#111827',
  skeleton: '#E4E8F0',
  scrim: 'rgba(11, 18, 32, 0.55)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  accent: '#A9BEFF',
  focus: '#7C9BFF',
  background: '#0B1220',
  card: '#151E30',
  border: '#26324A',
  outline: '#66738C',
  tabTrack: '#151E30',
  selectedTab: '#26324A',
  text: '#F3F5F9',
  textSecondary: '#A3AEC2',
  success: '#06845F',
  inverse: '#E6EAF2',
  onInverse: '#0B1220',
  offlineBanner: '#33415E',
  skeleton: '#26324A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const lightTints: Tints = {
  blue: { fill: '#EAEFFE', text: '#1E40AF' },
  green: { fill: '#DFF6EC', text: '#065F46' },
  amber: { fill: '#FEF3C7', text: '#92400E' },
  red: { fill: '#FCE8EB', text: '#A3162F' },
  violet: { fill: '#F0EAFE', text: '#5B21B6' },
  grey: { fill: '#F3F4F6', text: '#374151' },
};

export const darkTints: Tints = {
  blue: { fill: '#1C2B57', text: '#B4C6FF' },
  green: { fill: '#10352D', text: '#86E3BD' },
  amber: { fill: '#3A2C10', text: '#FCD581' },
  red: { fill: '#421A26', text: '#FFAEBB' },
  violet: { fill: '#2D2155', text: '#D0BCFF' },
  grey: { fill: '#222D43', text: '#D1D7E3' },
};
