import type { Dinner, Dish, Step } from '../model';
import { getElapsedMin } from '../time';
import type { DishLayout } from './layout';

/**
 * The inverse of `layOutDinner` for one dish: stores the times in `layout` as waits and a finish delay,
 * so that they move with the serving time. Returns `layout.dish` itself when nothing changes.
 */
export function encodeLayout({ dish, steps, serveUpStart, dayBeforeEnd }: DishLayout): Dish {
  const dishEnd = Math.max(serveUpStart, steps.at(-1)?.end ?? serveUpStart);
  const encodedSteps = steps.map(({ step, start, end, isPinned, canWaitAfter }, index): Step => {
    const nextStart = steps[index + 1]?.start ?? dishEnd;
    const deadline = step.phase === 'dayBefore' ? Math.min(nextStart, dayBeforeEnd) : nextStart;
    let waitMin = canWaitAfter ? Math.max(0, getElapsedMin(end, deadline)) : 0;
    // A thaw that has started keeps its start, so its wait is negative when the preparation moves earlier.
    if (step.phase === 'thaw') waitMin = isPinned ? getElapsedMin(start, nextStart) - step.durationMin : 0;
    return waitMin === (step.waitMin ?? 0) ? step : { ...step, waitMin };
  });
  const finishDelayMin = getElapsedMin(serveUpStart, dishEnd);
  const isUnchanged =
    finishDelayMin === (dish.finishDelayMin ?? 0) && encodedSteps.every((step, index) => step === dish.steps[index]);
  return isUnchanged ? dish : { ...dish, steps: encodedSteps, finishDelayMin };
}

/** Replaces each dish of `dinner` that has one of `layouts` with that layout's encoding. */
export function storeLayouts(dinner: Dinner, layouts: DishLayout[]): Dinner {
  const dishesById = new Map(layouts.map((layout) => [layout.dish.id, encodeLayout(layout)]));
  return { ...dinner, dishes: dinner.dishes.map((dish) => dishesById.get(dish.id) ?? dish) };
}

/** Returns `dish` to its plain backward schedule. Remedies such as `reheat` stay. */
export function clearWaits(dish: Dish): Dish {
  if (!dish.finishDelayMin && dish.steps.every((step) => !step.waitMin)) return dish;
  return {
    ...dish,
    finishDelayMin: undefined,
    steps: dish.steps.map((step) => (step.waitMin ? { ...step, waitMin: undefined } : step)),
  };
}
