// Illustration colours are the same in the light and dark themes.

export const WHITE = '#FFFFFF';
export const NEAR_BLACK = '#23203A';

export const BLUE = { pale: '#BBD8FF', light: '#7FB2F8', base: '#3D86F0', dark: '#17499E' };
export const TEAL = { pale: '#BFE3E3', light: '#6CC7C3', base: '#1F9C9C', dark: '#136B6B' };
export const GREEN = { pale: '#C7E9D0', light: '#7CCB8F', base: '#3FA66B', dark: '#23744A' };
export const AMBER = { pale: '#FFE7B0', light: '#FFCE5C', base: '#F2B035', dark: '#CF8A17' };
export const ORANGE = { pale: '#FFD3C7', light: '#F8A592', base: '#F07A62', dark: '#D65D46' };
export const PURPLE = {
  pale: '#E6DAFB',
  light: '#B79AF0',
  base: '#8B5CE0',
  dark: '#7443CC',
  darkest: '#54299F',
};

export const HUE_SHADES = {
  blue: BLUE,
  purple: PURPLE,
  teal: TEAL,
  green: GREEN,
  amber: AMBER,
  orange: ORANGE,
};

export const MOOD_COLORS = {
  1: '#9DA8F2',
  2: '#8CC2F5',
  3: '#8FD6C4',
  4: '#B9DC7E',
  5: AMBER.light,
};

export const BLOOD_COLORS = {
  pink: '#F2A0AE',
  'bright-red': '#DC3340',
  'dark-red': '#921C2B',
  brown: '#7A4630',
  'nearly-black': '#33191A',
};
