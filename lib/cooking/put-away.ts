import { getDishName, type Dinner, type Dish, type Plan, type PlanStep } from '../model';
import { getHold } from '../scheduling';
import { HOUR_MS } from '../time';

/** Perishable food may spend this long between 40 °F and 140 °F. */
const MAX_TIME_OUT_MS = 2 * HOUR_MS;

export type PutAwayDeadline = { dishId: string; dishName: string; shortName: string; deadline: number };

/** A wait past its limit tells the cook to hold the dish hot or cold, so it counts as well. */
function isTemperatureControlled(step: PlanStep): boolean {
  const isPastLimit = step.hold !== null && step.durationMin > step.hold.maxWaitMin;
  return step.location !== 'counter' || isPastLimit;
}

/** When `dish` last left the heat or the refrigerator. A dish with no serving-day work comes out at the serve-up. */
function getTimeOut(dish: Dish, plan: Plan): number {
  const servingDaySteps = plan.steps.filter((step) => step.dishId === dish.id && step.phase === 'servingDay');
  const serveUp = plan.steps.find((step) => step.kind === 'serveUp' && step.courseId === dish.courseId);
  const controlledEnd = servingDaySteps.filter(isTemperatureControlled).at(-1)?.plannedEnd;
  return controlledEnd ?? servingDaySteps[0]?.plannedStart ?? serveUp?.plannedStart ?? Infinity;
}

/** The perishable dish that must go in the refrigerator first. The limit runs from the heat, not from serving. */
export function getPutAwayDeadline(dinner: Dinner, plan: Plan): PutAwayDeadline | null {
  let first: PutAwayDeadline | null = null;
  for (const dish of dinner.dishes) {
    if (dish.steps.length === 0 || getHold(dish, dish.steps.length - 1).kind === 'ambient') continue;
    const deadline = getTimeOut(dish, plan) + MAX_TIME_OUT_MS;
    if (deadline < (first?.deadline ?? Infinity)) {
      first = { dishId: dish.id, dishName: getDishName(dish), shortName: dish.shortName, deadline };
    }
  }
  return first;
}
