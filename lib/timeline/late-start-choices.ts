import { updateStepProgress } from '../cooking';
import { configureDish } from '../catalog';
import {
  findLateStart,
  type LateStartOption,
  suggestServingTimes,
  suggestThawRescues,
  type ThawRescue,
} from '../fixes';
import { type Appliance, type Dinner, moveServingTime, type Plan, type StepPhase, THAW_RANGE_DAYS } from '../model';
import { buildPlan, type ResolveOptions } from '../scheduling';
import { addCalendarDays, countCalendarDays, floorToMinute, HOUR_MIN, MINUTE_MS, setMinuteOfDay } from '../time';

const DELAY_INCREMENT_MS = 15 * MINUTE_MS;
const LATEST_SERVING_MINUTE_OF_DAY = 22 * HOUR_MIN;
const MAX_DELAY_DAY_COUNT = THAW_RANGE_DAYS.max + 2;
/** The search for the earliest time solves the menu dozens of times, which takes seconds above this size. */
const MAX_SEARCHED_DISH_COUNT = 16;

type Rescue = Pick<ThawRescue, 'dinner' | 'movesDayBeforeWork' | 'thawMethod'>;

export type LateStartChoice = {
  /** `pushBack` changes only the serving time; `soonest` and `sameDay` also rearrange the steps. */
  kind: 'coldWater' | 'fromFrozen' | 'sameDay' | 'soonest' | 'pushBack';
  dinner: Dinner;
  /** The start of the next step; with a faster thaw, of the frozen dish's next step. */
  startAt: number;
  fitsServingTime: boolean;
  movesDayBeforeWork: boolean;
};

/**
 * `dinner` at the earliest serving time that leaves no step in the past, with nothing else changed: later the same
 * evening if that is enough, otherwise at the same time on a later day.
 */
function findPushBack(dinner: Dinner, appliances: Appliance[], now: number): Dinner | undefined {
  const lateStart = findLateStart(dinner, buildPlan(dinner, appliances), now);
  if (!lateStart) return dinner;
  const { serveAt } = dinner;
  const lateMs = now - lateStart.firstStep.plannedStart;
  const laterThatDay = serveAt + Math.ceil(lateMs / DELAY_INCREMENT_MS) * DELAY_INCREMENT_MS;
  const firstDayCount = Math.max(1, countCalendarDays(serveAt, now));
  const laterDays = Array.from({ length: MAX_DELAY_DAY_COUNT }, (_, index) =>
    addCalendarDays(serveAt, firstDayCount + index)
  );
  const isEarlyEnough = laterThatDay <= setMinuteOfDay(serveAt, LATEST_SERVING_MINUTE_OF_DAY);
  return (isEarlyEnough ? [laterThatDay, ...laterDays] : laterDays)
    .map((time) => moveServingTime(dinner, time))
    .find((moved) => findLateStart(moved, buildPlan(moved, appliances), now) === null);
}

/** The faster thaws for a menu that is too large to search: each is only pushed back as far as it needs. */
function listUnsolvedRescues(dinner: Dinner, appliances: Appliance[], dishIds: string[], now: number): Rescue[] {
  if (dishIds.length === 0) return [];
  return (['coldWater', 'none'] as const).flatMap((thawMethod) => {
    const dishes = dinner.dishes.map((dish) =>
      dishIds.includes(dish.id) ? configureDish(dish, { thawMethod }) : dish
    );
    const replanned = findPushBack({ ...dinner, dishes }, appliances, now);
    return replanned ? { dinner: replanned, movesDayBeforeWork: false, thawMethod } : [];
  });
}

/** The ways to replan a draft that starts in the past. A rearranged plan is listed only if it beats a push back. */
export function listLateStartChoices(
  dinner: Dinner,
  appliances: Appliance[],
  options: ResolveOptions & { now: number }
): LateStartChoice[] {
  const { now } = options;
  const lateStart = findLateStart(dinner, buildPlan(dinner, appliances), now);
  if (!lateStart) return [];

  function createChoice(
    kind: LateStartChoice['kind'],
    { dinner: replanned, movesDayBeforeWork }: Pick<LateStartOption, 'dinner' | 'movesDayBeforeWork'>,
    dishIds?: string[]
  ): LateStartChoice {
    const nextStep = buildPlan(replanned, appliances).steps.find(
      (step) => step.plannedStart >= floorToMinute(now) && (dishIds?.includes(step.dishId ?? '') ?? true)
    );
    const fitsServingTime = replanned.serveAt === dinner.serveAt;
    return { kind, dinner: replanned, startAt: nextStep?.plannedStart ?? now, fitsServingTime, movesDayBeforeWork };
  }

  const { missedThawDishIds } = lateStart;
  const isSearchable = dinner.dishes.length <= MAX_SEARCHED_DISH_COUNT;
  const pushedBack = findPushBack(dinner, appliances, now);
  const rescues = (
    isSearchable
      ? suggestThawRescues(dinner, appliances, options)
      : listUnsolvedRescues(dinner, appliances, missedThawDishIds, now)
  ).map((rescue) =>
    createChoice(rescue.thawMethod === 'coldWater' ? 'coldWater' : 'fromFrozen', rescue, missedThawDishIds)
  );
  const rearranged = (isSearchable ? suggestServingTimes(dinner, appliances, options) : [])
    .filter(({ dinner: { serveAt } }) => serveAt < (pushedBack?.serveAt ?? Infinity))
    .filter(({ dinner: { serveAt } }) => countCalendarDays(Math.max(dinner.serveAt, now), serveAt) === 0)
    .map((option) => createChoice(option.movesDayBeforeWork ? 'sameDay' : 'soonest', option));
  const pushBacks = pushedBack ? [createChoice('pushBack', { dinner: pushedBack, movesDayBeforeWork: false })] : [];
  return [...rescues, ...rearranged, ...pushBacks];
}

/** Marks Done every step of `phase` that has started by `now`. */
export function confirmPastSteps(dinner: Dinner, plan: Plan, phase: StepPhase, now: number): Dinner {
  const pastSteps = plan.steps.filter(
    (step) => step.phase === phase && step.plannedStart < now && step.doneAt === null
  );
  return updateStepProgress(dinner, Object.fromEntries(pastSteps.map(({ id }) => [id, { doneAt: now }])));
}
