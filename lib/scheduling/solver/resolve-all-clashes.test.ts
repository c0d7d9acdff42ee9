import { configureDish, getTemplate, scaleDinner } from '@/lib/catalog';
import { startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN, TEMPLATE_IDS, type Dinner, type Dish } from '@/lib/model';
import {
  addCustomDish,
  AIR_FRYER,
  CONVECTION_OVEN,
  createMenu,
  createTemplateDinner,
  OVENS,
  SECOND_OVEN,
} from '@/test/fixtures/menus';
import { editStep, formatStepSpan, getPlanStep, planDinner } from '@/test/fixtures/plan-steps';
import { findViolations } from '@/test/fixtures/plan-validator';
import { getThanksgivingTime } from '@/test/times';
import { listOtherAppliances, resolveAllClashes } from '..';
const thanksgiving = createMenu(
  getTemplate('thanksgiving').dishKeys.map((key) =>
    key === 'whole-turkey' ? [key, { weightLb: 16, frozen: true }] : key
  )
);
/** The potatoes need 100 minutes at 350°F and the tenderloin 425°F, which no wait reconciles. */
const tenderloin = createMenu(['beef-tenderloin', 'scalloped-potatoes']);

function listChangedDishes({ dishes }: Dinner) {
  return dishes.filter(
    (dish) => dish.reheat || dish.makeAhead || dish.alternateTempF || dish.applianceId === SECOND_OVEN.id
  );
}

describe.each([DEFAULT_OVEN, CONVECTION_OVEN])('one cook and one $ovenType oven', (oven) => {
  test.each(TEMPLATE_IDS)('resolves the %s template by waits alone', (templateId) => {
    const { dinner, unresolvedClashes } = resolveAllClashes(createTemplateDinner(templateId), [oven], {
      allowedRemedies: [],
    });
    expect(unresolvedClashes).toEqual([]);
    expect(findViolations(dinner, planDinner(dinner, [oven]), [oven])).toEqual([]);
  });
});

describe('waits', () => {
  test('leaves the turkey alone, bakes the rolls in its rest, and puts gravy, mashing and carving in a row', () => {
    const plan = planDinner(resolveAllClashes(thanksgiving, OVENS).dinner);
    const stepIds = [
      'whole-turkey.cook',
      'dinner-rolls.cook',
      'gravy.cook',
      'mashed-potatoes.mash',
      'whole-turkey.carve',
    ];
    expect(stepIds.map((stepId) => formatStepSpan(plan, stepId))).toEqual([
      '11:34-15:00',
      '15:15-15:35',
      '15:10-15:25',
      '15:25-15:35',
      '15:35-15:45',
    ]);
  });

  test('returns a dinner without clashes as it is', () => {
    const dinner = createMenu(['whole-turkey']);
    expect(resolveAllClashes(dinner, OVENS).dinner).toBe(dinner);
  });

  test('delays a dish into the serve-up only when that helps', () => {
    const { dinner } = resolveAllClashes(createMenu(['whole-turkey', 'gravy', 'buttered-peas']), OVENS);
    expect(formatStepSpan(planDinner(dinner), 'buttered-peas.cook')).toBe('15:35-15:45');
  });

  test('drops a stored wait that the menu no longer needs', () => {
    const stale = editStep(createMenu(['whole-turkey', 'gravy', 'corn-pudding']), 'corn-pudding.cook', { waitMin: 90 });
    expect(formatStepSpan(planDinner(resolveAllClashes(stale, OVENS).dinner), 'corn-pudding.cook')).toBe('14:55-15:45');
  });

  test('staggers day-before work between 8 am and 9 pm', () => {
    const menu = createMenu(['pumpkin-pie', 'pecan-pie', 'apple-pie', 'carrot-cake', 'cheesecake', 'gingerbread']);
    const { dinner } = resolveAllClashes(menu, OVENS);
    expect(findViolations(dinner, planDinner(dinner), OVENS)).toEqual([]);
    expect(planDinner(dinner).steps[0]!.plannedStart).toBeGreaterThanOrEqual(new Date(2027, 10, 24, 8).getTime());
  });

  test('keeps hot food off the heat for at most 2 hours, whatever its own limit allows', () => {
    const hold = { kind: 'covered', maxWaitMin: 600, instruction: 'Cover' } as const;
    const menu = addCustomDish(createMenu([]), 'early', [{ durationMin: 20, tempF: 450, hold }]);
    const dinner = addCustomDish(menu, 'long', [{ durationMin: 120, tempF: 325 }]);
    expect(resolveAllClashes(dinner, OVENS).unresolvedClashes).toHaveLength(1);
  });
});

