import type { Appliance, Dinner, Dish, OvenAction, StepProgress } from '../../model';
import { ceilToMinute, HOUR_MIN, MINUTE_MS, setMinuteOfDay } from '../../time';
import { getDayBeforeEnd, layOutDinner, type DishLayout, type TimedStep } from '../layout';
import { canShareOven, getPreheatMin, getRampMin } from '../oven-rules';
import { encodeLayout } from '../stored-waits';

const DAY_BEFORE_START_MINUTE_OF_DAY = 8 * HOUR_MIN;
const SERVING_DAY_START_MINUTE_OF_DAY = 6 * HOUR_MIN;
/** A menu that must start before the morning anyway may start this much earlier still. */
const EARLY_START_MARGIN_MIN = 120;

/** A dinner that is ready to be scheduled. */
export type Problem = {
  /** A working copy with explicit waits, in which every step that must not move is pinned. */
  dinner: Dinner;
  appliances: Appliance[];
  /** No step is placed before this time. */
  notBefore: number;
  dayBeforeStart: number;
  servingDayStart: number;
  /** The dial changes that have started, in time order for each oven. */
  pastOvenActions: OvenAction[];
};

export type ProblemOptions = {
  notBefore?: number;
  /** Steps for which this is true keep their times, as do steps that are pinned or Done, and those before them. */
  isFixed?: (timedStep: TimedStep, layout: DishLayout) => boolean;
  pastOvenActions?: OvenAction[];
};

/** When the serving-day work of the longest dish starts if it never waits. */
function getFirstStart(layouts: DishLayout[]): number {
  const starts = layouts.map(({ steps, serveUpStart }) =>
    steps.reduce((time, { step, start, end }) => time - (step.phase === 'servingDay' ? end - start : 0), serveUpStart)
  );
  return Math.min(...starts);
}

export function createProblem(dinner: Dinner, appliances: Appliance[], options: ProblemOptions): Problem {
  const layouts = layOutDinner(dinner, appliances);
  const steps: Record<string, StepProgress> = { ...dinner.progress.steps };
  for (const layout of layouts) {
    let hasFixedSuccessor = false;
    for (const timedStep of [...layout.steps].reverse()) {
      const { id } = timedStep.step;
      hasFixedSuccessor ||=
        timedStep.isPinned || steps[id]?.doneAt !== undefined || !!options.isFixed?.(timedStep, layout);
      if (hasFixedSuccessor) steps[id] = { ...steps[id], actualStart: timedStep.start };
    }
  }
  const morning = setMinuteOfDay(dinner.serveAt, SERVING_DAY_START_MINUTE_OF_DAY);
  return {
    dinner: { ...dinner, dishes: layouts.map(encodeLayout), progress: { ...dinner.progress, steps } },
    appliances,
    notBefore: ceilToMinute(options.notBefore ?? -Infinity),
    dayBeforeStart: setMinuteOfDay(getDayBeforeEnd(dinner), DAY_BEFORE_START_MINUTE_OF_DAY),
    servingDayStart: Math.min(morning, getFirstStart(layouts) - EARLY_START_MARGIN_MIN * MINUTE_MS),
    pastOvenActions: options.pastOvenActions ?? [],
  };
}

/** The earliest start that the clock and the hours of a waking cook allow. */
export function getEarliestStart(problem: Problem, { step, start }: TimedStep): number {
  if (step.phase === 'thaw') return problem.notBefore;
  const morning = step.phase === 'dayBefore' ? Math.min(problem.dayBeforeStart, start) : problem.servingDayStart;
  return Math.max(problem.notBefore, morning);
}

/** When the oven of `timedStep` can be at its temperature, given the setting that it has now. */
export function getOvenReadyAt({ notBefore, pastOvenActions }: Problem, { step, appliance, start }: TimedStep): number {
  if (appliance?.kind !== 'oven' || step.tempF === undefined) return -Infinity;
  const lastAction = pastOvenActions.filter((action) => action.applianceId === appliance.id).at(-1);
  if (!lastAction || lastAction.tempF === null) return notBefore + getPreheatMin(appliance) * MINUTE_MS;
  const settledAt = Math.max(notBefore, lastAction.start + lastAction.durationMin * MINUTE_MS);
  const readyAt = settledAt + getRampMin(lastAction.tempF, step.tempF) * MINUTE_MS;
  // A dish that can share the present setting may keep its time.
  return canShareOven(lastAction.tempF, step.tempF) ? Math.min(readyAt, start) : readyAt;
}

export function hasPinnedStep(dish: Dish, { progress }: Dinner): boolean {
  return dish.steps.some((step) => progress.steps[step.id]?.actualStart !== undefined);
}
