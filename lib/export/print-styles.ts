import { PRINT_COLORS } from '../../constants/print-colors';
import { PAGE, PAPER_POINTS, ROW_EM } from './page-metrics';

const { text, textSecondary, dashedLine, tile } = PRINT_COLORS;

export const PAGE_RULE = `@page { size: letter; margin: ${PAPER_POINTS.margin}pt; }`;

// The fixed body width makes WebKit, which prints a pixel larger than Chromium does, shrink the page to the same scale.
// No text depends on a background, which printers may omit.
export const PRINT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${PAGE.width}px; color: ${text}; overflow-wrap: anywhere;
  font-family: 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
}
article + article { break-before: page; }
header { display: flex; border: 2px solid; border-bottom-width: 4px; border-radius: 10px; }
header > div { padding: ${PAGE.headerPadding}px; }
h1, .serving-time b { font-size: ${PAGE.titleFontSize}px; line-height: ${PAGE.titleLineHeight}px; font-weight: 800; }
header p { font-size: ${PAGE.subtitleFontSize}px; line-height: ${PAGE.subtitleLineHeight}px; font-weight: 700; }
.dinner { flex: 1; }
.serving-time {
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  width: ${PAGE.servingWidth}px; border-left: 2px solid; white-space: nowrap;
}
.serving-time p { color: ${textSecondary}; }
.menu, footer {
  padding: ${PAGE.notePadding}px 0; color: ${textSecondary};
  font-size: ${PAGE.noteFontSize}px; line-height: ${PAGE.noteLineHeight}px;
}
.menu { text-align: center; text-wrap: balance; }
.columns { display: flex; justify-content: space-between; }
h2 {
  display: flex; align-items: flex-end; justify-content: space-between; height: ${ROW_EM.headingHeight}em;
  padding: ${ROW_EM.padding}em; border-bottom: 2px solid; font-size: 1em; break-after: avoid;
}
h2 b { font-size: ${ROW_EM.headingFontSize}em; font-weight: 800; }
li {
  display: flex; align-items: flex-start; gap: ${ROW_EM.gap}em; padding: ${ROW_EM.padding}em;
  border-bottom: 1px solid ${dashedLine}; line-height: ${ROW_EM.lineHeight}; break-inside: avoid;
}
li > * { flex: none; }
li > p { flex: 1; }
.emphasized { background: ${tile}; font-weight: 700; }
.checkbox {
  display: flex; align-items: center; justify-content: center; border: 1px solid; border-radius: 2px;
  width: ${ROW_EM.checkboxSize}em; height: ${ROW_EM.checkboxSize}em;
  margin-top: ${(ROW_EM.lineHeight - ROW_EM.checkboxSize) / 2}em;
}
.serving .checkbox { visibility: hidden; }
time { width: ${ROW_EM.timeWidth}em; font-weight: 700; text-align: right; white-space: nowrap; }
small { font-size: ${ROW_EM.smallFontSize}em; font-weight: 400; line-height: 1; color: ${textSecondary}; }
small b { font-weight: 700; color: ${text}; }
.dial {
  display: flex; align-items: center; justify-content: center; border: 1px solid; border-radius: 1em;
  width: ${ROW_EM.dialWidth}em; height: ${ROW_EM.lineHeight}em; white-space: nowrap;
}
footer { display: flex; margin-top: ${PAGE.notePadding}px; break-inside: avoid; }
footer p { flex: 1; }
footer b { width: ${PAGE.servingWidth}px; text-align: right; }
`;
