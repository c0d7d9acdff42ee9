import type { CookingMethod, Dish, Step, StepLocation } from '../model';
import { formatDuration } from '../time';

export const METHOD_LABELS: Record<CookingMethod, string> = {
  standard: 'Standard',
  reverseSear: 'Reverse sear',
  slowRoast: 'Slow roast',
};

/** In order of precedence for a dish that uses several. */
const HEAT_SOURCES: readonly (readonly [StepLocation, string])[] = [
  ['oven', 'Oven'],
  ['airFryer', 'Air fryer'],
  ['microwave', 'Microwave'],
  ['stovetop', 'Stovetop'],
];

/** "16 lb", or "2 × 12.5 lb" for several roasts. */
export function formatRoastSize(weightLb: number, roastCount = 1): string {
  return roastCount > 1 ? `${roastCount} × ${weightLb} lb` : `${weightLb} lb`;
}

function describeHeat(steps: Step[]): string {
  for (const [location, label] of HEAT_SOURCES) {
    const heatedSteps = steps.filter((step) => step.location === location);
    if (heatedSteps.length === 0) continue;
    const tempF = heatedSteps[0]?.tempF;
    if (tempF === undefined) return label;
    return location === 'oven' ? `${tempF}°F` : `${label} ${tempF}°F`;
  }
  return 'No cooking';
}

function describeTiming(dish: Dish, servingDaySteps: Step[]): string {
  if (dish.makeAhead) return 'make ahead';
  if (dish.reheat) return 'cook early, reheat';
  if (servingDaySteps.length === 0) return 'the day before';
  return formatDuration(servingDaySteps.reduce((totalMin, step) => totalMin + step.durationMin, 0));
}

/** One line for a list row, such as "16 lb · frozen · 325°F" or "Stovetop · 1 hr". */
export function describeDish(dish: Dish): string {
  if (dish.steps.length === 0) return 'No steps yet';
  const servingDaySteps = dish.steps.filter((step) => step.phase === 'servingDay');
  const heat = describeHeat(servingDaySteps.length > 0 ? servingDaySteps : dish.steps);
  if (dish.weightLb === undefined) return [heat, describeTiming(dish, servingDaySteps)].join(' · ');
  return [
    formatRoastSize(dish.weightLb, dish.roastCount),
    dish.frozen && 'frozen',
    dish.method !== 'standard' && METHOD_LABELS[dish.method].toLowerCase(),
    heat,
  ]
    .filter(Boolean)
    .join(' · ');
}
