import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';

/** Applies the text size setting. React Native then multiplies it by the system's font scale. */
export function useTextStyle({ variant = 'body', weight, color = 'foreground' } = {}) {
  const { colors, textScaleFactor } = useAppTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize: fontSize * textScaleFactor,
    lineHeight: lineHeight * textScaleFactor,
  };
}
