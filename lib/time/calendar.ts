import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import { HOUR_MIN } from './units';

/** Local midnight at the start of the day that contains `time`. */
export function getDayStart(time: number): number {
  return startOfDay(time).getTime();
}

/** The same local clock time, `dayCount` calendar days later. */
export function addCalendarDays(time: number, dayCount: number): number {
  return addDays(time, dayCount).getTime();
}

export function countCalendarDays(from: number, to: number): number {
  return differenceInCalendarDays(to, from);
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * HOUR_MIN + date.getMinutes();
}

/** The instant on the local day of `time` at which the clock shows `minuteOfDay`. */
export function setMinuteOfDay(time: number, minuteOfDay: number): number {
  return new Date(time).setHours(0, minuteOfDay, 0, 0);
}

/** The instant nearest to `reference` at which the clock shows the same time as at `time`. */
export function findNearestClockTime(time: number, reference: number): number {
  const candidates = [-1, 0, 1].map((dayCount) =>
    setMinuteOfDay(addCalendarDays(reference, dayCount), getMinuteOfDay(time))
  );
  return candidates.reduce((nearest, candidate) =>
    Math.abs(candidate - reference) < Math.abs(nearest - reference) ? candidate : nearest
  );
}

export type DayGroup<Step> = { dayStart: number; steps: Step[] };

/** Splits steps that are in time order by the local day on which they start. */
export function groupByDay<Step extends { plannedStart: number }>(sortedSteps: Step[]): DayGroup<Step>[] {
  const groups: DayGroup<Step>[] = [];
  for (const step of sortedSteps) {
    const dayStart = getDayStart(step.plannedStart);
    const lastGroup = groups.at(-1);
    if (lastGroup?.dayStart === dayStart) lastGroup.steps.push(step);
    else groups.push({ dayStart, steps: [step] });
  }
  return groups;
}
