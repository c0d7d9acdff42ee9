import { createContext, use } from 'react';

import { type ColorScheme, getPalette, type Palette } from '@/constants/colors';
import type { Season } from '@/lib/model';

export type Theme = { scheme: ColorScheme; season: Season; colors: Palette };

export function createTheme(scheme: ColorScheme, season: Season): Theme {
  return { scheme, season, colors: getPalette(scheme, season) };
}

export const ThemeContext = createContext<Theme>(createTheme('light', 'harvest'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
