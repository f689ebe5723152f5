// Colours that depend on neither a character option nor the colour scheme.
export const ACCENT_COLORS = {
  amber: '#F2B035',
  charcoal: '#2B2540',
  coral: '#F07A62',
  cream: '#FFF8EC',
  gold: '#FFD66B',
  mint: '#5FD6C6',
  teal: '#1F9C9C',
  white: '#FFFFFF',
};
