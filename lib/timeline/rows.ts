import type { Dinner, PlanStep } from '../model';
import { countCalendarDays, groupByDay } from '../time';

/** The moment at which a course is on the table. */
export type Serving = { id: string; title: string; plannedStart: number };

type CardPosition = { isFirst: boolean; isLast: boolean };

export type TimelineRow =
  | { type: 'day'; key: string; dayStart: number; caption: string }
  | ({ type: 'step'; key: string; step: PlanStep } & CardPosition)
  | ({ type: 'serving'; key: string; serving: Serving } & CardPosition);

/** One serving for each serve-up in `steps`. */
export function listServings({ courses }: Dinner, steps: PlanStep[]): Serving[] {
  return steps
    .filter((step) => step.kind === 'serveUp')
    .map(({ id, courseId, plannedEnd }) => {
      const courseName = courses.length > 1 ? courses.find((course) => course.id === courseId)?.name : undefined;
      return {
        id: `${id}.served`,
        title: courseName ? `Serve: ${courseName}` : 'Dinner is served',
        plannedStart: plannedEnd,
      };
    });
}

function describeDay(dayStart: number, serveAt: number): string {
  const dayCount = countCalendarDays(dayStart, serveAt);
  if (dayCount > 1) return `${dayCount} days before`;
  if (dayCount === 1) return 'The day before';
  return dayCount === 0 ? 'On the day' : 'After midnight';
}

/** A heading for each day, followed by that day's steps and servings in time order. */
export function buildTimelineRows(dinner: Dinner, steps: PlanStep[]): TimelineRow[] {
  const entries: (Serving | PlanStep)[] = [...listServings(dinner, steps), ...steps];
  entries.sort((a, b) => a.plannedStart - b.plannedStart);
  return groupByDay(entries).flatMap(({ dayStart, steps: dayEntries }): TimelineRow[] => [
    { type: 'day', key: `day-${dayStart}`, dayStart, caption: describeDay(dayStart, dinner.serveAt) },
    ...dayEntries.map((entry, index): TimelineRow => {
      const position = { key: entry.id, isFirst: index === 0, isLast: index === dayEntries.length - 1 };
      return 'kind' in entry
        ? { type: 'step', step: entry, ...position }
        : { type: 'serving', serving: entry, ...position };
    }),
  ]);
}
