// CommonJS, because tailwind.config.js reads the tokens in Node.

const THEME_COLORS = {
  light: {
    background: '#FFFFFF',
    card: '#F2F2F7',
    popover: '#FFFFFF',
    border: '#E1E1E8',
    backdrop: '#11111466',
    foreground: '#111114',
    'muted-foreground': '#5F5F68',
    primary: '#145CD1',
    'primary-foreground': '#FFFFFF',
    destructive: '#B8261C',
    blue: '#145CD1',
    'blue-surface': '#E3EEFF',
    purple: '#6A38C2',
    'purple-surface': '#EFE8FC',
    teal: '#0F6B6B',
    'teal-surface': '#DDF3F1',
    green: '#1F6B42',
    'green-surface': '#E2F4E6',
    amber: '#805300',
    'amber-surface': '#FFF2D4',
    orange: '#AB3A22',
    'orange-surface': '#FFE8E1',
  },
  dark: {
    background: '#1C1C1E',
    card: '#2C2C2E',
    popover: '#3A3A3C',
    border: '#3A3A3C',
    backdrop: '#000000A6',
    foreground: '#FFFFFF',
    'muted-foreground': '#B0B0B8',
    primary: '#74B0FF',
    'primary-foreground': '#0B1526',
    destructive: '#FF8F87',
    blue: '#8DBEFF',
    'blue-surface': '#1E2F4A',
    purple: '#C4A8FA',
    'purple-surface': '#332850',
    teal: '#72D6D0',
    'teal-surface': '#173A3A',
    green: '#8AD8A3',
    'green-surface': '#1E3A29',
    amber: '#F7CB6B',
    'amber-surface': '#3D3117',
    orange: '#FFA590',
    'orange-surface': '#472821',
  },
};

// One family for each weight: Android falls back to the system font if `fontWeight` is set.
const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

const TEXT_VARIANTS = {
  numeral: { fontSize: 56, lineHeight: 66, weight: 'bold' },
  display: { fontSize: 30, lineHeight: 37, weight: 'bold' },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  reading: { fontSize: 17, lineHeight: 25.5, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  footnote: { fontSize: 12, lineHeight: 16, weight: 'medium' },
};

const TEXT_SCALE_FACTORS = { s: 0.9, m: 1, l: 1.15, xl: 1.3 };

const SCREEN_PADDING = 16;
const CARD_GAP = 10;
const CARD_RADIUS = 14;
const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

// Limits the system's font scale for text with a fixed amount of space: bars and calendar days.
const MAX_CONSTRAINED_FONT_SCALE = 1.2;

module.exports = {
  THEME_COLORS,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  TEXT_SCALE_FACTORS,
  SCREEN_PADDING,
  CARD_GAP,
  CARD_RADIUS,
  FLOATING_SHADOW,
  MAX_CONSTRAINED_FONT_SCALE,
};
