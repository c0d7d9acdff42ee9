import { MINUTE_MS } from '../time';
import type { Dinner } from './dinner';

export const SERVE_UP_MIN = 15;
const LEFTOVERS_REMINDER_DELAY_MIN = 120;

/** Sets `serveAt` and moves every course by the same amount. */
export function moveServingTime(dinner: Dinner, serveAt: number): Dinner {
  const deltaMs = serveAt - dinner.serveAt;
  const courses = dinner.courses.map((course) => ({ ...course, serveAt: course.serveAt + deltaMs }));
  return { ...dinner, serveAt, courses };
}

export function getLeftoverReminderAt(dinner: Dinner): number {
  return dinner.serveAt + LEFTOVERS_REMINDER_DELAY_MIN * MINUTE_MS;
}
