import type { Dinner } from '../model';
import { HOUR_MS } from '../time';

/** The time after the last course for which a dinner stays current, because it may be running late. */
const GRACE_PERIODS_MS = { draft: 2 * HOUR_MS, cooking: 6 * HOUR_MS };

type DinnerGroups = {
  next: Dinner | null;
  /** Earliest first. */
  later: Dinner[];
  /** Latest first. */
  past: Dinner[];
};

export function isPastDinner({ status, courses }: Dinner, now: number): boolean {
  return status === 'done' || courses.every((course) => now >= course.serveAt + GRACE_PERIODS_MS[status]);
}

/** Groups dinners that are ordered by `serveAt`. It needs no plan, so its cost does not depend on the menus. */
export function groupDinners(sortedDinners: Dinner[], now: number): DinnerGroups {
  const [next = null, ...later] = sortedDinners.filter((dinner) => !isPastDinner(dinner, now));
  return { next, later, past: sortedDinners.filter((dinner) => isPastDinner(dinner, now)).reverse() };
}
