import type { ColorName } from '@/constants/colors';

/** The color pairs of badges, icon tiles and banners. */
export const TONE_COLORS = {
  neutral: { fill: 'tile', content: 'text' },
  primary: { fill: 'primary', content: 'onPrimary' },
  heat: { fill: 'heat', content: 'onPrimary' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  warning: { fill: 'warningSurface', content: 'warning' },
  info: { fill: 'infoSurface', content: 'info' },
  success: { fill: 'successSurface', content: 'success' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
