import { produce } from 'immer';

import { completeStep } from '../cooking';
import type { Appliance, Dinner } from '../model';
import { MINUTE_MS } from '../time';
import type { StepChange } from './messages';

/** An older Done changes no times, because the cooks have meanwhile followed the plan as it stood. */
const MAX_RETIMING_AGE_MS = 5 * MINUTE_MS;
/** Retiming builds the plan, so only this many of the latest changes are retimed. */
const MAX_RETIMING_COUNT = 5;

function setDoneAt(dinner: Dinner, stepId: string, doneAt: number | undefined): Dinner {
  return produce(dinner, ({ progress: { steps } }) => {
    const stepProgress = (steps[stepId] ??= {});
    if (doneAt === undefined) delete stepProgress.doneAt;
    else stepProgress.doneAt = doneAt;
  });
}

function isRetimable({ progress }: Dinner, doneAt: number, now: number): boolean {
  return now - doneAt <= MAX_RETIMING_AGE_MS && doneAt >= (progress.pinnedAt ?? -Infinity);
}

/** Applies `changes` in order. Returns `dinner` itself when none has an effect. */
export function applyStepChanges(dinner: Dinner, appliances: Appliance[], changes: StepChange[], now: number): Dinner {
  return changes.reduce((changed, { stepId, kind, doneAt }, index) => {
    const currentDoneAt = changed.progress.steps[stepId]?.doneAt;
    if (kind === 'reopen') return currentDoneAt === doneAt ? setDoneAt(changed, stepId, undefined) : changed;
    if (currentDoneAt !== undefined) return changed;

    const isRetimed = index >= changes.length - MAX_RETIMING_COUNT && isRetimable(changed, doneAt, now);
    // The sender's clock may run ahead of this phone's.
    const retimed = isRetimed ? completeStep(changed, appliances, { stepId, now: Math.min(doneAt, now) }) : changed;
    return setDoneAt(retimed, stepId, doneAt);
  }, dinner);
}
