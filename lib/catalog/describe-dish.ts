import type { CookingMethod, Dish, Step, StepLocation } from '../model';
import { formatDuration } from '../time';

export const METHOD_LABELS: Record<CookingMethod, string> = {
  standard: 'Standard',
  reverseSear: 'Reverse sear',
  slowRoast: 'Slow roast',
};

/** In order of precedence for a dish that uses several. */
const HEAT_SOURCES: readonly (readonly [location: StepLocation, label: string | null])[] = [
  ['oven', null],
  ['airFryer', 'Air fryer'],
  ['microwave', 'Microwave'],
  ['stovetop', 'Stovetop'],
];

/** "16 lb", or "2 × 12.5 lb" for several roasts. */
export function formatRoastSize(weightLb: number, roastCount = 1): string {
  return roastCount > 1 ? `${roastCount} × ${weightLb} lb` : `${weightLb} lb`;
}

function describeHeat(dish: Dish, servingDaySteps: Step[]): (string | null)[] {
  for (const [location, label] of HEAT_SOURCES) {
    const steps = servingDaySteps.filter((step) => step.location === location);
    if (steps.length === 0) continue;
    const tempF = steps[0]?.tempF;
    // A roast's time is its time before the check, as charts state it.
    const timedSteps = steps.filter(
      (step) => step.tempF === tempF && !(step.isThermometerCheck && dish.category === 'roast')
    );
    const duration = formatDuration(timedSteps.reduce((totalMin, step) => totalMin + step.durationMin, 0));
    return [label, tempF === undefined ? duration : `${duration} at ${tempF}°F`];
  }
  return ['No cooking'];
}

/** One line for a list row, such as "16 lb · frozen · 3 hr 26 min at 325°F" or "Stovetop · 45 min". */
export function describeDish(dish: Dish): string {
  if (dish.steps.length === 0) return 'No steps yet';
  const servingDaySteps = dish.steps.filter((step) => step.phase === 'servingDay');
  if (servingDaySteps.length === 0) return 'Made the day before';
  if (dish.makeAhead) return 'Made the day before, then reheated';
  if (dish.reheat) return 'Cooked early, then reheated';
  return [
    dish.weightLb !== undefined && formatRoastSize(dish.weightLb, dish.roastCount),
    dish.frozen && 'frozen',
    dish.method !== 'standard' && METHOD_LABELS[dish.method].toLowerCase(),
    ...describeHeat(dish, servingDaySteps),
  ]
    .filter(Boolean)
    .join(' · ');
}
