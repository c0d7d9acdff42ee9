import type { Appliance, Course, Dinner, StepProgress } from '../model';
import { getHold, isHeatedStep, layOutDinner, type DishLayout, storeLayouts } from '../scheduling';
import { getElapsedMin } from '../time';
import { updateStepProgress } from './pin-steps';

/** The first step that must move with the step at `index`, because the dish cannot wait between them. */
function findBlockStart({ steps }: DishLayout, index: number): number {
  let blockStart = index;
  while (steps[blockStart - 1]?.canWaitAfter === false && !steps[blockStart - 1]?.isPinned) blockStart -= 1;
  return blockStart;
}

/** A copy of `layout` in which the step at `index`, and the unpinned rest of its phase, start `delayMs` later. */
export function delaySteps(layout: DishLayout, index: number, delayMs: number): DishLayout {
  const blockStart = findBlockStart(layout, index);
  const phase = layout.steps[index]?.step.phase;
  const steps = layout.steps.map((timedStep, stepIndex) =>
    stepIndex < blockStart || timedStep.isPinned || timedStep.step.phase !== phase
      ? timedStep
      : { ...timedStep, start: timedStep.start + delayMs, end: timedStep.end + delayMs }
  );
  return { ...layout, steps };
}

/** The first serving-day step that has not started and that the dish can wait before; -1 if there is none. */
export function findMovableIndex({ steps }: DishLayout): number {
  return steps.findIndex(
    ({ step, isPinned }, index) => !isPinned && step.phase === 'servingDay' && (steps[index - 1]?.canWaitAfter ?? true)
  );
}

export function replaceCourses(dinner: Dinner, courses: Course[]): Dinner {
  return { ...dinner, courses, serveAt: courses[0]?.serveAt ?? dinner.serveAt };
}

function getDishEnd(layout: DishLayout): number {
  return layout.steps.at(-1)?.end ?? layout.serveUpStart;
}

/** Each course is delayed by the largest overrun in it or in a course that is served before it. */
function getCourseDelayMs(course: Course, courses: Course[], layouts: DishLayout[]): number {
  const overrunsMs = courses
    .filter((other) => other.serveAt <= course.serveAt)
    .flatMap((other) =>
      layouts.filter(({ dish }) => dish.courseId === other.id).map((layout) => getDishEnd(layout) - other.serveAt)
    );
  return Math.max(0, ...overrunsMs);
}

/** A dish keeps its times under a later serve-up, unless it would then wait past its limit. */
function followServeUp(layout: DishLayout, delayMs: number, hasMoved: boolean): DishLayout {
  const retimed = { ...layout, serveUpStart: layout.serveUpStart + delayMs };
  const { maxWaitMin } = getHold(layout.dish, layout.steps.length - 1);
  const waitsTooLong = getElapsedMin(getDishEnd(layout), retimed.serveUpStart) > maxWaitMin;
  const movableIndex = findMovableIndex(layout);
  return waitsTooLong && !hasMoved && movableIndex !== -1 ? delaySteps(retimed, movableIndex, delayMs) : retimed;
}

/** A started preparation that is no wait point, such as mixing a batter, lasts until its delayed successor starts. */
function stretchStartedSteps(dinner: Dinner, delayedLayouts: DishLayout[]): Dinner {
  const changes: Record<string, StepProgress> = {};
  for (const { steps } of delayedLayouts) {
    for (const [index, { step, start, end, isPinned, canWaitAfter }] of steps.entries()) {
      const nextStart = steps[index + 1]?.start ?? end;
      if (isPinned && !canWaitAfter && !isHeatedStep(step) && nextStart > end) {
        changes[step.id] = { actualDurationMin: getElapsedMin(start, nextStart) };
      }
    }
  }
  return updateStepProgress(dinner, changes);
}

/** Stores `delayedLayouts`, then serves later by as much as any dish now ends after its serving time. */
export function applyDelays(dinner: Dinner, appliances: Appliance[], delayedLayouts: DishLayout[]): Dinner {
  const delayed = storeLayouts(stretchStartedSteps(dinner, delayedLayouts), delayedLayouts);
  const layouts = layOutDinner(delayed, appliances);
  const delaysMs = new Map(
    dinner.courses.map((course) => [course.id, getCourseDelayMs(course, dinner.courses, layouts)])
  );
  const movedDishIds = new Set(delayedLayouts.map(({ dish }) => dish.id));
  const followers = layouts.flatMap((layout) => {
    const delayMs = delaysMs.get(layout.dish.courseId) ?? 0;
    return delayMs > 0 ? [followServeUp(layout, delayMs, movedDishIds.has(layout.dish.id))] : [];
  });
  if (followers.length === 0) return delayed;
  const courses = dinner.courses.map((course) => ({
    ...course,
    serveAt: course.serveAt + (delaysMs.get(course.id) ?? 0),
  }));
  return replaceCourses(storeLayouts(delayed, followers), courses);
}
