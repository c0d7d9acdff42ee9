import { layOutDinner } from '../scheduling';
import { DAY_MIN, getElapsedMin } from '../time';
import { MAX_CHECK_COUNT, MAX_OVEN_STEP_COUNT, MAX_REPETITION_COUNT, MAX_SPAN_DAYS } from './limits';
import { toHelperDinner, type PlanContent } from './plan-content';

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function isConsistent({ dinner, appliances }: PlanContent): boolean {
  const { serveAt, courses, dishes, helpers } = dinner;
  const steps = dishes.flatMap((dish) => dish.steps);
  return (
    courses[0]?.serveAt === serveAt &&
    [courses, dishes, steps, helpers, appliances].every(hasUniqueIds) &&
    dishes.every((dish) => courses.some((course) => course.id === dish.courseId))
  );
}

/** Lays the steps out, which takes linear time, to bound the work of building and drawing the whole plan. */
function hasBoundedCost(content: PlanContent): boolean {
  const { dinner, appliances, dayBeforeEnd } = content;
  const timedSteps = layOutDinner(toHelperDinner(content, ''), appliances).flatMap((layout) => layout.steps);
  const times = [
    dayBeforeEnd,
    dinner.progress.pinnedAt ?? dinner.serveAt,
    ...dinner.courses.map((course) => course.serveAt),
    ...dinner.progress.ovenActions.map((action) => action.start),
    ...timedSteps.flatMap(({ start, end }) => [start, end]),
  ];
  const repetitionCount = timedSteps.reduce(
    (total, { step, start, end }) => total + (step.repeat ? getElapsedMin(start, end) / step.repeat.intervalMin : 0),
    0
  );
  return (
    times.every((time) => Math.abs(getElapsedMin(time, dinner.serveAt)) <= MAX_SPAN_DAYS * DAY_MIN) &&
    repetitionCount <= MAX_REPETITION_COUNT &&
    timedSteps.filter(({ step }) => step.isThermometerCheck).length <= MAX_CHECK_COUNT &&
    timedSteps.filter(({ step }) => step.location === 'oven').length <= MAX_OVEN_STEP_COUNT
  );
}

/** The conditions that involve more than one field. Each field of `content` must already be within its bounds. */
export function isSchedulable(content: PlanContent): boolean {
  return isConsistent(content) && hasBoundedCost(content);
}
