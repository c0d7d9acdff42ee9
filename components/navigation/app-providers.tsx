import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppFonts } from '@/hooks/use-app-fonts';

import { ToastTimer } from '../screen/toast-timer';
import { ThemeProvider } from '../theme-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  if (!useAppFonts()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <TrueSheetProvider>{children}</TrueSheetProvider>
          <ToastTimer />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
