import { useState } from 'react';

import {
  applySuggestedRoastSize,
  configureDish,
  getSuggestedRoastSize,
  scaleDinner,
  type RoastSize,
} from '@/lib/catalog';
import { getRoastSize, isSameRoastSize, replaceDish } from '@/lib/editing';
import type { Dinner, Dish } from '@/lib/model';

import { useFeatureGate } from './use-feature-gate';
import { useMenuEdits } from './use-menu-edits';

/** A roast whose size before the guest count changed does not match the new count. */
export type RoastChoice = { dish: Dish; previousSize: RoastSize; suggestedSize: RoastSize };

export type GuestScaling = {
  setGuestCount(guestCount: number): void;
  roastChoices: RoastChoice[];
  acceptSuggestedSize(choice: RoastChoice): void;
  keepPreviousSize(choice: RoastChoice): void;
};

export function useGuestScaling(dinner: Dinner): GuestScaling {
  const { runIfUnlocked } = useFeatureGate();
  const { editMenu } = useMenuEdits(dinner.id);
  const [previousSizes, setPreviousSizes] = useState<Record<string, RoastSize | null>>({});
  const isCooking = dinner.status === 'cooking';

  function scaleMenu(guestCount: number): void {
    // Over several taps, the size before the first one is the size that the cook may have bought.
    const sizes = dinner.dishes.map((dish) => [dish.id, previousSizes[dish.id] ?? getRoastSize(dish)]);
    if (!isCooking) setPreviousSizes(Object.fromEntries(sizes));
    editMenu((current) => scaleDinner(current, guestCount, isCooking ? { keepsWeights: true } : {}));
  }

  function resolveChoice(resizedDish: Dish): void {
    editMenu((current) => replaceDish(current, resizedDish));
    setPreviousSizes({ ...previousSizes, [resizedDish.id]: null });
  }

  const roastChoices = dinner.dishes.flatMap((dish) => {
    const previousSize = previousSizes[dish.id] && (dish.isWeightEdited ? getRoastSize(dish) : previousSizes[dish.id]);
    const suggestedSize = previousSize && getSuggestedRoastSize(dish, dinner.guests);
    return suggestedSize && !isSameRoastSize(previousSize, suggestedSize)
      ? [{ dish, previousSize, suggestedSize }]
      : [];
  });

  return {
    setGuestCount: (guestCount) => runIfUnlocked('guestScaling', () => scaleMenu(guestCount)),
    roastChoices,
    acceptSuggestedSize: ({ dish }) => resolveChoice(applySuggestedRoastSize(dish, dinner.guests)),
    keepPreviousSize: ({ dish, previousSize }) => resolveChoice(configureDish(dish, previousSize)),
  };
}
