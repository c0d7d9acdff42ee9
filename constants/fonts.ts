export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  black: 'Figtree_900Black',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

type TextVariantStyle = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Limit of the system text scale. Variants that are already large grow less, so that a word still fits a line. */
  maxScale: number;
};

export const TEXT_VARIANTS = {
  display: { fontSize: 64, lineHeight: 72, weight: 'black', maxScale: 1.1 },
  displaySmall: { fontSize: 44, lineHeight: 52, weight: 'black', maxScale: 1.25 },
  title: { fontSize: 32, lineHeight: 38, weight: 'black', maxScale: 1.4 },
  heading: { fontSize: 24, lineHeight: 30, weight: 'black', maxScale: 1.5 },
  subheading: { fontSize: 20, lineHeight: 26, weight: 'black', maxScale: 1.7 },
  bodyLarge: { fontSize: 18, lineHeight: 25, weight: 'medium', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'medium', maxScale: 2 },
  bodySmall: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limit of the system text scale in headers and the tab bar, which do not scroll and must leave room for content. */
export const CHROME_MAX_SCALE = 1.3;
