import { configureDish } from '../catalog';
import { moveServingTime, THAW_RANGE_DAYS, type Appliance, type Dinner, type Plan, type PlanStep } from '../model';
import { buildPlan, clearWaits, scheduleDraft, type Resolution, type ResolveOptions } from '../scheduling';
import { addCalendarDays, countCalendarDays, floorToMinute, HOUR_MIN, MINUTE_MS, setMinuteOfDay } from '../time';
import { getRemainingSteps, moveWorkToServingDay } from './same-day';

const SERVING_TIME_INCREMENT_MS = 15 * MINUTE_MS;
const LATEST_SERVING_MINUTE_OF_DAY = 22 * HOUR_MIN;
const MAX_DELAY_DAY_COUNT = THAW_RANGE_DAYS.max + 2;
const RESCUE_THAW_METHODS = ['coldWater', 'none'] as const;

type LateStartOptions = ResolveOptions & { now: number };

export type LateStart = {
  /** The earliest step that should have started and is not Done. */
  firstStep: PlanStep;
  /** The dishes whose refrigerator thaw should have started. */
  missedThawDishIds: string[];
};

/** A replanned draft with no step in the past. Its serving time is `dinner.serveAt`. */
export type LateStartOption = Resolution & {
  /** The serving time is unchanged. */
  fitsServingTime: boolean;
  /** The day-before work now happens on the serving day. */
  movesDayBeforeWork: boolean;
};

export type ThawRescue = LateStartOption & { thawMethod: (typeof RESCUE_THAW_METHODS)[number] };

/** What a draft is late for; `null` if nothing, or if cooking has begun. It is cheap enough for every render. */
export function findLateStart(dinner: Dinner, plan: Plan, now: number): LateStart | null {
  if (dinner.status !== 'draft' || dinner.progress.pinnedAt !== undefined) return null;
  const remainingIds = new Set(dinner.dishes.flatMap((dish) => getRemainingSteps(dish, dinner).map(({ id }) => id)));
  for (const action of plan.ovenActions) if (remainingIds.has(action.stepId)) remainingIds.add(action.id);
  const missedSteps = plan.steps.filter(
    (step) => step.plannedStart < floorToMinute(now) && step.doneAt === null && remainingIds.has(step.id)
  );
  const [firstStep] = missedSteps;
  if (!firstStep) return null;
  return { firstStep, missedThawDishIds: missedSteps.flatMap((step) => (step.phase === 'thaw' && step.dishId) || []) };
}

/** The first result of `attempt` from `firstTime` to the late evening. If one time works, later ones are assumed to. */
function findEarliestOfDay(firstTime: number, attempt: (serveAt: number) => Resolution | null): Resolution | null {
  const first = attempt(firstTime);
  if (first) return first;
  let lowIndex = 0;
  let highIndex = Math.floor(
    (setMinuteOfDay(firstTime, LATEST_SERVING_MINUTE_OF_DAY) - firstTime) / SERVING_TIME_INCREMENT_MS
  );
  let best = highIndex > 0 ? attempt(firstTime + highIndex * SERVING_TIME_INCREMENT_MS) : null;
  while (best && highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const resolution = attempt(firstTime + middleIndex * SERVING_TIME_INCREMENT_MS);
    if (resolution) [best, highIndex] = [resolution, middleIndex];
    else lowIndex = middleIndex;
  }
  return best;
}

/** A serving time works if no step is in the past and the hurry causes no clash that more time would avoid. */
function findEarliestSchedule(dinner: Dinner, appliances: Appliance[], options: LateStartOptions): Resolution | null {
  const { now, allowedRemedies } = options;
  const unavoidableCount = scheduleDraft(dinner, appliances, { allowedRemedies })?.unplacedDishIds.length ?? 0;
  function attemptServingTime(serveAt: number): Resolution | null {
    const resolution = scheduleDraft(moveServingTime(dinner, serveAt), appliances, options);
    if (!resolution || resolution.unplacedDishIds.length > unavoidableCount) return null;
    return findLateStart(resolution.dinner, buildPlan(resolution.dinner, appliances), now) ? null : resolution;
  }
  const firstDayCount = Math.max(0, countCalendarDays(dinner.serveAt, now));
  for (let dayCount = firstDayCount; dayCount <= firstDayCount + MAX_DELAY_DAY_COUNT; dayCount += 1) {
    const resolution = findEarliestOfDay(addCalendarDays(dinner.serveAt, dayCount), attemptServingTime);
    if (resolution) return resolution;
  }
  return null;
}

/**
 * The earliest serving time that works for a late draft, never before its own time of day. If doing the day-before
 * work on the serving day allows an earlier one, that option comes first.
 */
export function suggestServingTimes(
  dinner: Dinner,
  appliances: Appliance[],
  options: LateStartOptions
): LateStartOption[] {
  function findOption(candidate: Dinner, movesDayBeforeWork: boolean): LateStartOption | null {
    const resolution = findEarliestSchedule(candidate, appliances, options);
    return (
      resolution && { ...resolution, fitsServingTime: resolution.dinner.serveAt === dinner.serveAt, movesDayBeforeWork }
    );
  }
  const asPlanned = findOption(dinner, false);
  const sameDayDinner = moveWorkToServingDay(dinner);
  const hasDayBeforeWork = sameDayDinner.dishes.some((dish, index) => dish !== dinner.dishes[index]);
  const sameDay = hasDayBeforeWork && !asPlanned?.fitsServingTime ? findOption(sameDayDinner, true) : null;
  const isSameDayEarlier = sameDay !== null && sameDay.dinner.serveAt < (asPlanned?.dinner.serveAt ?? Infinity);
  return [...(isSameDayEarlier ? [sameDay] : []), ...(asPlanned ? [asPlanned] : [])];
}

/** A cold-water thaw and roasting from frozen, each at its earliest serving time. Empty if no thaw was missed. */
export function suggestThawRescues(dinner: Dinner, appliances: Appliance[], options: LateStartOptions): ThawRescue[] {
  const dishIds = findLateStart(dinner, buildPlan(dinner, appliances), options.now)?.missedThawDishIds ?? [];
  if (dishIds.length === 0) return [];
  return RESCUE_THAW_METHODS.flatMap((thawMethod) => {
    const dishes = dinner.dishes.map((dish) =>
      dishIds.includes(dish.id) ? clearWaits(configureDish(dish, { thawMethod })) : dish
    );
    const [earliest] = suggestServingTimes({ ...dinner, dishes }, appliances, options);
    return earliest ? [{ ...earliest, thawMethod }] : [];
  });
}
