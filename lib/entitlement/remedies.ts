import type { PaidFeature } from './features';

const REMEDY_FEATURES = {
  wait: null,
  alternateTemp: null,
  reheat: null,
  makeAhead: 'makeAhead',
  otherAppliance: 'extraOvens',
} as const satisfies Record<string, PaidFeature | null>;

export type Remedy = keyof typeof REMEDY_FEATURES;

/** The paid feature that applying `remedy` needs, or `null` if it is free. */
export function getRemedyFeature(remedy: Remedy): PaidFeature | null {
  return REMEDY_FEATURES[remedy];
}

/** The remedies that the clash solver may use. */
export function getAllowedRemedies(isUnlocked: boolean): Remedy[] {
  const remedies = Object.keys(REMEDY_FEATURES) as Remedy[];
  return remedies.filter((remedy) => isUnlocked || getRemedyFeature(remedy) === null);
}
