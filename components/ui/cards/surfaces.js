// Tailwind generates only the class names that appear in full in the source.
export const HUE_SURFACE_CLASS_NAMES = {
  blue: 'bg-blue-surface',
  purple: 'bg-purple-surface',
  teal: 'bg-teal-surface',
  green: 'bg-green-surface',
  amber: 'bg-amber-surface',
  orange: 'bg-orange-surface',
};
