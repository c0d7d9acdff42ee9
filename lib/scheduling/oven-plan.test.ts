import { DEFAULT_OVEN, type Appliance, type Dinner } from '@/lib/model';
import { formatShortTime } from '@/lib/time';
import { addCustomDish, CONVECTION_OVEN, createMenu, SECOND_OVEN } from '@/test/fixtures/menus';
import { getPlanStep, planDinner } from '@/test/fixtures/plan-steps';
import { findUnreadyOvenSteps } from '@/test/fixtures/plan-validator';

const bake = addCustomDish(createMenu([]), 'bake', [{ durationMin: 30, tempF: 350 }]);

/** Adds a 30-minute dish that leaves the oven `gapMin` before `bake` goes in at 15:15. */
function addEarlierDish(tempF: number, gapMin: number) {
  return addCustomDish(bake, 'early', [{ durationMin: 30, tempF }, { durationMin: 30 + gapMin }]);
}

function listOvenJobs(dinner: Dinner, appliances?: Appliance[]) {
  return planDinner(dinner, appliances)
    .steps.filter((step) => step.location === 'oven' && step.kind !== 'recipe')
    .map((step) => `${formatShortTime(step.plannedStart, 24)} ${step.title}`);
}

describe('oven types', () => {
  test.each([
    ['conventional', 0, 350, 30],
    ['conventional', 25, 325, 30],
    ['gas', -10, 360, 30],
    ['convection', 0, 325, 26],
    ['convection', 25, 300, 26],
  ] as const)('a %s oven with offset %i dials %i°F for %i min', (ovenType, offsetF, dialTempF, durationMin) => {
    const plan = planDinner(bake, [{ ...DEFAULT_OVEN, ovenType, offsetF }]);
    expect(getPlanStep(plan, 'bake.0')).toMatchObject({ tempF: 350, dialTempF, durationMin });
  });

  test('a convection oven preheats in 12 minutes', () => {
    expect(planDinner(bake, [CONVECTION_OVEN]).ovenActions[0]).toMatchObject({ kind: 'preheat', durationMin: 12 });
  });
});

describe('dial changes', () => {
  test('lists the preheat, the take-out and the turn-off', () => {
    expect(listOvenJobs(bake)).toEqual([
      '15:00 Preheat the oven',
      '15:45 Take out the bake',
      '15:45 Turn off the oven',
    ]);
  });

  test('turns the oven up 5 minutes per 25°F before the step that needs it', () => {
    expect(listOvenJobs(addEarlierDish(275, 30))).toContain('15:00 Turn the oven up to 350°F');
  });

  test('turns the oven down at the same rate', () => {
    expect(listOvenJobs(addEarlierDish(450, 30))).toContain('14:55 Turn the oven down to 350°F');
  });

  test('keeps the oven on through 45 idle minutes', () => {
    expect(planDinner(addEarlierDish(350, 45)).ovenActions.map(({ kind }) => kind)).toEqual(['preheat', 'turnOff']);
  });

  test('turns the oven off and preheats again after a longer idle time', () => {
    const kinds = planDinner(addEarlierDish(350, 46)).ovenActions.map(({ kind }) => kind);
    expect(kinds).toEqual(['preheat', 'turnOff', 'preheat', 'turnOff']);
  });

  test('names the oven when there are several', () => {
    expect(listOvenJobs(bake, [DEFAULT_OVEN, SECOND_OVEN])[0]).toBe('15:00 Preheat Main oven');
  });
});

describe('a shared oven', () => {
  function addHotterDish(durationMin: number, gapMin: number) {
    const gapSteps = gapMin > 0 ? [{ durationMin: gapMin }] : [];
    return addCustomDish(bake, 'hotter', [{ durationMin, tempF: 375 }, ...gapSteps]);
  }

  function listSettings(dinner: Dinner) {
    return planDinner(dinner).ovenActions.map(({ tempF }) => tempF);
  }

  test('is turned down when the hotter dish leaves', () => {
    expect(listSettings(addHotterDish(30, 15))).toEqual([375, 350, null]);
  });

  test('is turned up for a hotter dish that joins', () => {
    expect(listSettings(addHotterDish(20, 0))).toEqual([350, 375, null]);
  });

  test('skips no setting at the cost of a cooler dish that is still inside', () => {
    const dishes = [
      ['casserole', { durationMin: 30, tempF: 350 }, { durationMin: 27 }],
      ['rolls', { durationMin: 17, tempF: 375 }, { durationMin: 10 }],
      ['broccoli', { durationMin: 17, tempF: 400 }],
    ] as const;
    const dinner = dishes.reduce((menu, [id, ...steps]) => addCustomDish(menu, id, steps), createMenu([]));
    expect(findUnreadyOvenSteps(planDinner(dinner))).toEqual([]);
  });

  test('keeps a brief setting that lies on the way of a long rise', () => {
    const dishes = [
      ['roast', { durationMin: 60, tempF: 325 }, { durationMin: 40 }],
      ['casserole', { durationMin: 30, tempF: 350 }, { durationMin: 30 }],
      ['rolls', { durationMin: 20, tempF: 375 }, { durationMin: 10 }],
      ['broccoli', { durationMin: 20, tempF: 400 }],
    ] as const;
    const dinner = dishes.reduce(
      (menu, [id, ...steps]) => addCustomDish(menu, id, steps, id === 'roast' ? { category: 'roast' } : {}),
      createMenu([])
    );
    expect(findUnreadyOvenSteps(planDinner(dinner))).toEqual([]);
  });

  test('follows a brief change of temperature within one recipe', () => {
    const steps = [
      { durationMin: 10, tempF: 375 },
      { durationMin: 30, tempF: 350 },
    ];
    expect(listSettings(addCustomDish(createMenu([]), 'pie', steps))).toEqual([375, 350, null]);
  });

  test('is set for the meat, while the other step keeps its own dial temperature', () => {
    const dinner = addCustomDish(createMenu(['whole-turkey']), 'bake', [{ durationMin: 60, tempF: 350 }]);
    expect(getPlanStep(planDinner(dinner), 'bake.0')).toMatchObject({ dialTempF: 350, sharedDialTempF: 325 });
  });

  test('is set for the hotter of two meats', () => {
    const plan = planDinner(createMenu(['boston-butt', ['spiral-ham', { weightLb: 5 }]]));
    expect(getPlanStep(plan, 'spiral-ham.cook')).toMatchObject({ dialTempF: 325, sharedDialTempF: 350 });
  });

  test('is set for the hottest dish when no meat is inside', () => {
    const dinner = addCustomDish(bake, 'hotter', [{ durationMin: 40, tempF: 375 }]);
    expect(getPlanStep(planDinner(dinner), 'bake.0').sharedDialTempF).toBe(375);
  });
});
