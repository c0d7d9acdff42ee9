import { configureDish } from '../catalog';
import type { Dinner, Dish, Hold, Step } from '../model';
import { HOUR_MIN } from '../time';

const MAX_WAIT_MIN = 12 * HOUR_MIN;
const CHILL_MIN = 2 * HOUR_MIN;
const FRIDGE_HOLD: Hold = { kind: 'refrigerated', maxWaitMin: MAX_WAIT_MIN, instruction: 'Keep in the fridge' };
const COUNTER_HOLD: Hold = { kind: 'ambient', maxWaitMin: MAX_WAIT_MIN, instruction: 'Cover and leave on the counter' };

/** The steps of `dish` after the last one that is Done. */
export function getRemainingSteps(dish: Dish, { progress }: Dinner): Step[] {
  return dish.steps.slice(dish.steps.map(({ id }) => progress.steps[id]?.doneAt !== undefined).lastIndexOf(true) + 1);
}

/** Replaces the night for a dish that is served from the refrigerator. */
function createChillStep(dish: Dish): Step {
  return {
    id: `${dish.id}.same-day-chill`,
    dishId: dish.id,
    title: `Chill the ${dish.shortName}`,
    instruction: 'Leave it in the fridge until it is cold and set.',
    durationMin: CHILL_MIN,
    phase: 'servingDay',
    location: 'fridge',
    passive: true,
    pausePoint: true,
    hold: FRIDGE_HOLD,
    isThermometerCheck: false,
  };
}

function moveDishToServingDay(original: Dish, dinner: Dinner): Dish {
  const isUntouched = getRemainingSteps(original, dinner).length === original.steps.length;
  const dish = original.makeAhead && isUntouched ? configureDish(original, { makeAhead: false }) : original;
  const movedSteps = getRemainingSteps(dish, dinner).filter((step) => step.phase === 'dayBefore');
  const lastMoved = movedSteps.at(-1);
  if (!lastMoved) return dish;

  // The catalog leaves food out overnight only where that is safe; the cook's own steps get the refrigerator.
  const staysOut = lastMoved.location === 'counter' && lastMoved.catalogStepKey !== undefined;
  const steps = dish.steps.map((step): Step => {
    if (!movedSteps.includes(step)) return step;
    const pause = step === lastMoved && { pausePoint: true, hold: staysOut ? COUNTER_HOLD : FRIDGE_HOLD };
    return { ...step, ...pause, phase: 'servingDay' };
  });
  const needsChilling =
    lastMoved === dish.steps.at(-1) && lastMoved.location === 'fridge' && lastMoved.durationMin < CHILL_MIN;
  return { ...dish, steps: needsChilling ? [...steps, createChillStep(dish)] : steps };
}

/** Moves the day-before work that is not Done to the serving day. */
export function moveWorkToServingDay(dinner: Dinner): Dinner {
  return { ...dinner, dishes: dinner.dishes.map((dish) => moveDishToServingDay(dish, dinner)) };
}
