import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { TEXT_SCALE_FACTORS, THEME_COLORS } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { useSystemReduceMotion } from '@/hooks/useSystemReduceMotion';
import { useSettingsStore } from '@/stores/settingsStore';

function createTheme(colorScheme, textScale, isMotionReduced) {
  const colors = THEME_COLORS[colorScheme];
  return {
    colorScheme,
    colors,
    variables: vars(colors),
    textScaleFactor: TEXT_SCALE_FACTORS[textScale],
    isMotionReduced,
  };
}

function createNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.destructive,
    },
  };
}

export function AppThemeProvider({ children }) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const textScale = useSettingsStore((settings) => settings.textScale);
  const isMotionReducedInApp = useSettingsStore((settings) => settings.reduceMotion);
  const isMotionReduced = useSystemReduceMotion() || isMotionReducedInApp;
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;

  const theme = useMemo(
    () => createTheme(colorScheme, textScale, isMotionReduced),
    [colorScheme, textScale, isMotionReduced],
  );
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1" style={theme.variables}>
          {children}
        </View>
      </ThemeProvider>
    </ThemeContext>
  );
}
