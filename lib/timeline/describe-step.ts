import { CUSTOM_CATALOG_KEY, type Dinner, type Hold, type PlanStep } from '../model';
import { formatDuration } from '../time';

const WAIT_TITLES: Record<Hold['kind'], (food: string) => string> = {
  covered: (food) => `Cover the ${food}`,
  heated: (food) => `Keep the ${food} warm`,
  refrigerated: (food) => `Chill the ${food}`,
  ambient: (food) => `Set the ${food} aside`,
};

/** A title that stands without a detail line, so a wait names its food. A wait past its limit keeps its safety advice. */
export function getShortTitle({ dishes }: Dinner, step: PlanStep): string {
  const { hold } = step;
  const food = hold && dishes.find(({ id }) => id === step.dishId)?.shortName;
  if (!hold || !food) return step.title;
  return step.durationMin > hold.maxWaitMin ? `${step.title}: ${food}` : WAIT_TITLES[hold.kind](food);
}

export function getLocationName({ applianceName, location }: PlanStep): string {
  return applianceName ?? (location === 'fridge' ? 'Fridge' : 'Counter');
}

export function findAssigneeName({ helpers }: Dinner, step: PlanStep): string | undefined {
  return helpers.find(({ id }) => id === step.assigneeId)?.displayName;
}

/** The dish's name where the title may not contain it: on waits, and on steps that the cook wrote or imported. */
export function findDishLabel({ dishes }: Dinner, step: PlanStep): string | null {
  const isCustom = dishes.find(({ id }) => id === step.dishId)?.catalogKey === CUSTOM_CATALOG_KEY;
  return step.kind === 'wait' || (step.kind === 'recipe' && isCustom) ? step.dishName : null;
}

/** "Main oven · 45 min · Sam". */
export function describeStepDetail(dinner: Dinner, step: PlanStep): string {
  const duration = step.durationMin > 0 && formatDuration(step.durationMin);
  const dishLabel = findDishLabel(dinner, step);
  const parts = dishLabel ? [duration, dishLabel] : [getLocationName(step), duration];
  return [...parts, findAssigneeName(dinner, step)].filter(Boolean).join(' · ');
}

/** The step's own setting: "350°F", or "Dial 325°F" where convection or an offset changes it. */
export function formatDialSetting({ tempF, dialTempF }: PlanStep): string | null {
  if (dialTempF === null) return null;
  return dialTempF === tempF ? `${dialTempF}°F` : `Dial ${dialTempF}°F`;
}

export function describeSharedSetting({ sharedDialTempF, isThermometerCheck }: PlanStep): string | null {
  return sharedDialTempF === null || isThermometerCheck ? null : `Shared oven: keep the dial at ${sharedDialTempF}°F`;
}
