import { completeStep, extendStep, finishDinner, pushBackDinner, stopCooking } from '@/lib/cooking';
import type { PlanStep } from '@/lib/model';
import type { DinnerChange } from '@/store/dinner-actions';

import { useDinnerActions } from './use-dinner-actions';

type CookActions = {
  markDone(step: PlanStep, movesFollowing?: boolean): void;
  addTime(step: PlanStep, minutes: number): void;
  changeServingTime(serveAt: number): void;
  stopAlarms(): void;
  closeDinner(): void;
};

/** The live changes of Cook Mode. Each can be undone. */
export function useCookActions(dinnerId: string): CookActions {
  const { changeDinner } = useDinnerActions();

  function applyChange(undoLabel: string, change: DinnerChange): void {
    changeDinner(dinnerId, change, { undoLabel });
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
