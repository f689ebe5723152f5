import { useAppTheme } from '@/context/ThemeContext';

/** Returns the style that makes a Reanimated view transition `propertyNames`, unless motion is reduced. */
export function useTransitionStyle(propertyNames, durationMs = 150) {
  const { isMotionReduced } = useAppTheme();
  return {
    transitionProperty: propertyNames,
    transitionDuration: isMotionReduced ? 0 : durationMs,
  };
}
