/** US Letter with half-inch margins, in points. */
export const PAPER_POINTS = { width: 612, height: 792, margin: 36 } as const;

/** The area inside the margins and its fixed parts, in CSS pixels (96 per inch). */
export const PAGE = {
  width: 720,
  height: 960,
  margin: 48,
  columnGap: 20,
  headerPadding: 12,
  titleFontSize: 28,
  titleLineHeight: 32,
  subtitleFontSize: 14,
  subtitleLineHeight: 20,
  servingWidth: 156,
  illustrationWidth: 80,
  /** Applies to the menu and the footer. */
  noteFontSize: 10,
  noteLineHeight: 14,
  notePadding: 6,
} as const;

/** The parts of a row and of a day heading, in multiples of the layout's font size. */
export const ROW_EM = {
  lineHeight: 1.25,
  padding: 0.2,
  gap: 0.45,
  checkboxSize: 0.9,
  timeWidth: 4.5,
  dialWidth: 5.1,
  /** Font size of the detail, the target, the helper's name and the dial setting. */
  smallFontSize: 0.85,
  headingFontSize: 1.1,
  headingHeight: 2.4,
} as const;
