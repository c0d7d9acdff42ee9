import { getLeftoverReminderAt, isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { countCalendarDays, MINUTE_MS, setMinuteOfDay } from '../time';
import type { AlarmKind } from './alarm';
import type { AlarmEntry } from './alarm-entry';
import { describeAction } from './step-entries';

const START_COOKING_LEAD_MIN = 15;
const MAX_NAMED_DISH_COUNT = 4;

/** The day-before jobs of one calendar day, which is `leadDayCount` days before the dinner. */
type JobDay = { leadDayCount: number; firstJobAt: number; steps: PlanStep[] };

function createReminder(kind: AlarmKind, fireAt: number, action: string, step?: PlanStep): AlarmEntry {
  const stepIds = step ? [step.id] : [];
  return { fireAt, kind, critical: false, dishName: step?.dishName ?? null, action, stepIds, isCompletable: false };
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

export function buildDayBeforeEntries(dinner: Dinner, plan: Plan): AlarmEntry[] {
  return groupJobsByDay(dinner, plan).flatMap((day) => {
    const fireAt = getReminderAt(dinner, day);
    const openJobs = day.steps.filter((step) => step.kind === 'recipe' && step.doneAt === null);
    const hasStepAlarm = dinner.status === 'cooking' && fireAt === day.firstJobAt;
    if (openJobs.length === 0 || hasStepAlarm) return [];

    const dishNames = [...new Set(openJobs.map((step) => step.dishName))];
    const unnamedCount = dishNames.length - MAX_NAMED_DISH_COUNT;
    const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
    const action = `Get ahead today: ${dishNames.slice(0, MAX_NAMED_DISH_COUNT).join(', ')}${suffix}`;
    return [createReminder('dayBefore', fireAt, action)];
  });
}

function buildStartCookingEntries(firstStep: PlanStep): AlarmEntry[] {
  const leadAt = firstStep.plannedStart - START_COOKING_LEAD_MIN * MINUTE_MS;
  const request = 'Tap Start cooking to turn on your alarms.';
  return [
    createReminder('startCooking', leadAt, `The first step is in ${START_COOKING_LEAD_MIN} minutes. ${request}`),
    createReminder('startCooking', firstStep.plannedStart, `${describeAction(firstStep)}. ${request}`, firstStep),
  ];
}

/** The reminders that replace step alarms until the host starts cooking. `openSteps` are own steps that are not Done. */
export function buildDraftEntries(openSteps: PlanStep[]): AlarmEntry[] {
  const stepReminders = openSteps
    .filter((step) => step.kind === 'repeat' || (step.kind === 'recipe' && step.phase === 'thaw'))
    .map((step) => createReminder(step.phase === 'thaw' ? 'thaw' : 'step', step.plannedStart, step.title, step));
  const firstStep = openSteps.find((step) => step.phase === 'servingDay');
  return [...stepReminders, ...(firstStep ? buildStartCookingEntries(firstStep) : [])];
}

export function buildLeftoversEntry(dinner: Dinner): AlarmEntry {
  const action = 'Put the leftovers away. Pack them in shallow containers and refrigerate them now.';
  return createReminder('leftovers', getLeftoverReminderAt(dinner), action);
}
