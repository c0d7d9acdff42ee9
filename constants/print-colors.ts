/** The palette keys that the printed plan uses, in grays, so that it needs no color printer. */
export const PRINT_COLORS = {
  canvas: '#FFFFFF',
  hero: '#FFFFFF',
  heat: '#FFFFFF',
  tile: '#EBEBEB',
  dashedLine: '#BDBDBD',
  textSecondary: '#4D4D4D',
  heroAccent: '#4D4D4D',
  text: '#000000',
  onPrimary: '#000000',
  outline: '#000000',
  heatBorder: '#000000',
} as const;
