import plur from 'plur';

import { moveDishesOffAppliance } from '../editing';
import { getDishName, type Appliance, type Dinner, type OvenType } from '../model';
import { getCapacity, getDialTempF } from '../scheduling';
import { omitAppliance } from './appliance-list';

const EXAMPLE_TEMP_F = 350;
const MAX_NAMED_DISH_COUNT = 3;

export const OVEN_TYPE_LABELS: Record<OvenType, string> = {
  conventional: 'Conventional',
  convection: 'Convection',
  gas: 'Gas',
};

function describeOffset(offsetF: number): string {
  return offsetF === 0 ? 'runs true' : `runs ${Math.abs(offsetF)}°F ${offsetF > 0 ? 'hot' : 'cool'}`;
}

/** "Gas · runs 25°F hot · 4 slots". */
export function describeAppliance(appliance: Appliance): string {
  if (appliance.kind !== 'oven') return 'One dish at a time';
  const slotCount = getCapacity(appliance);
  const ovenType = OVEN_TYPE_LABELS[appliance.ovenType ?? 'conventional'];
  return `${ovenType} · ${describeOffset(appliance.offsetF)} · ${slotCount} ${plur('slot', slotCount)}`;
}

/** An example of the effect of the oven's type and offset. */
export function describeDialExample(oven: Appliance): string {
  return `For a ${EXAMPLE_TEMP_F}°F recipe, you’ll set the dial to ${getDialTempF(EXAMPLE_TEMP_F, oven)}°F.`;
}

/** Says which dishes of `dinners` move when `deleted` leaves `appliances`, and where to; `null` if none does. */
export function describeDishMoves(dinners: Dinner[], deleted: Appliance, appliances: Appliance[]): string | null {
  const remainingAppliances = omitAppliance(appliances, deleted);
  const dishes = dinners
    .filter((dinner) => !dinner.membership)
    .flatMap((dinner) => moveDishesOffAppliance(dinner, deleted, remainingAppliances).movedDishes);
  if (dishes.length === 0) return null;

  const dishNames = [...new Set(dishes.map(getDishName))];
  const subject = dishNames.length > MAX_NAMED_DISH_COUNT ? `${dishNames.length} dishes` : dishNames.join(', ');
  const targetNames = dishes.map(
    (dish) => remainingAppliances.find(({ id }) => id === dish.applianceId && dish.applianceKind !== 'stovetop')?.name
  );
  return `${subject} will move to ${[...new Set(targetNames)].map((name) => name ?? 'the stovetop').join(' or ')}.`;
}
