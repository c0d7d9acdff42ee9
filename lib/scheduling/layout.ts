import { SERVE_UP_MIN, type Appliance, type Dinner, type Dish, type Step } from '../model';
import { addCalendarDays, MINUTE_MS, setMinuteOfDay } from '../time';
import { getStepAppliance } from './appliances';
import { getCookingMin } from './oven-rules';
import { DAY_BEFORE_END_MINUTE_OF_DAY, getWaitPoints } from './waits';

export type TimedStep = {
  step: Step;
  appliance: Appliance | null;
  start: number;
  end: number;
  isPinned: boolean;
  canWaitAfter: boolean;
  /** The roast's thermometer check, on a step that needs its drippings. */
  dependency: TimedStep | null;
};

export type DishLayout = {
  dish: Dish;
  steps: TimedStep[];
  /** The start of the serve-up of the dish's course. */
  serveUpStart: number;
  /** 9 pm on the day before the dinner. */
  dayBeforeEnd: number;
};

/** The duration of `step` on `appliance`, without live changes. */
export function getPlannedDurationMin(step: Step, appliance: Appliance | null): number {
  const isFixed = !appliance || step.isDurationEdited || step.isThermometerCheck;
  return isFixed ? step.durationMin : getCookingMin(step.durationMin, appliance);
}

function moveStep(timedStep: TimedStep, start: number): void {
  timedStep.end += start - timedStep.start;
  timedStep.start = start;
}

function createLayout(dish: Dish, dinner: Dinner, appliances: Appliance[], dayBeforeEnd: number): DishLayout {
  const waitPoints = getWaitPoints(dish);
  const steps = dish.steps.map((step, index): TimedStep => {
    const appliance = getStepAppliance(step, dish, appliances);
    const progress = dinner.progress.steps[step.id];
    const start = progress?.actualStart ?? 0;
    const end = start + (progress?.actualDurationMin ?? getPlannedDurationMin(step, appliance)) * MINUTE_MS;
    const isPinned = progress?.actualStart !== undefined;
    // A step that ended before the last replanning cannot force its unstarted successor into the past.
    const hasLapsed = isPinned && end < (dinner.progress.pinnedAt ?? -Infinity) && !step.isThermometerCheck;
    const canWaitAfter = hasLapsed || (waitPoints[index] ?? true);
    return { step, appliance, start, end, isPinned, canWaitAfter, dependency: null };
  });
  const serveAt = dinner.courses.find((course) => course.id === dish.courseId)?.serveAt ?? dinner.serveAt;
  return { dish, steps, serveUpStart: serveAt - SERVE_UP_MIN * MINUTE_MS, dayBeforeEnd };
}

/** Gives each unpinned step the latest time that its stored waits and `latestEnds` allow. */
function chainBackward(layout: DishLayout, latestEnds: Map<TimedStep, number>): void {
  let nextStart = layout.serveUpStart + (layout.dish.finishDelayMin ?? 0) * MINUTE_MS;
  for (const timedStep of [...layout.steps].reverse()) {
    if (!timedStep.isPinned) {
      const { phase, waitMin = 0 } = timedStep.step;
      const deadline = phase === 'dayBefore' ? Math.min(nextStart, layout.dayBeforeEnd) : nextStart;
      const waitMs = timedStep.canWaitAfter ? waitMin * MINUTE_MS : 0;
      const end = Math.min(deadline - waitMs, latestEnds.get(timedStep) ?? Infinity);
      moveStep(timedStep, end - (timedStep.end - timedStep.start));
    }
    nextStart = timedStep.start;
  }
}

/** Delays the unpinned steps that lead up to `steps[index]` without a wait point, so that they end at `end`. */
function closeGapBefore(steps: TimedStep[], index: number, end: number): void {
  const previous = steps[index - 1];
  if (!previous || previous.isPinned || previous.canWaitAfter) return;
  moveStep(previous, end - (previous.end - previous.start));
  closeGapBefore(steps, index - 1, previous.start);
}

/** Makes each unpinned step follow its predecessor and its dependency, so slack collects at wait points only. */
function chainForward({ steps }: DishLayout): void {
  let previous: TimedStep | undefined;
  for (const [index, timedStep] of steps.entries()) {
    const followsThaw = previous?.step.phase === 'thaw';
    if (!timedStep.isPinned) {
      let start = timedStep.start;
      if (previous && !followsThaw) start = previous.canWaitAfter ? Math.max(start, previous.end) : previous.end;
      moveStep(timedStep, Math.max(start, timedStep.dependency?.end ?? start));
      if (timedStep.start > start) closeGapBefore(steps, index, timedStep.start);
    }
    // A refrigerator thaw is measured in days, so it lasts until preparation starts and never delays it.
    if (previous && followsThaw) previous.end = Math.max(previous.start, timedStep.start);
    previous = timedStep;
  }
}

/** Links steps that need drippings to the check of the first roast of their course. */
function linkDependencies(layouts: DishLayout[]): void {
  const checksByCourseId = new Map<string, TimedStep>();
  for (const { dish, steps } of layouts) {
    if (dish.category !== 'roast' || checksByCourseId.has(dish.courseId)) continue;
    const check = steps.find(({ step }) => step.isThermometerCheck && step.phase === 'servingDay');
    if (check) checksByCourseId.set(dish.courseId, check);
  }
  for (const { dish, steps } of layouts) {
    if (dish.category === 'roast') continue;
    for (const timedStep of steps) {
      if (timedStep.step.dependsOnRoast && timedStep.step.phase === 'servingDay') {
        timedStep.dependency = checksByCourseId.get(dish.courseId) ?? null;
      }
    }
  }
}

/** 9 pm on the day before `dinner`. A helper's copy keeps the host's, whatever time zone the helper is in. */
export function getDayBeforeEnd({ serveAt, membership }: Dinner): number {
  return membership?.dayBeforeEnd ?? setMinuteOfDay(addCalendarDays(serveAt, -1), DAY_BEFORE_END_MINUTE_OF_DAY);
}

/** Times every recipe step of `dinner`. The result has the order of `dinner.dishes`. */
export function layOutDinner(dinner: Dinner, appliances: Appliance[]): DishLayout[] {
  const dayBeforeEnd = getDayBeforeEnd(dinner);
  const layouts = dinner.dishes.map((dish) => createLayout(dish, dinner, appliances, dayBeforeEnd));
  linkDependencies(layouts);
  const roasts = layouts.filter(({ dish }) => dish.category === 'roast');
  const others = layouts.filter(({ dish }) => dish.category !== 'roast');

  // A roast that has not started moves earlier for its dependents; one that has started delays them instead.
  const latestEnds = new Map<TimedStep, number>();
  for (const layout of others) {
    chainBackward(layout, latestEnds);
    for (const { dependency, start } of layout.steps) {
      if (dependency) latestEnds.set(dependency, Math.min(start, latestEnds.get(dependency) ?? start));
    }
  }
  for (const layout of roasts) {
    chainBackward(layout, latestEnds);
    chainForward(layout);
  }
  for (const layout of others) chainForward(layout);
  return layouts;
}
