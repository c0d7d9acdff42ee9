import { DEFAULT_HOLD, type Step, type StepPhase } from '../model';

const PHASE_ORDER: Record<StepPhase, number> = { thaw: 0, dayBefore: 1, servingDay: 2 };

/** Fields without an edit flag. One counts as edited when it differs from the previous catalog step's. */
const EDITABLE_FIELDS = ['title', 'instruction', 'tip', 'passive', 'pausePoint', 'rackSlots'] as const;

function mergeStep(current: Step, previous: Step | undefined, next: Step): Step {
  const merged = { ...next };
  for (const field of EDITABLE_FIELDS) {
    if (previous && current[field] !== previous[field]) Object.assign(merged, { [field]: current[field] });
  }
  if (previous && current.hold?.maxWaitMin !== previous.hold?.maxWaitMin) merged.hold = current.hold;
  if (current.isDurationEdited) Object.assign(merged, { durationMin: current.durationMin, isDurationEdited: true });
  if (current.isTempEdited) Object.assign(merged, { tempF: current.tempF, isTempEdited: true });
  if (current.assigneeId !== undefined) merged.assigneeId = current.assigneeId;
  return merged;
}

function findStep(steps: readonly Step[], stepId: string): Step | undefined {
  return steps.find((step) => step.id === stepId);
}

/** A step that the cook wrote changes day together with the catalog step that follows it. */
function alignPhase(ownStep: Step, followingSteps: Step[], nextSteps: Step[]): Step {
  const anchor = followingSteps.find((step) => step.catalogStepKey !== undefined);
  const nextAnchor = anchor?.phase === ownStep.phase ? findStep(nextSteps, anchor.id) : undefined;
  return nextAnchor ? { ...ownStep, phase: nextAnchor.phase } : ownStep;
}

/** A new step goes to the helper who has the whole dish. */
function getDishAssigneeId(steps: Step[]): string | undefined {
  const assigneeId = steps[0]?.assigneeId;
  return steps.every((step) => step.assigneeId === assigneeId) ? assigneeId : undefined;
}

/** A thermometer check happens in the same pan and at the same temperature as the step before it. */
function alignCheck(step: Step, previousStep: Step | undefined): Step {
  if (!step.isThermometerCheck || previousStep?.location !== step.location) return step;
  return { ...step, tempF: previousStep.tempF, rackSlots: previousStep.rackSlots };
}

type WaitRole = 'none' | 'dayBeforeLead' | 'hold';

function getWaitRole(steps: Step[], step: Step): WaitRole {
  const nextStep = steps[steps.indexOf(step) + 1];
  if (step.phase === 'dayBefore' && nextStep?.phase !== 'dayBefore') return 'dayBeforeLead';
  return step.pausePoint || !nextStep ? 'hold' : 'none';
}

function isWaitValid(current: Step, currentSteps: Step[], step: Step, steps: Step[]): boolean {
  const role = getWaitRole(steps, step);
  if (role === 'none' || role !== getWaitRole(currentSteps, current) || step.phase !== current.phase) return false;
  return role === 'dayBeforeLead' || (current.waitMin ?? 0) <= (step.hold ?? DEFAULT_HOLD).maxWaitMin;
}

function carryWaits(currentSteps: Step[], steps: Step[]): Step[] {
  return steps.map((step) => {
    const current = findStep(currentSteps, step.id);
    if (current?.waitMin === undefined) return step;
    return { ...step, waitMin: isWaitValid(current, currentSteps, step, steps) ? current.waitMin : undefined };
  });
}

/**
 * A three-way merge: applies the cook's edits, which are the differences between `currentSteps` and the catalog's
 * `previousSteps`, to the catalog's `nextSteps`.
 */
export function mergeSteps(currentSteps: Step[], previousSteps: Step[], nextSteps: Step[]): Step[] {
  // Day-before work that was moved to the serving day stays there, unless the new options move steps themselves.
  const keepsPhases = previousSteps.every(({ id, phase }) => (findStep(nextSteps, id)?.phase ?? phase) === phase);
  const steps = currentSteps.flatMap((current, index) => {
    if (current.catalogStepKey === undefined) return [alignPhase(current, currentSteps.slice(index + 1), nextSteps)];
    const next = findStep(nextSteps, current.id);
    if (!next) return [];
    const merged = mergeStep(current, findStep(previousSteps, current.id), next);
    return [keepsPhases ? { ...merged, phase: current.phase } : merged];
  });

  const assigneeId = getDishAssigneeId(currentSteps);
  let insertionIndex = 0;
  for (const next of nextSteps) {
    const index = steps.findIndex((step) => step.id === next.id);
    if (index === -1) steps.splice(insertionIndex, 0, assigneeId === undefined ? next : { ...next, assigneeId });
    insertionIndex = (index === -1 ? insertionIndex : index) + 1;
  }

  steps.sort((first, second) => PHASE_ORDER[first.phase] - PHASE_ORDER[second.phase]);
  const alignedSteps = steps.map((step, index) => alignCheck(step, steps[index - 1]));
  return carryWaits(currentSteps, alignedSteps);
}
