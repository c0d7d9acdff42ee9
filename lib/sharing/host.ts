import * as z from 'zod/mini';

import type { Dinner, Helper, Plan } from '../model';
import { MAX_PARTICIPANT_COUNT } from './limits';
import { helperProgressSchema, type HelperProgress, type StepChange } from './messages';
import { getHelperScheduleChecksum } from './schedule-checksum';

export const participantSchema = z.omit(helperProgressSchema, { changes: true });

/** The latest progress record that the host has handled from one phone. */
export type Participant = z.infer<typeof participantSchema>;

export type ReceivedProgress = {
  participants: Participant[];
  /** The changes that the host has not seen before and that concern the sender's own steps. */
  changes: StepChange[];
};

/**
 * Merges one progress record. Each change is returned once, however often and in whatever order records arrive,
 * so a Done that the host undoes stays undone.
 */
export function receiveProgress(participants: Participant[], plan: Plan, progress: HelperProgress): ReceivedProgress {
  const { changes, ...participant } = progress;
  const known = participants.find(({ recordId }) => recordId === progress.recordId);
  const handledSequence = known?.sequence ?? 0;
  if (progress.sequence <= handledSequence || (!known && participants.length >= MAX_PARTICIPANT_COUNT)) {
    return { participants, changes: [] };
  }

  const ownStepIds = new Set(plan.steps.filter((step) => step.assigneeId === progress.helperId).map(({ id }) => id));
  return {
    participants: known
      ? participants.map((other) => (other === known ? participant : other))
      : [...participants, participant],
    changes: changes.filter(({ sequence, stepId }) => sequence > handledSequence && ownStepIds.has(stepId)),
  };
}

function findPhones(participants: Participant[], helper: Helper): Participant[] {
  return participants.filter(({ helperId, hasLeft }) => helperId === helper.id && !hasLeft);
}

/** Sets `deviceRecordId` on exactly the helpers who have a phone. Returns `dinner` itself when nothing changes. */
export function markJoinedHelpers(dinner: Dinner, participants: Participant[]): Dinner {
  const helpers = dinner.helpers.map((helper) => {
    const deviceRecordId = findPhones(participants, helper)[0]?.recordId;
    return deviceRecordId === helper.deviceRecordId ? helper : { ...helper, deviceRecordId };
  });
  return helpers.every((helper, index) => helper === dinner.helpers[index]) ? dinner : { ...dinner, helpers };
}

/** The helpers who have joined, but none of whose phones has confirmed the alarms that `plan` gives them. */
export function findOutdatedHelpers(dinner: Dinner, plan: Plan, participants: Participant[]): Helper[] {
  return dinner.helpers.filter((helper) => {
    const phones = findPhones(participants, helper);
    if (phones.length === 0) return false;
    const checksum = getHelperScheduleChecksum(plan, [helper.id]);
    return phones.every((phone) => phone.scheduleChecksum !== checksum);
  });
}

export function listAcknowledgements(participants: Participant[]): Record<string, number> {
  return Object.fromEntries(participants.map(({ recordId, sequence }) => [recordId, sequence]));
}

/** At least the current time, so that revisions keep growing on a phone that was restored from a backup. */
export function getNextRevision(revision: number, now: number): number {
  return Math.max(revision + 1, now);
}
