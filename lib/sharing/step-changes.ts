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

function markStepChange(dinner: Dinner, { stepId, kind, doneAt }: StepChange): Dinner {
  const currentDoneAt = dinner.progress.steps[stepId]?.doneAt;
  if (kind === 'reopen') return currentDoneAt === doneAt ? setDoneAt(dinner, stepId, undefined) : dinner;
  return currentDoneAt === undefined ? setDoneAt(dinner, stepId, doneAt) : dinner;
}

/** Sets and removes the Done marks of `changes`, and moves no step. */
export function markStepChanges(dinner: Dinner, changes: StepChange[]): Dinner {
  return changes.reduce(markStepChange, dinner);
}

/** Applies `changes` in order. Returns `dinner` itself when none has an effect. */
export function applyStepChanges(dinner: Dinner, appliances: Appliance[], changes: StepChange[], now: number): Dinner {
  return changes.reduce((changed, change, index) => {
    const { stepId, kind, doneAt } = change;
    const isNewDone = kind === 'done' && changed.progress.steps[stepId]?.doneAt === undefined;
    const isRetimed = isNewDone && index >= changes.length - MAX_RETIMING_COUNT && isRetimable(changed, doneAt, now);
    if (!isRetimed) return markStepChange(changed, change);

    // The sender's clock may run ahead of this phone's.
    return setDoneAt(completeStep(changed, appliances, { stepId, now: Math.min(doneAt, now) }), stepId, doneAt);
  }, dinner);
}
