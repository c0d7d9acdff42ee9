import { SEASONS } from '@/lib/model';

import { type ColorName, getOvenBandColor, getPalette } from './colors';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type BackgroundsByColor = Partial<Record<ColorName, ColorName[]>>;

const STATUS_SURFACES: ColorName[] = ['dangerSurface', 'successSurface', 'warningSurface', 'infoSurface'];

const TEXT_BACKGROUNDS: BackgroundsByColor = {
  text: ['canvas', 'card', 'tile', 'hero', ...STATUS_SURFACES],
  textSecondary: ['canvas', 'card', 'tile', 'hero', ...STATUS_SURFACES],
  accent: ['canvas', 'card'],
  heroAccent: ['hero'],
  onPrimary: ['primary', 'heat'],
  onInverse: ['inverse'],
  primary: ['inverse'],
  danger: ['canvas', 'card', 'dangerSurface'],
  success: ['canvas', 'card', 'successSurface'],
  warning: ['canvas', 'card', 'warningSurface'],
  info: ['canvas', 'card', 'infoSurface'],
};

const CONTROL_BACKGROUNDS: BackgroundsByColor = {
  outline: ['canvas', 'card'],
  primaryBorder: ['canvas', 'card'],
  accent: ['tile'],
  progress: ['canvas', 'card', 'divider'],
};

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  describe.each(SEASONS)('%s palette', (season) => {
    const palette = getPalette(scheme, season);

    function findPairsBelowRatio(backgroundsByColor: BackgroundsByColor, minRatio: number) {
      return Object.entries(backgroundsByColor).flatMap(([foreground, backgrounds]) =>
        backgrounds
          .filter((background) => getContrastRatio(palette[foreground], palette[background]) < minRatio)
          .map((background) => `${foreground} on ${background}`)
      );
    }

    it('gives text a contrast ratio of at least 4.5', () => {
      expect(findPairsBelowRatio(TEXT_BACKGROUNDS, 4.5)).toEqual([]);
    });

    it('gives controls and icons a contrast ratio of at least 3', () => {
      expect(findPairsBelowRatio(CONTROL_BACKGROUNDS, 3)).toEqual([]);
    });
  });

  it.each([150, 325, 350, 375, 550])('gives text on a %d °F oven band a contrast ratio of at least 4.5', (tempF) => {
    const { onPrimary } = getPalette(scheme, 'harvest');
    expect(getContrastRatio(onPrimary, getOvenBandColor(tempF))).toBeGreaterThanOrEqual(4.5);
  });
});
