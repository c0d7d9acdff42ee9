import { DAY_MIN, getElapsedMin } from '../time';
import type { Dinner } from './dinner';
import type { Step } from './step';

const MAX_SERVE_AT = Date.UTC(2200, 0);
/** Ten years, because a dinner can be left in Cook Mode and changed much later. */
const MAX_SPAN_MIN = 3653 * DAY_MIN;
const MAX_TOTAL_REPEAT_COUNT = 10_000;

function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/**
 * Whether planning and drawing `dinner` take bounded time. No editor comes near these bounds: they catch a stored
 * record that has the right shape and damaged numbers.
 */
export function isWithinPlanningBounds({ serveAt, courses, dishes, progress, membership }: Dinner): boolean {
  function getDurationMin(step: Step): number {
    return Math.abs(progress.steps[step.id]?.actualDurationMin ?? step.durationMin);
  }

  const stepProgress = Object.values(progress.steps);
  const times = [
    progress.pinnedAt,
    membership?.dayBeforeEnd,
    ...courses.map((course) => course.serveAt),
    ...progress.ovenActions.map((action) => action.start),
    ...stepProgress.flatMap(({ actualStart, recheckAt }) => [actualStart, recheckAt]),
  ];
  const spansMin = [
    ...times.map((time) => getElapsedMin(serveAt, time ?? serveAt)),
    ...stepProgress.map(({ actualDurationMin = 0 }) => actualDurationMin),
    ...progress.ovenActions.map((action) => action.durationMin),
    ...dishes.map(({ finishDelayMin = 0 }) => finishDelayMin),
    ...dishes.map(({ steps }) => sumValues(steps, (step) => getDurationMin(step) + Math.abs(step.waitMin ?? 0))),
  ];
  const repeatCount = sumValues(dishes, ({ steps }) =>
    sumValues(steps, (step) => (step.repeat ? getDurationMin(step) / step.repeat.intervalMin : 0))
  );
  return (
    Math.abs(serveAt) <= MAX_SERVE_AT &&
    spansMin.every((spanMin) => Math.abs(spanMin) <= MAX_SPAN_MIN) &&
    repeatCount <= MAX_TOTAL_REPEAT_COUNT
  );
}
