import type { AddableApplianceKind } from '../editing';
import { MAX_OVEN_COUNT, type Appliance } from '../model';

const MAX_COUNTS: Record<AddableApplianceKind, number> = { oven: MAX_OVEN_COUNT, airFryer: 1, microwave: 1 };
const ADDABLE_KINDS = ['oven', 'airFryer', 'microwave'] as const;

export function getAddableKinds(appliances: Appliance[]): AddableApplianceKind[] {
  return ADDABLE_KINDS.filter((kind) => appliances.filter((other) => other.kind === kind).length < MAX_COUNTS[kind]);
}

/** Replaces the appliance with the same id, or appends `appliance`. */
export function upsertAppliance(appliances: Appliance[], appliance: Appliance): Appliance[] {
  if (!appliances.some(({ id }) => id === appliance.id)) return [...appliances, appliance];
  return appliances.map((other) => (other.id === appliance.id ? appliance : other));
}

export function omitAppliance(appliances: Appliance[], appliance: Appliance): Appliance[] {
  return appliances.filter(({ id }) => id !== appliance.id);
}
