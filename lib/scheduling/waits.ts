import { DEFAULT_HOLD, type Dish, type Hold, type Step } from '../model';
import type { DishLayout } from './layout';

/** Day-before work ends by this local time. */
export const DAY_BEFORE_END_MINUTE_OF_DAY = 21 * 60;

const DEFAULT_FRIDGE_HOLD: Hold = { ...DEFAULT_HOLD, kind: 'refrigerated', instruction: 'Cover and refrigerate' };

export function isHeatedStep(step: Pick<Step, 'location'>): boolean {
  return step.location !== 'counter' && step.location !== 'fridge';
}

/** For each step of `dish`, whether the dish may wait after it. Food safety overrides the pause flags. */
export function getWaitPoints(dish: Dish): boolean[] {
  const checkIndex = dish.category === 'roast' ? dish.steps.findIndex((step) => step.isThermometerCheck) : -1;
  const firstHeatedIndex = dish.steps.findIndex(isHeatedStep);
  return dish.steps.map((step, index) => {
    const nextStep = dish.steps[index + 1];
    if (!nextStep || nextStep.phase !== step.phase) return true;
    const isMeatPartlyCooked = firstHeatedIndex !== -1 && index >= firstHeatedIndex && index < checkIndex;
    const staysInOven = step.location === 'oven' && nextStep.location === 'oven';
    return step.pausePoint && !isMeatPartlyCooked && !staysInOven && !nextStep.isThermometerCheck;
  });
}

/** How `dish` is kept after the step at `index`. Without a stated hold, food that has not been heated is refrigerated. */
export function getHold(dish: Dish, index: number): Hold {
  const statedHold = dish.steps[index]?.hold;
  if (statedHold) return statedHold;
  return dish.steps.slice(0, index + 1).some(isHeatedStep) ? DEFAULT_HOLD : DEFAULT_FRIDGE_HOLD;
}

export function isHotHold(hold: Hold): boolean {
  return hold.kind === 'covered' || hold.kind === 'heated';
}

export function getWaitStepId(stepId: string): string {
  return `${stepId}.wait`;
}

/**
 * When the wait after the step at `index` ends. `null` between phases: the night is not a wait, because day-before
 * work ends by putting the food away.
 */
export function getWaitEnd({ steps, serveUpStart }: DishLayout, index: number): number | null {
  const next = steps[index + 1];
  const isWithinPhase = (next?.step.phase ?? 'servingDay') === steps[index]?.step.phase;
  return isWithinPhase ? (next?.start ?? serveUpStart) : null;
}
