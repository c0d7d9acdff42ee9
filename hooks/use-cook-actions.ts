import { completeStep, extendStep, finishDinner, pushBackDinner, stopCooking } from '@/lib/cooking';
import type { PlanStep } from '@/lib/model';
import { formatTime } from '@/lib/time';
import type { DinnerChange } from '@/store/dinner-actions';

import { useDinnerActions } from './use-dinner-actions';
import { useHourCycle } from './use-hour-cycle';
import { useToast } from './use-toast';

export type CookActions = {
  markDone(step: PlanStep, movesFollowing?: boolean): void;
  addTime(step: PlanStep, minutes: number): void;
  changeServingTime(serveAt: number): void;
  stopAlarms(): void;
  closeDinner(): void;
};

/** The live changes of Cook Mode. Each can be undone, and the cook is told when one moves the serving time. */
export function useCookActions(dinnerId: string): CookActions {
  const { changeDinner } = useDinnerActions();
  const { showToast } = useToast();
  const hourCycle = useHourCycle();

  function applyChange(undoLabel: string, change: DinnerChange): void {
    let movedServeAt: number | undefined;
    const result = changeDinner(
      dinnerId,
      (dinner, appliances, now) => {
        const changed = change(dinner, appliances, now);
        if (changed.serveAt !== dinner.serveAt) movedServeAt = changed.serveAt;
        return changed;
      },
      { undoLabel }
    );
    if (result.status === 'saved' && movedServeAt !== undefined) {
      showToast({ message: `Dinner is now at ${formatTime(movedServeAt, hourCycle)}.` });
    }
  }

  return {
    markDone: ({ id: stepId, title }, movesFollowing) =>
      applyChange(`Done: ${title}`, (dinner, appliances, now) =>
        completeStep(dinner, appliances, { stepId, now, movesFollowing })
      ),
    addTime: ({ id: stepId }, minutes) =>
      applyChange(`Added ${minutes} min`, (dinner, appliances, now) =>
        extendStep(dinner, appliances, { stepId, minutes, now })
      ),
    changeServingTime: (serveAt) =>
      applyChange('New serving time', (dinner, appliances, now) =>
        pushBackDinner(dinner, appliances, { serveAt, now })
      ),
    stopAlarms: () =>
      applyChange('Stopped cooking', (dinner, appliances, now) => stopCooking(dinner, appliances, { now })),
    closeDinner: () => applyChange('Finished', (dinner, appliances, now) => finishDinner(dinner, appliances, { now })),
  };
}
