import {
  CUSTOM_CATALOG_KEY,
  DEFAULT_GUEST_COUNT,
  type Appliance,
  type ApplianceKind,
  type Dinner,
  type Dish,
  type TemplateId,
} from '../model';
import { FREE_COURSE_COUNT, FREE_DISH_COUNT, FREE_OVEN_COUNT, type PaidFeature } from './features';

type Limit<Subject> = { feature: PaidFeature; freeCount: number; countUses: (subject: Subject) => number };

const DINNER_LIMITS: Limit<Dinner>[] = [
  { feature: 'holidayMenus', freeCount: 0, countUses: ({ templateId }) => (getTemplateFeature(templateId) ? 1 : 0) },
  { feature: 'unlimitedDishes', freeCount: FREE_DISH_COUNT, countUses: ({ dishes }) => dishes.length },
  { feature: 'courses', freeCount: FREE_COURSE_COUNT, countUses: ({ courses }) => courses.length },
  { feature: 'extraOvens', freeCount: FREE_OVEN_COUNT, countUses: countUsedOvens },
  { feature: 'helpers', freeCount: 0, countUses: ({ helpers }) => helpers.length },
  { feature: 'cookTogether', freeCount: 0, countUses: ({ sharedZoneId }) => (sharedZoneId === undefined ? 0 : 1) },
  createDishLimit('customDishes', (dish) => dish.catalogKey === CUSTOM_CATALOG_KEY),
  createDishLimit('smallAppliances', (dish) => getApplianceKindFeature(dish.applianceKind) !== null),
  createDishLimit('roastMethods', (dish) => dish.method !== 'standard'),
  createDishLimit('makeAhead', (dish) => dish.makeAhead),
];

const APPLIANCE_LIMITS: Limit<Appliance[]>[] = [
  {
    feature: 'extraOvens',
    freeCount: FREE_OVEN_COUNT,
    countUses: (appliances) => appliances.filter(({ kind }) => kind === 'oven').length,
  },
  {
    feature: 'smallAppliances',
    freeCount: 0,
    countUses: (appliances) => appliances.filter(({ kind }) => getApplianceKindFeature(kind) !== null).length,
  },
];

/**
 * The paid feature that changing `previous` to `next` needs, or `null` if the change is free.
 * `previous` is `null` for a new or duplicated dinner. A helper's copy of a host's dinner is always free.
 */
export function findDinnerChangeFeature(previous: Dinner | null, next: Dinner): PaidFeature | null {
  if (next.membership) return null;
  // The host's unlock covers a helper's copy only while it stays a copy.
  const ownPrevious = previous?.membership ? null : previous;
  const isScaled = next.guests !== (ownPrevious?.guests ?? DEFAULT_GUEST_COUNT);
  return findExceededFeature(DINNER_LIMITS, ownPrevious, next) ?? (isScaled ? 'guestScaling' : null);
}

/** The paid feature that changing the appliance list from `previous` to `next` needs, or `null` if it is free. */
export function findApplianceChangeFeature(previous: Appliance[], next: Appliance[]): PaidFeature | null {
  return findExceededFeature(APPLIANCE_LIMITS, previous, next);
}

/** The paid feature that applying `templateId` needs. Previews are always free. */
export function getTemplateFeature(templateId: TemplateId | undefined): PaidFeature | null {
  return templateId === undefined || templateId === 'sunday-roast' ? null : 'holidayMenus';
}

/** The paid feature that adding one more dish to `dinner` needs. */
export function getAddDishFeature(dinner: Dinner): PaidFeature | null {
  return dinner.dishes.length < FREE_DISH_COUNT ? null : 'unlimitedDishes';
}

function getApplianceKindFeature(kind: ApplianceKind): PaidFeature | null {
  return kind === 'airFryer' || kind === 'microwave' ? 'smallAppliances' : null;
}

/** Only an increase counts, so data that already exceeds a limit stays editable. */
function findExceededFeature<Subject>(
  limits: Limit<Subject>[],
  previous: Subject | null,
  next: Subject
): PaidFeature | null {
  const exceededLimit = limits.find(({ freeCount, countUses }) => {
    const previousCount = previous === null ? 0 : countUses(previous);
    return countUses(next) > Math.max(freeCount, previousCount);
  });
  return exceededLimit?.feature ?? null;
}

function createDishLimit(feature: PaidFeature, usesFeature: (dish: Dish) => boolean): Limit<Dinner> {
  return { feature, freeCount: 0, countUses: ({ dishes }) => dishes.filter(usesFeature).length };
}

function countUsedOvens({ dishes }: Dinner): number {
  return new Set(dishes.filter((dish) => dish.applianceKind === 'oven').map((dish) => dish.applianceId)).size;
}
