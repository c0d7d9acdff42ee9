import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { isHeatedStep } from '../scheduling';
import { MINUTE_MS } from '../time';
import { getBlockingChecks } from './blocking-checks';

/** A step that has just started leads the screen for this long, so that the cook sees what its alarm was for. */
const ATTENTION_MS = 3 * MINUTE_MS;
/** A step that ran out without Done is listed as overdue for this long, and then counts as done. */
const OVERDUE_MS = 45 * MINUTE_MS;

export type StepStatus = 'pending' | 'active' | 'done' | 'waiting';

export type CookState = {
  statuses: Map<string, StepStatus>;
  blockingChecks: Map<string, PlanStep>;
  /** The step that most needs this phone's cook. */
  current: PlanStep | null;
  /** The first pending step that needs this phone's cook. */
  next: PlanStep | null;
  /** Other steps within their time, and other unpassed checks, by their end. The host sees the helpers' steps too. */
  running: PlanStep[];
  /** Other steps whose time ran out without Done. Their status is `active`. */
  overdue: PlanStep[];
  /** Every course is served, and no food is left to put in or take out. */
  isServed: boolean;
};

function canBeOverdue(step: PlanStep): boolean {
  return step.kind === 'turnOff' || (step.kind === 'recipe' && step.phase !== 'thaw');
}

function getVisibleEnd(step: PlanStep): number {
  return step.durationMin === 0 ? step.plannedStart + ATTENTION_MS : step.plannedEnd;
}

/** Unattended steps that no longer matter: cooking whose check has opened, or a step off the heat whose successor is over. */
function findSupersededStepIds(plan: Plan, now: number): Set<string> {
  const stepIds = new Set<string>();
  const previousByDishId = new Map<string | null, PlanStep>();
  for (const step of plan.steps) {
    if (step.plannedStart > now) break;
    if (step.kind !== 'recipe' && step.kind !== 'wait') continue;
    const previous = previousByDishId.get(step.dishId);
    const hasMovedOn = step.isThermometerCheck || (previous && !isHeatedStep(previous) && step.plannedEnd <= now);
    if (previous?.passive && hasMovedOn) stepIds.add(previous.id);
    previousByDishId.set(step.dishId, step);
  }
  return stepIds;
}

function getStepStatus(step: PlanStep, now: number, isBlocked: boolean, isSuperseded: boolean): StepStatus {
  if (step.doneAt !== null) return 'done';
  if (isBlocked || now < step.plannedStart) return 'pending';
  if (step.isThermometerCheck) return 'active';
  if (isSuperseded && step.durationMin > 0) return 'done';
  if (now < getVisibleEnd(step)) return step.kind === 'wait' ? 'waiting' : 'active';
  return canBeOverdue(step) && now < step.plannedEnd + OVERDUE_MS ? 'active' : 'done';
}

/** The status of every step at `now`. It depends on timestamps only, so it is right after any absence. */
export function getStepStatuses(
  plan: Plan,
  now: number,
  blockingChecks: Map<string, PlanStep> = getBlockingChecks(plan)
): Map<string, StepStatus> {
  const lastDoneStartByDishId = new Map<string | null, number>();
  for (const step of plan.steps) {
    if (step.doneAt !== null && step.dishId !== null) lastDoneStartByDishId.set(step.dishId, step.plannedStart);
  }
  const supersededIds = findSupersededStepIds(plan, now);
  return new Map(
    plan.steps.map((step) => {
      const hasDoneSuccessor = step.plannedEnd <= (lastDoneStartByDishId.get(step.dishId) ?? -Infinity);
      return [
        step.id,
        getStepStatus(step, now, blockingChecks.has(step.id), hasDoneSuccessor || supersededIds.has(step.id)),
      ];
    })
  );
}

/** Whether a started check needs the thermometer now, and is not between an extension and its recheck. */
export function isCheckDue(step: PlanStep, now: number): boolean {
  return step.isThermometerCheck && step.doneAt === null && now >= (step.recheckAt ?? step.plannedStart);
}

function isOverdue(step: PlanStep, now: number): boolean {
  return !step.isThermometerCheck && now >= getVisibleEnd(step);
}

/** A thaw lasts for days, but needs the cook only at its start. */
function isOpen(step: PlanStep, status: StepStatus | undefined, now: number): boolean {
  if (step.phase === 'thaw' && now >= step.plannedStart + OVERDUE_MS) return false;
  return status === 'active' || status === 'waiting';
}

/** Lower is more urgent. */
function getUrgency(step: PlanStep, now: number): number {
  if (isCheckDue(step, now)) return 0;
  if (!step.needsAction) return 6;
  if (isOverdue(step, now)) return 5;
  if (now < step.plannedStart + ATTENTION_MS) return 1;
  if (step.isThermometerCheck) return 3;
  if (!step.passive) return 2;
  return step.kind === 'wait' ? 6 : 4;
}

/** Among equals, due checks and new steps go in plan order; otherwise the step that started last leads. */
function pickCurrentStep(steps: PlanStep[], now: number): PlanStep | null {
  const topUrgency = Math.min(...steps.map((step) => getUrgency(step, now)));
  const candidates = steps.filter((step) => getUrgency(step, now) === topUrgency);
  return (topUrgency <= 1 ? candidates[0] : candidates.at(-1)) ?? null;
}

/** A caller that reads one plan at many instants passes `blockingChecks`, which do not depend on the time. */
export function getCookState(
  dinner: Dinner,
  plan: Plan,
  now: number,
  blockingChecks: Map<string, PlanStep> = getBlockingChecks(plan)
): CookState {
  const statuses = getStepStatuses(plan, now, blockingChecks);
  const visibleSteps = dinner.membership ? plan.steps.filter((step) => isOwnStep(dinner, step)) : plan.steps;
  const openSteps = visibleSteps.filter((step) => isOpen(step, statuses.get(step.id), now));
  const ownOpenSteps = openSteps.filter((step) => isOwnStep(dinner, step));
  const current = pickCurrentStep(ownOpenSteps, now);
  const otherSteps = openSteps.filter((step) => step !== current);
  const pendingSteps = plan.steps.filter((step) => statuses.get(step.id) === 'pending');
  const hasJobLeft =
    pendingSteps.some((step) => step.needsAction) ||
    openSteps.some((step) => (step.kind === 'takeOut' || step.kind === 'turnOff') && !isOverdue(step, now));
  const serveUps = plan.steps.filter((step) => step.kind === 'serveUp');
  return {
    statuses,
    blockingChecks,
    current,
    next: pendingSteps.find((step) => step.needsAction && isOwnStep(dinner, step)) ?? null,
    running: otherSteps.filter((step) => !isOverdue(step, now)).sort((a, b) => a.plannedEnd - b.plannedEnd),
    overdue: otherSteps.filter((step) => isOverdue(step, now)),
    isServed: !hasJobLeft && serveUps.length > 0 && serveUps.every((step) => statuses.get(step.id) === 'done'),
  };
}

/** Every instant at which `getCookState` can change without an action, in order. */
export function getCookStateChangeTimes(plan: Plan): number[] {
  const times = plan.steps.flatMap((step) => [
    step.plannedStart,
    step.plannedStart + ATTENTION_MS,
    step.plannedEnd,
    step.recheckAt ?? step.plannedEnd,
    canBeOverdue(step) ? step.plannedEnd + OVERDUE_MS : step.plannedEnd,
    step.phase === 'thaw' ? step.plannedStart + OVERDUE_MS : step.plannedStart,
  ]);
  return [...new Set(times)].sort((a, b) => a - b);
}
