import type { Dinner, Plan } from '../model';
import type { HourCycle } from '../time';
import { buildExportModel, isEmphasized, type ExportDay, type ExportModel, type ExportRow } from './export-model';
import { paginateExport, type ExportPage } from './paginate';
import { PAGE_RULE, PRINT_STYLES } from './print-styles';

export type HtmlOptions = {
  hourCycle?: HourCycle;
  /** The print service applies `PAPER_POINTS` itself, so the document has no `@page` rule. */
  hasNativeMargins?: boolean;
};

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

function renderStrong(text: string): string {
  return `<small><b>${escapeHtml(text)}</b></small>`;
}

function renderRow(row: ExportRow): string {
  const { kind, time, title, detail, helperName, target, dialSetting, isDone } = row;
  return [
    `<li class="${kind}${isEmphasized(row) ? ' emphasized' : ''}">`,
    `<span class="checkbox">${isDone ? '✓' : ''}</span>`,
    `<time>${time}</time> `,
    `<p>${escapeHtml(title)}`,
    detail && ` <small>${escapeHtml(detail)}</small>`,
    helperName && ` ${renderStrong(`·\u00A0${helperName}`)}`,
    target && `<br>${renderStrong(target)}`,
    '</p>',
    dialSetting && ` <span class="dial">${renderStrong(dialSetting)}</span>`,
    '</li>\n',
  ].join('');
}

function renderDay({ date, caption, rows }: ExportDay): string {
  return `<h2><b>${date}</b> <small>${caption}</small></h2>\n<ol>\n${rows.map(renderRow).join('')}</ol>`;
}

function renderPage(model: ExportModel, { fontSize, columnWidth, columns, label }: ExportPage): string {
  const columnsHtml = columns.map(
    (days) => `<div style="width: ${columnWidth}px">${days.map(renderDay).join('')}</div>`
  );
  return `<article>
<header>
<div class="dinner"><h1>${escapeHtml(model.title)}</h1><p>${model.date} · ${model.guests}</p></div>
<div class="serving-time"><p>Serving at</p><b>${model.servingTime}</b></div>
</header>
<p class="menu">${escapeHtml(model.menu)}</p>
<div class="columns" style="font-size: ${fontSize}px">${columnsHtml.join('')}</div>
<footer><p>${model.note}</p><b>${label}</b></footer>
</article>`;
}

/** A self-contained document for US Letter paper, with every step of `plan` in time order. */
export function renderPlanHtml(dinner: Dinner, plan: Plan, { hourCycle, hasNativeMargins }: HtmlOptions = {}): string {
  const model = buildExportModel(dinner, plan, hourCycle);
  const pagesHtml = paginateExport(model).map((page) => renderPage(model, page));
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(model.title)}</title>
<style>${hasNativeMargins ? '' : PAGE_RULE}${PRINT_STYLES}</style>
</head>
<body>${pagesHtml.join('\n')}</body>
</html>`;
}
