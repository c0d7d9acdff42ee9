import * as z from 'zod/mini';

import { getBlockingChecks, isCheckDue, reopenStep } from '../cooking';
import { assignDish } from '../editing';
import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { MAX_STEP_CHANGE_COUNT } from './limits';
import {
  helperProgressSchema,
  type Confirmation,
  type HelperProgress,
  type SharedPlan,
  type StepChange,
} from './messages';
import { toHelperDinner } from './plan-content';
import { applyStepChanges } from './step-changes';

export const replicaSchema = z.object({
  /** `revision` and `sentAt` of the host's plan that the stored dinner is based on. */
  revision: z.number(),
  sentAt: z.number(),
  /** By step id, the Done times that the plan or `progress` accounts for. */
  recordedDoneTimes: z.record(z.string(), z.number()),
  progress: helperProgressSchema,
});

/** What a helper's phone remembers beside the dinner itself. */
export type Replica = z.infer<typeof replicaSchema>;

export type ReplicaUpdate = { replica: Replica; dinner: Dinner };

/** The confirmation of a phone on which no step rings. */
export const EMPTY_CONFIRMATION: Confirmation = { revision: 0, stepChecksums: {} };

function listDoneTimes(dinner: Dinner): Record<string, number> {
  const entries = Object.entries(dinner.progress.steps);
  return Object.fromEntries(
    entries.flatMap(([stepId, { doneAt }]) => (doneAt === undefined ? [] : [[stepId, doneAt]]))
  );
}

function listMissingTimes(times: Record<string, number>, otherTimes: Record<string, number>): [string, number][] {
  return Object.entries(times).filter(([stepId, doneAt]) => otherTimes[stepId] !== doneAt);
}

export function createProgress(recordId: string, helperId: string): HelperProgress {
  return { recordId, helperId, sequence: 1, changes: [], confirmation: EMPTY_CONFIRMATION, hasLeft: false };
}

/** The last record of a phone. It still carries the changes that the host has not acknowledged. */
export function createFinalProgress(progress: HelperProgress): HelperProgress {
  return { ...progress, sequence: progress.sequence + 1, confirmation: EMPTY_CONFIRMATION, hasLeft: true };
}

/**
 * Adds to the progress record every Done that was set or removed in `dinner` since the last call.
 * Returns `replica` itself when there is nothing new to tell the host.
 */
export function recordLocalChanges(replica: Replica, dinner: Dinner): Replica {
  const { progress, recordedDoneTimes } = replica;
  const sequence = progress.sequence + 1;
  const doneTimes = listDoneTimes(dinner);
  const createChanges = (kind: StepChange['kind'], entries: [string, number][]): StepChange[] =>
    entries.map(([stepId, doneAt]) => ({ sequence, stepId, kind, doneAt }));
  const newChanges = [
    ...createChanges('reopen', listMissingTimes(recordedDoneTimes, doneTimes)),
    ...createChanges('done', listMissingTimes(doneTimes, recordedDoneTimes)),
  ];
  if (newChanges.length === 0) return replica;

  const changes = [...progress.changes, ...newChanges].slice(-MAX_STEP_CHANGE_COUNT);
  return { ...replica, recordedDoneTimes: doneTimes, progress: { ...progress, sequence, changes } };
}

/** Returns `replica` itself when its progress record already has `confirmation`. */
export function recordConfirmation(replica: Replica, confirmation: Confirmation): Replica {
  const { progress } = replica;
  if (JSON.stringify(confirmation) === JSON.stringify(progress.confirmation)) return replica;
  return { ...replica, progress: { ...progress, sequence: progress.sequence + 1, confirmation } };
}

/** `adopted` without the Done marks that the helper set between `earlier` and `later`, two states that it replaces. */
export function reopenStepsDoneBetween(adopted: Dinner, earlier: Dinner, later: Dinner): Dinner {
  const stepIds = listMissingTimes(listDoneTimes(later), listDoneTimes(earlier)).map(([stepId]) => stepId);
  return stepIds.reduce((dinner, stepId) => reopenStep(dinner, stepId), adopted);
}

/** The host's plan, with the helper's changes that the host has not acknowledged applied on top. */
export function adoptPlan(progress: HelperProgress, plan: SharedPlan, now: number): ReplicaUpdate {
  const acknowledgedSequence = plan.acknowledgements[progress.recordId] ?? 0;
  const changes = progress.changes.filter(({ sequence }) => sequence > acknowledgedSequence);
  const dinner = applyStepChanges(toHelperDinner(plan, progress.helperId), plan.appliances, changes, now);
  const { revision, sentAt } = plan;
  return {
    dinner,
    replica: { revision, sentAt, recordedDoneTimes: listDoneTimes(dinner), progress: { ...progress, changes } },
  };
}

/** Keeps the menu readable after a share has ended, with no step that rings on this phone. */
export function silenceDinner(dinner: Dinner): Dinner {
  const dishes = dinner.dishes.map((dish) => assignDish(dish, undefined));
  return { ...dinner, dishes, status: dinner.status === 'done' ? 'done' : 'draft' };
}

/** Another cook's thermometer check that is due and that one of this helper's open steps waits for. */
export function findAwaitedCheck(dinner: Dinner, plan: Plan, now: number): PlanStep | undefined {
  const blockingChecks = getBlockingChecks(plan);
  return plan.steps
    .filter((step) => step.doneAt === null && isOwnStep(dinner, step))
    .map((step) => blockingChecks.get(step.id))
    .find((check) => check && !isOwnStep(dinner, check) && isCheckDue(check, now));
}
