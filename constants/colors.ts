import type { Season } from '@/lib/model';

export type ColorScheme = 'light' | 'dark';

const LIGHT_BASE = {
  canvas: '#FEF7EA',
  /** Tints the blur behind the header. */
  canvasTranslucent: '#FEF7EAD9',
  card: '#FEF2DD',
  text: '#493D34',
  textSecondary: '#76533D',
  outline: '#493D34',
  /** Grid lines, hairlines and the tracks of progress indicators. */
  divider: '#EEDBB9',
  dashedLine: '#CDBBA0',
  onPrimary: '#33291F',
  /** The tab bar and toasts. */
  inverse: '#493D34',
  onInverse: '#FEF7EA',
  danger: '#A5222B',
  dangerSurface: '#F8DDDD',
  success: '#24642C',
  successSurface: '#E0EDD3',
  warning: '#7A4E00',
  warningSurface: '#FBE7AE',
  info: '#245A80',
  infoSurface: '#DFEAEE',
  /** Oven heat, which stays orange in every season. Text on it is `onPrimary`. */
  heat: '#F9954D',
  heatBorder: '#C85F10',
};

const DARK_BASE: typeof LIGHT_BASE = {
  canvas: '#211A15',
  canvasTranslucent: '#211A15D9',
  card: '#2E251E',
  text: '#FEF7EA',
  textSecondary: '#D1C5B3',
  outline: '#987154',
  divider: '#493D34',
  dashedLine: '#63503F',
  onPrimary: '#33291F',
  inverse: '#493D34',
  onInverse: '#FEF7EA',
  danger: '#FFA9A3',
  dangerSurface: '#45211F',
  success: '#A2D9A0',
  successSurface: '#243621',
  warning: '#F3CB6B',
  warningSurface: '#41341A',
  info: '#A5CFEE',
  infoSurface: '#22323D',
  heat: '#F9954D',
  heatBorder: '#C85F10',
};

type SeasonColors = {
  /** Fill of the main action. Text on it is `onPrimary`. */
  primary: string;
  primaryBorder: string;
  /** Accent text and icons. */
  accent: string;
  /** Fill of icon tiles, badges and chips. */
  tile: string;
  /** Fill of progress indicators and switches, on a `divider` track. */
  progress: string;
  hero: string;
  /** Accent text on `hero`. */
  heroAccent: string;
  /** Decoration on `hero`. */
  heroPattern: string;
};

const SEASON_COLORS: Record<ColorScheme, Record<Season, SeasonColors>> = {
  light: {
    harvest: {
      primary: '#F9954D',
      primaryBorder: '#C85F10',
      accent: '#A84A0C',
      tile: '#F5D2BB',
      progress: '#C85F10',
      hero: '#F7CE94',
      heroAccent: '#7A3305',
      heroPattern: '#EFB56C',
    },
    winter: {
      primary: '#8CC4E8',
      primaryBorder: '#3A7CA8',
      accent: '#1F5F8B',
      tile: '#D3E2E8',
      progress: '#3A7CA8',
      hero: '#C5DFEE',
      heroAccent: '#174A6E',
      heroPattern: '#A6CCE4',
    },
    spring: {
      primary: '#ACD16F',
      primaryBorder: '#58852A',
      accent: '#41691A',
      tile: '#DFE6B9',
      progress: '#58852A',
      hero: '#D8E8AE',
      heroAccent: '#345514',
      heroPattern: '#BFD888',
    },
  },
  dark: {
    harvest: {
      primary: '#F9954D',
      primaryBorder: '#C85F10',
      accent: '#F9954D',
      tile: '#4B3323',
      progress: '#F9954D',
      hero: '#5E3A1C',
      heroAccent: '#FFC48F',
      heroPattern: '#774A22',
    },
    winter: {
      primary: '#8CC4E8',
      primaryBorder: '#3A7CA8',
      accent: '#8CC4E8',
      tile: '#303C44',
      progress: '#8CC4E8',
      hero: '#263F52',
      heroAccent: '#B4DAF3',
      heroPattern: '#33536B',
    },
    spring: {
      primary: '#ACD16F',
      primaryBorder: '#58852A',
      accent: '#ACD16F',
      tile: '#393D23',
      progress: '#ACD16F',
      hero: '#364621',
      heroAccent: '#CBE69E',
      heroPattern: '#485C2C',
    },
  },
};

export type Palette = typeof LIGHT_BASE & SeasonColors;
export type ColorName = keyof Palette;

export function getPalette(scheme: ColorScheme, season: Season): Palette {
  return { ...(scheme === 'dark' ? DARK_BASE : LIGHT_BASE), ...SEASON_COLORS[scheme][season] };
}

const OVEN_BAND_COLORS = [
  { maxTempF: 300, color: '#FBE3B8' },
  { maxTempF: 325, color: '#F7CE94' },
  { maxTempF: 350, color: '#F9B26C' },
  { maxTempF: 400, color: '#F9954D' },
];
const HOTTEST_OVEN_BAND_COLOR = '#F47C55';

/** Fill of an oven step or band at recipe temperature `tempF`, the same in every theme. Text on it is `onPrimary`. */
export function getOvenBandColor(tempF: number): string {
  return OVEN_BAND_COLORS.find((band) => tempF <= band.maxTempF)?.color ?? HOTTEST_OVEN_BAND_COLOR;
}
