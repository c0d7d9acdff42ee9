import type { Interval } from './oven-chart';

export type ColumnItem = Interval & { dishId: string | null };

function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

function findFreeColumn(columns: ColumnItem[][], item: ColumnItem): number {
  const lastItems = columns.map((items) => items.at(-1));
  const freeColumn = lastItems.findIndex((last) => !last || last.end <= item.start);
  const sameDishColumn = lastItems.findIndex((last) => last?.dishId === item.dishId && last.end === item.start);
  return [sameDishColumn, freeColumn].find((column) => column >= 0) ?? columns.length;
}

/**
 * Packs `sortedItems` into the fewest columns in which none overlap, and widens each item over the free columns to its
 * right. An item follows the previous one of its dish in the same column where that column is still free.
 */
export function packColumns<Item extends ColumnItem>(
  sortedItems: Item[]
): { placements: (Item & { column: number; span: number })[]; columnCount: number } {
  const columns: Item[][] = [];
  const placed = sortedItems.map((item) => {
    const column = findFreeColumn(columns, item);
    (columns[column] ??= []).push(item);
    return { ...item, column };
  });
  const placements = placed.map((item) => {
    let span = 1;
    while (columns[item.column + span]?.every((other) => !hasOverlap(item, other))) span += 1;
    return { ...item, span };
  });
  return { placements, columnCount: Math.max(1, columns.length) };
}
