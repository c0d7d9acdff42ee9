import { getPutAwayDeadline, type PutAwayDeadline } from '../cooking';
import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { addCalendarDays, getDayStart, HOUR_MS } from '../time';
import { MAX_WEEKDAY_LEAD_DAYS } from './card-text';
import { acceptsDone } from './command';
import { BREAK_COUNTDOWN_MS, getCookingChangeTimes } from './cooking-cards';
import { listPlannedJobs } from './dinner-cards';
import { getDinnerUrl, getUrlPath } from './links';
import { createCookStateReader, type ReadCookState } from './state-reader';

/** A dinner that is left in Cook Mode disappears from the surfaces this long after its last course. */
const COOKING_TIMEOUT_MS = 3 * HOUR_MS;

/** A dinner has a planned card before `cookingAt`, and cooking or served cards from then until `endAt`. */
export type DinnerWindow = {
  dinner: Dinner;
  plan: Plan;
  readState: ReadCookState;
  cookingAt: number;
  endAt: number;
  jobs: PlanStep[];
  putAway: PutAwayDeadline | null;
};

function getLastServeAt(dinner: Dinner): number {
  return Math.max(...dinner.courses.map((course) => course.serveAt));
}

function getEndAt(dinner: Dinner): number {
  return getLastServeAt(dinner) + (acceptsDone(dinner) ? COOKING_TIMEOUT_MS : 0);
}

/** The unfinished dinners that have not ended at `now`, by serving time. It needs no plan. */
export function listOpenDinners(dinners: Dinner[], now: number): Dinner[] {
  return dinners
    .filter((dinner) => dinner.status !== 'done' && now < getEndAt(dinner))
    .sort((a, b) => a.serveAt - b.serveAt);
}

/** Where "start cooking" leads. The timeline runs its late-start, clash and alarm checks before anything starts. */
export function getStartCookingPath(dinners: Dinner[], now: number): string {
  const dinner = listOpenDinners(dinners, now).find((candidate) => now < getLastServeAt(candidate));
  if (!dinner) return '/';
  if (dinner.dishes.length === 0) return getUrlPath(getDinnerUrl(dinner));
  return `${getUrlPath(getDinnerUrl(dinner, 'timeline'))}?start=1`;
}

/** Returns `null` for a helper's copy in which the helper has no step. */
export function createDinnerWindow(dinner: Dinner, plan: Plan): DinnerWindow | null {
  let cookingAt = dinner.status === 'cooking' ? -Infinity : Infinity;
  if (dinner.membership) {
    const firstStep = plan.steps.find((step) => isOwnStep(dinner, step));
    if (!firstStep) return null;
    cookingAt = Math.min(cookingAt, firstStep.plannedStart - BREAK_COUNTDOWN_MS);
  }
  const putAway = acceptsDone(dinner) ? getPutAwayDeadline(dinner, plan) : null;
  const readState = createCookStateReader(dinner, plan);
  return { dinner, plan, readState, cookingAt, endAt: getEndAt(dinner), jobs: listPlannedJobs(dinner, plan), putAway };
}

/** The midnights at which the name of a day that the dinner's cards mention can change. */
function listMidnights({ dinner, plan, endAt }: DinnerWindow): number[] {
  const firstDay = getDayStart(plan.steps[0]?.plannedStart ?? dinner.serveAt);
  const midnights: number[] = [];
  for (let day = addCalendarDays(firstDay, -MAX_WEEKDAY_LEAD_DAYS); day < endAt; day = addCalendarDays(day, 1)) {
    midnights.push(day);
  }
  return midnights;
}

/** Every instant at which the cards of `window` can change, in no order. */
export function getWindowChangeTimes(window: DinnerWindow): number[] {
  const { dinner, plan, cookingAt, endAt, jobs, putAway } = window;
  const times = [
    cookingAt,
    endAt,
    putAway?.deadline ?? endAt,
    ...listMidnights(window),
    ...jobs.map((job) => job.plannedStart),
    ...(acceptsDone(dinner) ? getCookingChangeTimes(dinner, plan) : []),
  ];
  return times.filter((time) => time <= endAt);
}