describe('remedies', () => {
  test('uses none when the list is empty', () => {
    const { dinner, unresolvedClashes } = resolveAllClashes(tenderloin, OVENS, { allowedRemedies: [] });
    expect(unresolvedClashes).not.toEqual([]);
    expect(listChangedDishes(dinner)).toEqual([]);
  });

  test.each([
    ['alternateTemp', { alternateTempF: expect.any(Number) }],
    ['reheat', { reheat: true }],
    ['makeAhead', { makeAhead: true }],
    ['otherAppliance', { applianceId: SECOND_OVEN.id }],
  ] as const)('changes one dish when only %s is allowed', (remedy, change) => {
    const { dinner, unresolvedClashes } = resolveAllClashes(tenderloin, [DEFAULT_OVEN, SECOND_OVEN], {
      allowedRemedies: [remedy],
    });
    expect(unresolvedClashes).toEqual([]);
    expect(listChangedDishes(dinner)).toMatchObject([change]);
  });

  test('prefers a new temperature to reheating', () => {
    const changedDishes = listChangedDishes(resolveAllClashes(tenderloin, OVENS).dinner);
    expect(changedDishes.map((dish) => Boolean(dish.reheat || dish.makeAhead))).toEqual([false]);
  });
});

describe('a menu that does not fit', () => {
  const stew = [{ durationMin: 150, tempF: 250 }];

  test('names the dish and resolves the rest', () => {
    const { unresolvedClashes, unplacedDishIds } = resolveAllClashes(addCustomDish(thanksgiving, 'stew', stew), OVENS);
    expect(unplacedDishIds).toEqual(['stew']);
    expect(unresolvedClashes.filter(({ stepIds }) => !stepIds.includes('stew.0'))).toEqual([]);
  });

  test('blames the one dish that cannot change, not the several that it blocks', () => {
    const menu = createMenu(['turkey-breast', 'sweet-potato-casserole', 'sausage-stuffing']);
    const seared = addCustomDish(menu, 'seared', [{ durationMin: 11, tempF: 450 }]);
    const dinner = addCustomDish(seared, 'meringue', [{ durationMin: 40, tempF: 200 }]);
    expect(resolveAllClashes(dinner, OVENS).unplacedDishIds).toEqual(['meringue']);
  });

  test('comes back as it is when no plan is better', () => {
    const dinner = addCustomDish(createMenu(['whole-turkey']), 'stew', stew);
    expect(resolveAllClashes(dinner, OVENS)).toMatchObject({ dinner, unplacedDishIds: ['stew'] });
  });

  test('still resolves the other clashes when the roast is too large for the oven', () => {
    const { unresolvedClashes } = resolveAllClashes(createMenu(['whole-turkey', 'gravy']), [
      { ...DEFAULT_OVEN, rackSlots: 2 },
    ]);
    expect(unresolvedClashes.map(({ kind }) => kind)).toEqual(['rack']);
  });
});

describe('with the time of day', () => {
  test('keeps the start of a thaw that is under way when the roast moves earlier', () => {
    const menu = createMenu([['whole-turkey', { weightLb: 16, frozen: true }], 'roast-potatoes']);
    const plan = planDinner(
      resolveAllClashes(menu, OVENS, { now: getThanksgivingTime(8), allowedRemedies: [] }).dinner
    );
    expect(formatStepSpan(plan, 'whole-turkey.cook')).toBe('11:09-14:35');
    expect(getPlanStep(plan, 'whole-turkey.thaw').plannedStart).toBe(
      getPlanStep(planDinner(menu), 'whole-turkey.thaw').plannedStart
    );
  });

  test('resolves Thanksgiving once the turkey is in the oven', () => {
    const now = getThanksgivingTime(12);
    const { dinner, unresolvedClashes } = resolveAllClashes(startCooking(thanksgiving, OVENS, { now }), OVENS, { now });
    expect(unresolvedClashes).toEqual([]);
    expect(formatStepSpan(planDinner(dinner), 'whole-turkey.cook')).toBe('11:34-15:00');
  });

  test('makes nothing the day before once that day is over', () => {
    const { dinner } = resolveAllClashes(tenderloin, OVENS, {
      now: getThanksgivingTime(8),
      allowedRemedies: ['makeAhead'],
    });
    expect(listChangedDishes(dinner)).toEqual([]);
  });

  test('leaves a cold oven time to preheat', () => {
    const menu = addCustomDish(createMenu([]), 'first', [{ durationMin: 5, tempF: 400 }]);
    const dinner = addCustomDish(menu, 'second', [{ durationMin: 5, tempF: 350 }]);
    expect(resolveAllClashes(dinner, OVENS, { now: getThanksgivingTime(15, 10) }).unresolvedClashes).toEqual([]);
    expect(resolveAllClashes(dinner, OVENS, { now: getThanksgivingTime(15, 11) }).unresolvedClashes).toHaveLength(1);
  });
});

