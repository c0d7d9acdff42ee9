import { getPutAwayDeadline } from '../cooking';
import { getLeftoverReminderAt, isOwnStep, type Course, type Dinner, type Plan, type PlanStep } from '../model';
import { countCalendarDays, MINUTE_MS, setMinuteOfDay } from '../time';
import type { AlarmKind } from './alarm';
import type { AlarmEntry } from './alarm-entry';
import { createStepEntry } from './step-entries';

const START_COOKING_LEAD_MIN = 15;
const PUT_AWAY_LEAD_MIN = 10;
const MAX_NAMED_DISH_COUNT = 4;

/** The day-before jobs of one calendar day, which is `leadDayCount` days before the dinner. */
type JobDay = { leadDayCount: number; firstJobAt: number; steps: PlanStep[] };

function createReminder(kind: AlarmKind, fireAt: number, action: string): AlarmEntry {
  return { fireAt, kind, critical: false, dishName: null, action, namesDish: false, stepIds: [], isCompletable: false };
}

/** Done steps count, so that ticking a job does not move the reminder to the next job and fire it again. */
function groupJobsByDay(dinner: Dinner, plan: Plan): JobDay[] {
  const days = new Map<number, JobDay>();
  for (const step of plan.steps) {
    if (step.phase !== 'dayBefore' || !isOwnStep(dinner, step)) continue;
    const leadDayCount = countCalendarDays(step.plannedStart, dinner.serveAt);
    const day = days.get(leadDayCount) ?? { leadDayCount, firstJobAt: step.plannedStart, steps: [] };
    day.steps.push(step);
    days.set(leadDayCount, day);
  }
  return [...days.values()];
}

function getReminderAt({ reminderMinuteOfDay }: Dinner, { leadDayCount, firstJobAt }: JobDay): number {
  if (leadDayCount !== 1 || reminderMinuteOfDay === undefined) return firstJobAt;
  return setMinuteOfDay(firstJobAt, reminderMinuteOfDay);
}

/** The chosen time on the day before the dinner, by default that day's first job; `null` when it has no jobs. */
export function getDayBeforeReminderAt(dinner: Dinner, plan: Plan): number | null {
  const day = groupJobsByDay(dinner, plan).find(({ leadDayCount }) => leadDayCount === 1);
  return day ? getReminderAt(dinner, day) : null;
}

/** The chosen time, and the first job too if a chosen time after it would make the cook miss an open job. */
function listReminderTimes(dinner: Dinner, day: JobDay, openJobs: PlanStep[]): number[] {
  const reminderAt = getReminderAt(dinner, day);
  if (dinner.status === 'cooking') return reminderAt === day.firstJobAt ? [] : [reminderAt];
  const missesJob = reminderAt > day.firstJobAt && openJobs.some((step) => step.plannedStart <= reminderAt);
  return missesJob ? [day.firstJobAt, reminderAt] : [reminderAt];
}

export function buildDayBeforeEntries(dinner: Dinner, plan: Plan): AlarmEntry[] {
  return groupJobsByDay(dinner, plan).flatMap((day) => {
    const openJobs = day.steps.filter((step) => step.kind === 'recipe' && step.doneAt === null);
    if (openJobs.length === 0) return [];

    const dishNames = [...new Set(openJobs.map((step) => step.dishName))];
    const unnamedCount = dishNames.length - MAX_NAMED_DISH_COUNT;
    const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
    const action = `Get ahead today: ${dishNames.slice(0, MAX_NAMED_DISH_COUNT).join(', ')}${suffix}`;
    return listReminderTimes(dinner, day, openJobs).map((fireAt) => createReminder('dayBefore', fireAt, action));
  });
}

/** These ring like steps, because no step rings until the host has answered one of them. */
function buildStartCookingEntries(dinner: Dinner, firstStep: PlanStep): AlarmEntry[] {
  const leadAt = firstStep.plannedStart - START_COOKING_LEAD_MIN * MINUTE_MS;
  const request = 'Tap Start cooking to turn on your alarms.';
  const leadAction = `The first step is in ${START_COOKING_LEAD_MIN} minutes. ${request}`;
  const stepEntry = createStepEntry(dinner, firstStep);
  return [
    { ...createReminder('startCooking', leadAt, leadAction), critical: true },
    { ...stepEntry, kind: 'startCooking', action: `${stepEntry.action}. ${request}`, isCompletable: false },
  ];
}

/** The reminders that replace step alarms until the host starts cooking. `openSteps` are own steps that are not Done. */
export function buildDraftEntries(dinner: Dinner, openSteps: PlanStep[]): AlarmEntry[] {
  const stepReminders = openSteps
    .filter((step) => step.kind === 'repeat' || (step.kind === 'recipe' && step.phase === 'thaw'))
    .map((step): AlarmEntry => {
      const kind = step.phase === 'thaw' ? 'thaw' : 'step';
      return { ...createStepEntry(dinner, step), kind, critical: false, isCompletable: false };
    });
  const firstStep = openSteps.find((step) => step.phase === 'servingDay');
  return [...stepReminders, ...(firstStep ? buildStartCookingEntries(dinner, firstStep) : [])];
}

/** Comes shortly before the first perishable dish of `course` has been out for 2 hours. */
function buildPutAwayEntries(dinner: Dinner, plan: Plan, course: Course): AlarmEntry[] {
  const dishes = dinner.dishes.filter((dish) => dish.courseId === course.id);
  const putAway = getPutAwayDeadline({ ...dinner, dishes }, plan);
  if (!putAway) return [];
  const rest = dishes.length > 1 ? ', then the rest of the course' : '';
  const action = `Refrigerate the ${putAway.shortName} within ${PUT_AWAY_LEAD_MIN} minutes${rest}. Food is safe out for only 2 hours.`;
  return [createReminder('leftovers', putAway.deadline - PUT_AWAY_LEAD_MIN * MINUTE_MS, action)];
}

/** Food leaves the heat before it is served, so by the last reminder anything that is still out may be unsafe. */
export function buildLeftoversEntries(dinner: Dinner, plan: Plan): AlarmEntry[] {
  const action =
    'Last call for leftovers. Throw away anything perishable that has been out for over 2 hours, and refrigerate the rest now.';
  return [
    ...dinner.courses.flatMap((course) => buildPutAwayEntries(dinner, plan, course)),
    createReminder('leftovers', getLeftoverReminderAt(dinner), action),
  ];
}
