import type { Dinner, Helper, Plan, PlanStep } from '../model';
import { findPhones, type Participant } from './host';
import { MAX_CONFIRMED_STEP_COUNT } from './limits';
import type { Confirmation } from './messages';
import { getStepChecksum } from './schedule-checksum';

/** By `getStepChecksum`, the revision since which every revision has had that step open and unchanged. */
type StepRevisions = Record<string, number>;

/** What the host knows about the alarms on the helpers' phones. */
type HelperAlarms = { participants: Participant[]; stepRevisions: StepRevisions };

/** The steps that ring on a helper's phone, if that helper has one. */
function listAssignedSteps(dinner: Dinner, plan: Plan): PlanStep[] {
  if (dinner.status === 'done') return [];
  return plan.steps.filter((step) => step.assigneeId !== null && step.needsAction && step.doneAt === null);
}

/** The confirmation of a helper's phone that has scheduled the alarms of `plan`, which is based on `revision`. */
export function createConfirmation(dinner: Dinner, plan: Plan, revision: number): Confirmation {
  const steps = listAssignedSteps(dinner, plan)
    .filter((step) => step.assigneeId === dinner.membership?.helperId)
    .slice(0, MAX_CONFIRMED_STEP_COUNT);
  return { revision, stepChecksums: Object.fromEntries(steps.map((step) => [step.id, getStepChecksum(step)])) };
}

/** The step revisions after `plan` has become `revision`. */
export function updateStepRevisions(
  previous: StepRevisions,
  dinner: Dinner,
  plan: Plan,
  revision: number
): StepRevisions {
  const checksums = listAssignedSteps(dinner, plan).map(getStepChecksum);
  return Object.fromEntries(checksums.map((checksum) => [checksum, previous[checksum] ?? revision]));
}

/** A matching checksum is not enough: a step that moved and moved back may have moved on that phone since. */
function hasConfirmedStep({ confirmation }: Participant, step: PlanStep, stepRevisions: StepRevisions): boolean {
  const checksum = confirmation.stepChecksums[step.id];
  return checksum === getStepChecksum(step) && confirmation.revision >= (stepRevisions[checksum] ?? Infinity);
}

/** The open steps of helpers that no phone of theirs is known to ring as `plan` has them. */
function listUnconfirmedSteps(dinner: Dinner, plan: Plan, alarms: HelperAlarms): PlanStep[] {
  return listAssignedSteps(dinner, plan).filter((step) => {
    const phones = findPhones(alarms.participants, step.assigneeId);
    return !phones.some((phone) => hasConfirmedStep(phone, step, alarms.stepRevisions));
  });
}

/** The plan that the host's alarms follow: each step that no helper's phone has confirmed is the host's own. */
export function unassignUnconfirmedSteps(dinner: Dinner, plan: Plan, alarms: HelperAlarms): Plan {
  const unconfirmedSteps = new Set(listUnconfirmedSteps(dinner, plan, alarms));
  const steps = plan.steps.map((step) => (unconfirmedSteps.has(step) ? { ...step, assigneeId: null } : step));
  return { ...plan, steps };
}

/** The joined helpers who lack an alarm of `plan`, or still have one for a step that is no longer theirs. */
export function findOutdatedHelpers(dinner: Dinner, plan: Plan, alarms: HelperAlarms): Helper[] {
  const unconfirmedSteps = listUnconfirmedSteps(dinner, plan, alarms);
  const assigneeIdsByStepId = new Map(plan.steps.map((step) => [step.id, step.assigneeId]));

  function hasFormerStep({ helperId, confirmation }: Participant): boolean {
    return Object.keys(confirmation.stepChecksums).some((stepId) => assigneeIdsByStepId.get(stepId) !== helperId);
  }

  return dinner.helpers.filter(({ id }) => {
    const phones = findPhones(alarms.participants, id);
    if (phones.length === 0) return false;
    return unconfirmedSteps.some((step) => step.assigneeId === id) || phones.every(hasFormerStep);
  });
}
