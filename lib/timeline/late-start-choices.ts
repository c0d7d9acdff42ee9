import { updateStepProgress } from '../cooking';
import { findLateStart, type LateStartOption, suggestServingTimes, suggestThawRescues } from '../fixes';
import { type Appliance, type Dinner, moveServingTime, type Plan, type StepPhase } from '../model';
import { buildPlan, type ResolveOptions } from '../scheduling';
import { floorToMinute } from '../time';

export type LateStartChoice = Pick<LateStartOption, 'dinner' | 'fitsServingTime' | 'movesDayBeforeWork'> & {
  kind: 'coldWater' | 'fromFrozen' | 'sameDay' | 'pushBack';
  /** The start of the first step that is still to come. */
  startAt: number;
};

/** The ways to replan a draft that starts in the past: faster thaws first, then later serving times. */
export function listLateStartChoices(
  dinner: Dinner,
  appliances: Appliance[],
  options: ResolveOptions & { now: number }
): LateStartChoice[] {
  const { now } = options;
  function createChoice(kind: LateStartChoice['kind'], option: LateStartOption): LateStartChoice {
    const nextStep = buildPlan(option.dinner, appliances).steps.find((step) => step.plannedStart >= floorToMinute(now));
    return { ...option, kind, startAt: nextStep?.plannedStart ?? now };
  }
  const rescues = suggestThawRescues(dinner, appliances, options).map((rescue) =>
    createChoice(rescue.thawMethod === 'coldWater' ? 'coldWater' : 'fromFrozen', rescue)
  );
  const servingTimes = suggestServingTimes(dinner, appliances, options).map((option) => {
    if (option.movesDayBeforeWork) return createChoice('sameDay', option);
    // A push back changes only `serveAt`, unless the stored waits would still put a step in the past.
    const moved = moveServingTime(dinner, option.dinner.serveAt);
    const isStillLate = findLateStart(moved, buildPlan(moved, appliances), now) !== null;
    return createChoice('pushBack', isStillLate ? option : { ...option, dinner: moved });
  });
  return [...rescues, ...servingTimes];
}

/** Marks Done every step of `phase` that has started by `now`. */
export function confirmPastSteps(dinner: Dinner, plan: Plan, phase: StepPhase, now: number): Dinner {
  const pastSteps = plan.steps.filter(
    (step) => step.phase === phase && step.plannedStart < now && step.doneAt === null
  );
  return updateStepProgress(dinner, Object.fromEntries(pastSteps.map(({ id }) => [id, { doneAt: now }])));
}
