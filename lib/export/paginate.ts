import { estimateBodyHeight, estimateRowHeight, measureRow, type MeasuredRow } from './estimate-height';
import type { ExportDay, ExportModel } from './export-model';
import { PAGE, ROW_EM } from './page-metrics';

type Density = { columnCount: number; fontSize: number };

/** From the largest type to the smallest. */
const SINGLE_PAGE_DENSITIES: Density[] = [
  { columnCount: 1, fontSize: 18 },
  { columnCount: 1, fontSize: 16 },
  { columnCount: 1, fontSize: 14 },
  { columnCount: 2, fontSize: 13 },
  { columnCount: 2, fontSize: 12 },
  { columnCount: 2, fontSize: 11 },
];
const MULTI_PAGE_DENSITY: Density = { columnCount: 2, fontSize: 12 };

/** A column starts with a day heading, also when it continues the day of the previous column. */
export type ExportColumn = ExportDay[];

export type ExportPage = {
  fontSize: number;
  columnWidth: number;
  columns: ExportColumn[];
  /** "Made with Ovenbell", or "Page 1 of 2" on a longer plan. */
  label: string;
};

type Entry = MeasuredRow & { day: ExportDay };

function getColumnWidth({ columnCount }: Density): number {
  return (PAGE.width - (columnCount - 1) * PAGE.columnGap) / columnCount;
}

function fillColumns(entries: Entry[], density: Density, maxHeight: number): Entry[][] {
  const headingHeight = ROW_EM.headingHeight * density.fontSize;
  const columns: Entry[][] = [];
  let height = Infinity;
  entries.forEach((entry, index) => {
    const rowHeight = estimateRowHeight(entry, getColumnWidth(density), density.fontSize);
    height += rowHeight + (entry.day === entries[index - 1]?.day ? 0 : headingHeight);
    if (height > maxHeight) {
      columns.push([]);
      height = headingHeight + rowHeight;
    }
    columns.at(-1)?.push(entry);
  });
  return columns;
}

/** Spreads the `entries` of one page over columns of about the same height. */
function balanceColumns(entries: Entry[], density: Density, maxHeight: number): Entry[][] {
  for (let height = maxHeight / 2; height < maxHeight; height += density.fontSize) {
    const columns = fillColumns(entries, density, height);
    if (columns.length <= density.columnCount) return columns;
  }
  return fillColumns(entries, density, maxHeight);
}

function groupEntriesByDay(entries: Entry[]): ExportColumn {
  const days: ExportDay[] = [];
  entries.forEach(({ day, row }, index) => {
    if (day !== entries[index - 1]?.day) {
      days.push({ date: day.date, caption: row === day.rows[0] ? day.caption : 'Continued', rows: [] });
    }
    days.at(-1)?.rows.push(row);
  });
  return days;
}

/**
 * Assigns every row to a page and a column, in the largest type that fits one page. The PDF and the image share the
 * result. CSS columns cannot do this, because WebKit ignores them when it prints.
 */
export function paginateExport(model: ExportModel): ExportPage[] {
  const bodyHeight = estimateBodyHeight(model);
  const entries = model.days.flatMap((day) => day.rows.map((row) => ({ ...measureRow(row), day })));
  const density =
    SINGLE_PAGE_DENSITIES.find(
      (candidate) => fillColumns(entries, candidate, bodyHeight).length <= candidate.columnCount
    ) ?? MULTI_PAGE_DENSITY;
  const columns = fillColumns(entries, density, bodyHeight);
  const pageCount = Math.max(1, Math.ceil(columns.length / density.columnCount));

  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageEntries = columns.slice(pageIndex * density.columnCount, (pageIndex + 1) * density.columnCount).flat();
    return {
      fontSize: density.fontSize,
      columnWidth: getColumnWidth(density),
      columns: balanceColumns(pageEntries, density, bodyHeight).map(groupEntriesByDay),
      label: pageCount > 1 ? `Page ${pageIndex + 1} of ${pageCount}` : 'Made with Ovenbell',
    };
  });
}