describe('large kitchens', () => {
  const appliances = [DEFAULT_OVEN, SECOND_OVEN, AIR_FRYER];

  function createChristmasFor20() {
    const secondOven = { applianceId: SECOND_OVEN.id, applianceKind: 'oven' } as const;
    const menu = createMenu([
      ['prime-rib', { method: 'reverseSear' }],
      ['roast-potatoes', secondOven],
      ['yorkshire-pudding', secondOven],
      ['honey-roasted-carrots', secondOven],
      ['roasted-brussels-sprouts', { applianceId: AIR_FRYER.id, applianceKind: 'airFryer' }],
      ['braised-red-cabbage', { makeAhead: true }],
      'gravy',
      'horseradish-cream',
      'shrimp-cocktail',
      'pecan-pie',
    ]);
    const starter = { id: 'appetizer', dinnerId: menu.id, name: 'Starter', serveAt: getThanksgivingTime(15) };
    const dessert = { id: 'dessert', dinnerId: menu.id, name: 'Dessert', serveAt: getThanksgivingTime(17, 30) };
    const dishes = menu.dishes.map((dish) =>
      ['appetizer', 'dessert'].includes(dish.category) ? { ...dish, courseId: dish.category } : dish
    );
    return scaleDinner({ ...menu, courses: [...menu.courses, starter, dessert], dishes }, 20);
  }

  test('plans Christmas for 20 with two ovens, an air fryer and three courses without a temperature clash', () => {
    expect(planDinner(createChristmasFor20(), appliances).clashes.map(({ kind }) => kind)).not.toContain('temperature');
  });

  test('resolves that Christmas completely', () => {
    const { dinner } = resolveAllClashes(createChristmasFor20(), appliances);
    expect(findViolations(dinner, planDinner(dinner, appliances), appliances)).toEqual([]);
  });

  test('resolves 18 dishes with two ovens and a helper', () => {
    function assignToHelper(dish: Dish) {
      const moved =
        dish.applianceKind === 'oven'
          ? configureDish(dish, { applianceId: SECOND_OVEN.id, applianceKind: 'oven' })
          : dish;
      return { ...moved, steps: moved.steps.map((step) => ({ ...step, assigneeId: 'helper' })) };
    }
    const menu = createMenu([
      ...getTemplate('thanksgiving').dishKeys,
      ...getTemplate('easter').dishKeys,
      'coleslaw',
      'applesauce',
    ]);
    const dishes = menu.dishes.map((dish, index) => (index < 9 ? dish : assignToHelper(dish)));
    const { dinner } = resolveAllClashes({ ...menu, dishes }, appliances);
    expect(findViolations(dinner, planDinner(dinner, appliances), appliances)).toEqual([]);
  });
});

test.each(['christmas', 'sunday-roast'] as const)(
  '%s makes the gravy during the rest and carves last',
  (templateId) => {
    const { steps } = planDinner(resolveAllClashes(createTemplateDinner(templateId), OVENS).dinner);
    const titles = steps.map((step) => step.title).filter((title) => /^(Carve|Make the gravy)/.test(title));
    expect(titles).toEqual(['Make the gravy', expect.stringMatching(/^Carve/)]);
  }
);

test('a dish with an edited time is not offered an appliance that would discard the edit', () => {
  const edit = { durationMin: 40, isDurationEdited: true };
  const [carrots] = editStep(createMenu(['honey-roasted-carrots']), 'honey-roasted-carrots.cook', edit).dishes;
  expect(listOtherAppliances(carrots, [DEFAULT_OVEN, SECOND_OVEN, AIR_FRYER])).toEqual([SECOND_OVEN]);
});

test('solving a draft keeps a preheat that has started', () => {
  const menu = addCustomDish(createMenu([]), 'tart', [{ durationMin: 20, tempF: 425, waitMin: 20 }]);
  const dinner = addCustomDish(menu, 'salad', [{ durationMin: 20, passive: false }]);
  const crowded = addCustomDish(dinner, 'slaw', [{ durationMin: 10, passive: false }]);
  const [preheat] = planDinner(crowded).ovenActions;
  const solved = resolveAllClashes(crowded, OVENS, { now: preheat.start + 60_000 }).dinner;
  expect([planDinner(solved).clashes, planDinner(solved).ovenActions[0]]).toEqual([[], preheat]);
});
