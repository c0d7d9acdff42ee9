import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '@/constants/fonts';

const FONT_FILES = {
  [FONT_FAMILIES.medium]: require('../assets/fonts/Figtree_500Medium.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Figtree_700Bold.ttf'),
  [FONT_FAMILIES.black]: require('../assets/fonts/Figtree_900Black.ttf'),
};

/** Loads the fonts, then hides the splash screen and returns true. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  const isSettled = isLoaded || error !== null;

  useEffect(() => {
    if (isSettled) hide();
  }, [isSettled]);

  return isSettled;
}
