import type { PlanStep } from '../model';

export type ColumnPlacement = { step: PlanStep; column: number; span: number };

function overlaps(first: PlanStep, second: PlanStep): boolean {
  return first.plannedStart < second.plannedEnd && second.plannedStart < first.plannedEnd;
}

function findFreeColumn(columns: PlanStep[][], step: PlanStep): number {
  const lastSteps = columns.map((steps) => steps.at(-1));
  const sameDishColumn = lastSteps.findIndex(
    (last) => last?.dishId === step.dishId && last.plannedEnd === step.plannedStart
  );
  if (sameDishColumn >= 0) return sameDishColumn;
  const freeColumn = lastSteps.findIndex((last) => !last || last.plannedEnd <= step.plannedStart);
  return freeColumn >= 0 ? freeColumn : columns.length;
}

/**
 * Packs `sortedSteps` into the fewest columns in which none overlap, and widens each step over the free columns to its
 * right. A step follows the previous step of its dish in the same column where that column is still free.
 */
export function packColumns(sortedSteps: PlanStep[]): { placements: ColumnPlacement[]; columnCount: number } {
  const columns: PlanStep[][] = [];
  const placed = sortedSteps.map((step) => {
    const column = findFreeColumn(columns, step);
    (columns[column] ??= []).push(step);
    return { step, column };
  });
  const placements = placed.map(({ step, column }) => {
    let span = 1;
    while (columns[column + span]?.every((other) => !overlaps(step, other))) span += 1;
    return { step, column, span };
  });
  return { placements, columnCount: Math.max(1, columns.length) };
}
