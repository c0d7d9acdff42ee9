import { getPalette, type ColorScheme, type Palette } from '@/constants/colors';

export type WidgetColors = Pick<
  Palette,
  'canvas' | 'text' | 'textSecondary' | 'accent' | 'tile' | 'progress' | 'heat' | 'onPrimary'
>;

function getWidgetColors(scheme: ColorScheme): WidgetColors {
  const { canvas, text, textSecondary, accent, tile, progress, heat, onPrimary } = getPalette(scheme, 'harvest');
  return { canvas, text, textSecondary, accent, tile, progress, heat, onPrimary };
}

/** A layout cannot read outer constants, so it receives these as props. Like the app icon, they ignore the season. */
export const WIDGET_COLORS: Record<ColorScheme, WidgetColors> = {
  light: getWidgetColors('light'),
  dark: getWidgetColors('dark'),
};
