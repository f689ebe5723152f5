import { useThemeColors } from '@/hooks/useThemeColors';

/** Draws a decorative lucide icon. `color` is a token name. */
export function Icon({
  icon: LucideIcon,
  color = 'foreground',
  size = 20,
  isFilled = false,
  strokeWidth = 2,
}) {
  const colors = useThemeColors();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
