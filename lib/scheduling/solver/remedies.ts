import { configureDish, getDishCapabilities, type DishChanges } from '../../catalog';
import type { Remedy } from '../../entitlement';
import type { Appliance, Dish } from '../../model';
import { getStepAppliance } from '../appliances';
import { clearWaits } from '../stored-waits';

/** The appliances that can take over the cooking of `dish`, ovens first. An edited step suits only its own kind. */
export function listOtherAppliances(dish: Dish, appliances: Appliance[]): Appliance[] {
  const ownStep = dish.steps.find((step) => step.location === dish.applianceKind);
  if (!ownStep) return [];
  const ownId = getStepAppliance(ownStep, dish, appliances)?.id;
  const isEdited = dish.steps.some(
    (step) => step.location === dish.applianceKind && (step.isDurationEdited || step.isTempEdited)
  );
  const applianceKinds = isEdited ? [dish.applianceKind] : getDishCapabilities(dish).applianceKinds;
  return appliances
    .filter(({ id, kind }) => id !== ownId && kind !== 'stovetop' && applianceKinds.includes(kind))
    .sort((a, b) => Number(b.kind === 'oven') - Number(a.kind === 'oven'));
}

function listTempChanges(dish: Dish): DishChanges[] {
  return getDishCapabilities(dish)
    .alternateTempsF.filter((tempF) => tempF !== dish.alternateTempF)
    .map((alternateTempF) => ({ alternateTempF }));
}

/** Every allowed way to change `dish`, from the smallest change to the largest. An absent list allows all remedies. */
export function listRemedies(dish: Dish, appliances: Appliance[], allowedRemedies?: readonly Remedy[]): DishChanges[] {
  const { canReheat, canMakeAhead } = getDishCapabilities(dish);
  function keepIfAllowed(remedy: Remedy, changes: DishChanges[]): DishChanges[] {
    return (allowedRemedies?.includes(remedy) ?? true) ? changes : [];
  }
  const applianceChanges = listOtherAppliances(dish, appliances).map(({ id, kind }) => ({
    applianceId: id,
    applianceKind: kind,
  }));
  const earlyChanges = [
    ...keepIfAllowed('reheat', canReheat && !dish.reheat && !dish.makeAhead ? [{ reheat: true }] : []),
    ...keepIfAllowed('makeAhead', canMakeAhead && !dish.makeAhead ? [{ makeAhead: true }] : []),
  ];
  const earlyTempChanges = earlyChanges.flatMap((changes) =>
    listTempChanges({ ...dish, ...changes }).map((tempChange) => ({ ...changes, ...tempChange }))
  );
  return [
    ...keepIfAllowed('otherAppliance', applianceChanges),
    ...keepIfAllowed('alternateTemp', listTempChanges(dish)),
    ...earlyChanges,
    ...keepIfAllowed('alternateTemp', earlyTempChanges),
  ];
}

export function applyRemedy(dish: Dish, changes: DishChanges): Dish {
  return clearWaits(configureDish(dish, changes));
}
