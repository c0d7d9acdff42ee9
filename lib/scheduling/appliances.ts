import { DEFAULT_OVEN, DEFAULT_RACK_SLOTS, DEFAULT_STOVETOP, type Appliance, type Dish, type Step } from '../model';

const BURNER_COUNT = 4;

export function getStovetop(appliances: Appliance[]): Appliance {
  return appliances.find((appliance) => appliance.kind === 'stovetop') ?? DEFAULT_STOVETOP;
}

/** The appliance of `step`: the dish's own if it is of the right kind, otherwise the first one of that kind. */
export function getStepAppliance(step: Step, dish: Dish, appliances: Appliance[]): Appliance | null {
  const kind = step.location;
  if (kind === 'counter' || kind === 'fridge') return null;
  if (kind === 'stovetop') return getStovetop(appliances);
  return (
    appliances.find((appliance) => appliance.kind === kind && appliance.id === dish.applianceId) ??
    appliances.find((appliance) => appliance.kind === kind) ??
    (kind === 'oven'
      ? DEFAULT_OVEN
      : { id: kind, name: kind === 'airFryer' ? 'Air fryer' : 'Microwave', kind, offsetF: 0 })
  );
}

export function getCapacity(appliance: Appliance): number {
  if (appliance.kind === 'oven') return appliance.rackSlots ?? DEFAULT_RACK_SLOTS;
  return appliance.kind === 'stovetop' ? BURNER_COUNT : 1;
}

export function getSlotCount(step: Step, appliance: Appliance | null): number {
  if (!appliance) return 0;
  return appliance.kind === 'oven' ? (step.rackSlots ?? 1) : 1;
}
