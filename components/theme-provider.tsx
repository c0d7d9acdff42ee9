import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { configureFonts, PaperProvider, type ProviderProps } from 'react-native-paper';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useSettings } from '@/hooks/use-settings';
import { createTheme, type Theme, ThemeContext } from '@/hooks/use-theme';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/**
 * `colors` replaces Paper's palette, so it lists each color that the Paper components in use read.
 * Importing Paper's own themes as a base would add all of its components to the bundle.
 */
function createPaperTheme({ scheme, colors }: Theme): ProviderProps['theme'] {
  return {
    version: 3,
    dark: scheme === 'dark',
    fonts: PAPER_FONTS,
    colors: {
      primary: colors.accent,
      onPrimary: colors.canvas,
      background: colors.canvas,
      surface: colors.card,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      surfaceDisabled: colors.divider,
      outline: colors.outline,
      error: colors.danger,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.primary,
    },
  };
}

/** Applies the appearance and season settings to the app's components, Paper, the navigator and the system UI. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, season } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, season), [scheme, season]);
  const { canvas } = theme.colors;
  const navigationTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Native pickers, alerts and the share sheet follow this override. react-native-web does not define the method.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(canvas);
  }, [canvas]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)}>
        <NavigationThemeProvider
          value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: canvas } }}
        >
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
