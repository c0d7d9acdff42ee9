import type { Clash, Plan, PlanStep } from '../model';

export type MovedStep = { step: PlanStep; previousStart: number };

/** A dish that is under way and now waits longer at a pause point. */
export type WaitingDish = {
  status: 'waiting';
  wait: PlanStep;
  addedMin: number;
  /** The wait exceeds its limit, so `wait` carries the safe instruction. */
  isPastLimit: boolean;
};

export type ShiftPreview = { movedSteps: MovedStep[]; waitingDishes: WaitingDish[]; newClashes: Clash[] };

function getClashKey(clash: Clash): string {
  return `${clash.kind}:${[...clash.stepIds].sort().join()}`;
}

/** What differs for the cook between two plans of one dinner. */
export function buildShiftPreview(previousPlan: Plan, nextPlan: Plan): ShiftPreview {
  const previousStepsById = new Map(previousPlan.steps.map((step) => [step.id, step]));
  const previousClashKeys = new Set(previousPlan.clashes.map(getClashKey));
  const movedSteps: MovedStep[] = [];
  const waitingDishes: WaitingDish[] = [];
  for (const step of nextPlan.steps) {
    const previous = previousStepsById.get(step.id);
    if (step.hold) {
      const addedMin = step.durationMin - (previous?.durationMin ?? 0);
      const isPastLimit = step.durationMin > step.hold.maxWaitMin;
      if (addedMin > 0) waitingDishes.push({ status: 'waiting', wait: step, addedMin, isPastLimit });
    } else if (previous && previous.plannedStart !== step.plannedStart && step.durationMin > 0) {
      movedSteps.push({ step, previousStart: previous.plannedStart });
    }
  }
  const newClashes = nextPlan.clashes.filter((clash) => !previousClashKeys.has(getClashKey(clash)));
  return { movedSteps, waitingDishes, newClashes };
}
