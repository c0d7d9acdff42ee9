import { isOwnStep, type AlarmSound, type Dinner, type Plan } from '../model';
import { DAY_MIN, MINUTE_MS } from '../time';
import type { Alarm } from './alarm';
import type { AlarmEntry } from './alarm-entry';
import { mergeEntries } from './merge-entries';
import { buildDayBeforeEntries, buildDraftEntries, buildLeftoversEntries } from './reminder-entries';
import { buildStepEntries } from './step-entries';

/** Whether `dinner` ended so long before `now` that it has no alarm left, which spares building its plan. */
export function isDinnerExpired(dinner: Dinner, now: number): boolean {
  return dinner.courses.every((course) => course.serveAt + DAY_MIN * MINUTE_MS < now);
}

function buildEntries(dinner: Dinner, plan: Plan): AlarmEntry[] {
  const openSteps = plan.steps.filter((step) => step.needsAction && step.doneAt === null && isOwnStep(dinner, step));
  // A copy that was sent as a link or file never learns that the host has started cooking.
  if (dinner.membership) return dinner.status === 'done' ? [] : buildStepEntries(dinner, plan, openSteps);

  if (dinner.dishes.length === 0) return [];
  if (dinner.status === 'done') return buildLeftoversEntries(dinner, plan);
  return [
    ...(dinner.status === 'cooking' ? buildStepEntries(dinner, plan, openSteps) : buildDraftEntries(dinner, openSteps)),
    ...buildDayBeforeEntries(dinner, plan),
    ...buildLeftoversEntries(dinner, plan),
  ];
}

/** Every alarm of `dinner` on this phone, past ones included, ordered by time. */
export function buildDinnerAlarms(dinner: Dinner, plan: Plan, sound: AlarmSound): Alarm[] {
  return mergeEntries(dinner, buildEntries(dinner, plan), sound);
}

export function createTestAlarm(fireAt: number, sound: AlarmSound): Alarm {
  const heading = 'Test alarm';
  const body = 'This is how each step will ring.';
  return {
    id: `test@${fireAt}`,
    fireAt,
    critical: true,
    kind: 'test',
    dinnerId: '',
    stepIds: [],
    completableStepIds: [],
    sound,
    title: `${heading}: ${body}`,
    heading,
    body,
  };
}
