import * as z from 'zod/mini';

import type { Dinner, Plan } from '../model';
import { MAX_PARTICIPANT_COUNT } from './limits';
import { helperProgressSchema, type HelperProgress, type StepChange } from './messages';

export const participantSchema = z.extend(z.omit(helperProgressSchema, { changes: true }), {
  /** The `sequence` of the latest step change. Acknowledging a confirmation would cause a revision to confirm. */
  acknowledgedSequence: z.number(),
});

/** The latest progress record that the host has handled from one phone. */
export type Participant = z.infer<typeof participantSchema>;

type ReceivedProgress = {
  participants: Participant[];
  /** The changes that the host has not seen before and that concern the sender's own steps. */
  changes: StepChange[];
};

/**
 * Merges one progress record. Each change is returned once, however often and in whatever order records arrive,
 * so a Done that the host undoes stays undone.
 */
export function receiveProgress(participants: Participant[], plan: Plan, progress: HelperProgress): ReceivedProgress {
  const { changes, ...record } = progress;
  const known = participants.find(({ recordId }) => recordId === progress.recordId);
  const handledSequence = known?.sequence ?? 0;
  if (progress.sequence <= handledSequence || (!known && participants.length >= MAX_PARTICIPANT_COUNT)) {
    return { participants, changes: [] };
  }

  const participant = { ...record, acknowledgedSequence: changes.at(-1)?.sequence ?? known?.acknowledgedSequence ?? 0 };
  const ownStepIds = new Set(plan.steps.filter((step) => step.assigneeId === progress.helperId).map(({ id }) => id));
  return {
    participants: known
      ? participants.map((other) => (other === known ? participant : other))
      : [...participants, participant],
    changes: changes.filter(({ sequence, stepId }) => sequence > handledSequence && ownStepIds.has(stepId)),
  };
}

export function findPhones(participants: Participant[], helperId: string | null): Participant[] {
  return participants.filter((participant) => participant.helperId === helperId && !participant.hasLeft);
}

/** Sets `deviceRecordId` on exactly the helpers who have a phone. Returns `dinner` itself when nothing changes. */
export function markJoinedHelpers(dinner: Dinner, participants: Participant[]): Dinner {
  const helpers = dinner.helpers.map((helper) => {
    const deviceRecordId = findPhones(participants, helper.id)[0]?.recordId;
    return deviceRecordId === helper.deviceRecordId ? helper : { ...helper, deviceRecordId };
  });
  return helpers.every((helper, index) => helper === dinner.helpers[index]) ? dinner : { ...dinner, helpers };
}

export function listAcknowledgements(participants: Participant[]): Record<string, number> {
  return Object.fromEntries(participants.map(({ recordId, acknowledgedSequence }) => [recordId, acknowledgedSequence]));
}

/** At least the current time, so that revisions keep growing on a phone that was restored from a backup. */
export function getNextRevision(revision: number, now: number): number {
  return Math.max(revision + 1, now);
}
