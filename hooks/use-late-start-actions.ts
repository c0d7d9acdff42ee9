import { findDinnerChangeFeature } from '@/lib/entitlement';
import type { Dinner, Plan, StepPhase } from '@/lib/model';
import { formatShortDate, formatTime } from '@/lib/time';
import { confirmPastSteps } from '@/lib/timeline';

import { useDinnerActions } from './use-dinner-actions';
import { useFeatureGate } from './use-feature-gate';
import { useHourCycle } from './use-hour-cycle';
import { useServices } from './use-services';
import { useToast } from './use-toast';
import { useUndo } from './use-undo';

type LateStartActions = {
  /** Replaces the draft with `replanned`. */
  applyReplan(replanned: Dinner): void;
  /** Marks Done the steps of `phase` that the plan puts in the past. */
  confirmPhase(phase: StepPhase): void;
};

/** The changes to a draft that starts in the past. Each is announced in a toast with Undo. */
export function useLateStartActions(dinner: Dinner, plan: Plan): LateStartActions {
  const { editDinner } = useDinnerActions();
  const { runIfUnlocked } = useFeatureGate();
  const { undoLastChange } = useUndo(dinner.id);
  const { showToast } = useToast();
  const { clock } = useServices();
  const hourCycle = useHourCycle();

  function saveEdit(edit: (current: Dinner) => Dinner, message: string): void {
    const result = editDinner(dinner.id, edit, { undoLabel: 'Caught up' });
    if (result.status === 'saved') showToast({ message, onUndo: undoLastChange });
  }

  return {
    applyReplan(replanned) {
      const { serveAt } = replanned;
      const message = `Dinner is on ${formatShortDate(serveAt)} at ${formatTime(serveAt, hourCycle)}.`;
      runIfUnlocked(findDinnerChangeFeature(dinner, replanned), () => saveEdit(() => replanned, message));
    },
    confirmPhase: (phase) =>
      saveEdit((current) => confirmPastSteps(current, plan, phase, clock.now()), 'Marked as done.'),
  };
}
