const { CARD_RADIUS, THEME_COLORS } = require('./constants/theme');

// AppThemeProvider sets one CSS variable for each token.
const tokenColors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [token, `var(--${token})`]),
);

module.exports = {
  content: ['app/**/*.jsx', 'components/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent' },
    extend: { borderRadius: { card: `${CARD_RADIUS}px` } },
  },
};
