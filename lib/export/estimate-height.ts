import { isEmphasized, joinParts, type ExportModel, type ExportRow } from './export-model';
import { PAGE, ROW_EM } from './page-metrics';

/** Upper bounds of glyph widths in Helvetica, Roboto and Figtree, in em. */
const GLYPH_WIDTHS_EM = { narrow: 0.31, regular: 0.57, capital: 0.74, wide: 0.95, other: 1.15 };
const BOLD_WIDTH_RATIO = 1.1;
/** The share of a line that wrapped text fills, since lines end between words. */
const WRAPPED_FILL_RATIO = 0.85;
const BORDER_WIDTH = 1;

function getGlyphWidthEm(glyph: string): number {
  if (" \u00A0fijlrt.,:'’·°".includes(glyph)) return GLYPH_WIDTHS_EM.narrow;
  if ('mwMW@%'.includes(glyph)) return GLYPH_WIDTHS_EM.wide;
  if (glyph >= 'A' && glyph <= 'Z') return GLYPH_WIDTHS_EM.capital;
  return glyph <= 'ÿ' ? GLYPH_WIDTHS_EM.regular : GLYPH_WIDTHS_EM.other;
}

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const glyph of text) widthEm += getGlyphWidthEm(glyph);
  return widthEm;
}

function countLines(textWidth: number, lineWidth: number): number {
  return Math.ceil(textWidth / (textWidth <= lineWidth ? lineWidth : lineWidth * WRAPPED_FILL_RATIO));
}

function estimateNoteHeight(text: string, lineWidth: number): number {
  return countLines(estimateWidthEm(text) * PAGE.noteFontSize, lineWidth) * PAGE.noteLineHeight + 2 * PAGE.notePadding;
}

/** The height of a page that the header, the menu and the footer leave for rows. */
export function estimateBodyHeight({ title, menu, note }: ExportModel): number {
  const titleWidth = estimateWidthEm(title) * BOLD_WIDTH_RATIO * PAGE.titleFontSize;
  const titleLineWidth = PAGE.width - PAGE.servingWidth - PAGE.illustrationWidth - 3 * PAGE.headerPadding;
  const titleHeight = Math.max(1, countLines(titleWidth, titleLineWidth)) * PAGE.titleLineHeight;
  const headerHeight = titleHeight + PAGE.subtitleLineHeight + 2 * PAGE.headerPadding + 6 * BORDER_WIDTH;
  const footerHeight = estimateNoteHeight(note, PAGE.width - PAGE.servingWidth) + PAGE.notePadding;
  return PAGE.height - headerHeight - estimateNoteHeight(menu, PAGE.width) - footerHeight;
}

/** A row with the widths of its two paragraphs, which are the same in every layout. */
export type MeasuredRow = { row: ExportRow; textWidthEm: number; targetWidthEm: number };

export function measureRow(row: ExportRow): MeasuredRow {
  const titleWidthEm = estimateWidthEm(row.title) * (isEmphasized(row) ? BOLD_WIDTH_RATIO : 1);
  return {
    row,
    textWidthEm: titleWidthEm + estimateWidthEm(` ${joinParts([row.detail, row.helperName])}`) * ROW_EM.smallFontSize,
    targetWidthEm: estimateWidthEm(row.target) * BOLD_WIDTH_RATIO * ROW_EM.smallFontSize,
  };
}

export function estimateRowHeight(measuredRow: MeasuredRow, columnWidth: number, fontSize: number): number {
  const dialWidthEm = measuredRow.row.dialSetting ? ROW_EM.dialWidth + ROW_EM.gap : 0;
  const fixedWidthEm = ROW_EM.checkboxSize + ROW_EM.timeWidth + 2 * (ROW_EM.gap + ROW_EM.padding) + dialWidthEm;
  const lineWidthEm = columnWidth / fontSize - fixedWidthEm;
  const lineCount =
    countLines(measuredRow.textWidthEm, lineWidthEm) + countLines(measuredRow.targetWidthEm, lineWidthEm);
  return (lineCount * ROW_EM.lineHeight + 2 * ROW_EM.padding) * fontSize + BORDER_WIDTH;
}
