import fc from 'fast-check';

import { extendStep, startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN, moveServingTime, type Appliance, type Dinner } from '@/lib/model';
import { resolveAllClashes, type ResolveOptions } from '@/lib/scheduling';
import { kitchenArbitrary } from '@/test/fixtures/kitchens';
import { addCustomDish, createMenu, createTemplateDinner, OVENS, SECOND_OVEN } from '@/test/fixtures/menus';
import { editStep, formatStepSpan, planDinner } from '@/test/fixtures/plan-steps';
import { findDishViolations, findTemperatureConflicts } from '@/test/fixtures/plan-validator';
import { getThanksgivingTime } from '@/test/times';
import { describeSuggestion, ignoreClash, restoreClash, suggestClashFix } from '.';
const turkeyAndRolls = createMenu([['whole-turkey', { weightLb: 16 }], 'dinner-rolls']);
const tenderloin = createMenu(['beef-tenderloin', 'scalloped-potatoes']);

function suggestFirstFix(dinner: Dinner, appliances: Appliance[] = OVENS, options?: ResolveOptions) {
  return suggestClashFix(dinner, appliances, planDinner(dinner, appliances).clashes[0]!, options);
}

function getFirstFix(dinner: Dinner, appliances?: Appliance[], options?: ResolveOptions) {
  const suggestion = suggestFirstFix(dinner, appliances, options);
  if (suggestion.kind !== 'fix') throw new Error('Expected a fix for the first clash.');
  return { ...suggestion, text: describeSuggestion(suggestion, dinner, 12) };
}

describe('a temperature clash', () => {
  test('moves the rolls into the rest of the turkey', () => {
    const { strategy, plan, text } = getFirstFix(turkeyAndRolls);
    expect({ strategy, text, clashes: plan.clashes }).toEqual({
      strategy: 'restWindow',
      text: 'Bake them at 3:15 while it rests.',
      clashes: [],
    });
    expect([formatStepSpan(plan, 'whole-turkey.cook'), formatStepSpan(plan, 'dinner-rolls.cook')]).toEqual([
      '11:34-15:00',
      '15:15-15:35',
    ]);
  });

  test('bakes the rolls at 3:15 in the Thanksgiving template and changes no other dish', () => {
    const thanksgiving = createTemplateDinner('thanksgiving');
    const { dinner, text } = getFirstFix(thanksgiving);
    expect(text).toBe('Bake them at 3:15 while it rests.');
    expect(dinner.dishes.filter((dish) => !thanksgiving.dishes.includes(dish))).toMatchObject([{ shortName: 'rolls' }]);
  });

  test('stores a fix that moves with the serving time', () => {
    const plan = planDinner(moveServingTime(getFirstFix(turkeyAndRolls).dinner, getThanksgivingTime(18)));
    expect(formatStepSpan(plan, 'dinner-rolls.cook')).toBe('17:15-17:35');
  });

  test('starts the roast earlier when its rest must grow', () => {
    const { text } = getFirstFix(createMenu(['whole-turkey', 'roast-potatoes']));
    expect(text).toBe('Roast them at 2:55 while it rests. The turkey goes in 25 min earlier.');
  });

  test('does not start a roast earlier once it is in the oven', () => {
    const dinner = createMenu(['whole-turkey', 'roast-potatoes']);
    expect(suggestFirstFix(dinner, OVENS, { now: getThanksgivingTime(14) }).kind).toBe('none');
  });

  test('without a roast, takes the first matching slot before the time of the dish', () => {
    const menu = addCustomDish(createMenu([]), 'gratin', [{ durationMin: 30, tempF: 350 }]);
    const { strategy, plan } = getFirstFix(addCustomDish(menu, 'toast', [{ durationMin: 10, tempF: 400 }]));
    expect([strategy, formatStepSpan(plan, 'gratin.0')]).toEqual(['matchingSlot', '14:55-15:25']);
  });

  test('uses another oven when no slot fits', () => {
    expect(getFirstFix(tenderloin, [DEFAULT_OVEN, SECOND_OVEN])).toMatchObject({
      strategy: 'otherAppliance',
      text: 'Cook the scalloped potatoes in the second oven instead.',
    });
  });

  test('prefers the rest window to another oven', () => {
    expect(getFirstFix(turkeyAndRolls, [DEFAULT_OVEN, SECOND_OVEN]).strategy).toBe('restWindow');
  });

  test('names what would help when another oven is not allowed', () => {
    const suggestion = suggestFirstFix(tenderloin, [DEFAULT_OVEN, SECOND_OVEN], { allowedRemedies: ['alternateTemp'] });
    expect(describeSuggestion(suggestion, tenderloin, 12)).toBe(
      'No single move fixes this. Fix everything finds a plan for the whole menu.'
    );
  });
});

describe('a lesser clash', () => {
  test('moves the side dish and not the roast', () => {
    const { text } = getFirstFix(createMenu(['whole-turkey', 'mashed-potatoes']));
    expect(text).toBe('Mash the potatoes at 3:25 and keep warm, so your hands are free to carve the turkey.');
  });

  test('fixes gravy that an extended check pushes onto the mashing', () => {
    const now = getThanksgivingTime(15, 2);
    const solved = resolveAllClashes(createMenu(['whole-turkey', 'mashed-potatoes', 'gravy']), OVENS).dinner;
    const extended = extendStep(startCooking(solved, OVENS, { now }), OVENS, {
      stepId: 'whole-turkey.check',
      minutes: 10,
      now,
    });
    expect(planDinner(extended).clashes).toMatchObject([{ kind: 'hands' }]);
    expect(getFirstFix(extended, OVENS, { now }).plan.clashes).toEqual([]);
  });
});

describe('ignoring', () => {
  const clashId = planDinner(turkeyAndRolls).clashes[0]!.id;
  const ignored = ignoreClash(turkeyAndRolls, clashId);

  test('lasts through a change of serving time', () => {
    expect(planDinner(moveServingTime(ignored, getThanksgivingTime(18)))).toMatchObject({
      clashes: [],
      ignoredClashes: [{ id: clashId }],
    });
  });

  test('ends when a step of the clash changes', () => {
    expect(planDinner(editStep(ignored, 'dinner-rolls.cook', { tempF: 400 })).clashes).toHaveLength(1);
  });

  test('can be taken back', () => {
    expect(planDinner(restoreClash(ignored, clashId)).clashes).toHaveLength(1);
  });
});

describe('generated menus', () => {
  const fixes = fc
    .sample(kitchenArbitrary, { seed: 16, numRuns: 40 })
    .flatMap(({ dinner, appliances }) =>
      planDinner(dinner, appliances)
        .clashes.slice(0, 3)
        .map((clash) => suggestClashFix(dinner, appliances, clash))
    )
    .filter((suggestion) => suggestion.kind === 'fix');

  test('an applied fix removes its clash', () => {
    expect(fixes.length).toBeGreaterThan(40);
    for (const { plan, clash } of fixes) {
      const remaining = plan.clashes.filter(
        ({ kind, stepIds }) => kind === clash.kind && clash.stepIds.every((id) => stepIds.includes(id))
      );
      expect(remaining).toEqual([]);
    }
  });

  test('an applied fix adds no temperature clash', () => {
    for (const { plan, previousPlan } of fixes) {
      expect(findTemperatureConflicts(previousPlan)).toEqual(expect.arrayContaining(findTemperatureConflicts(plan)));
    }
  });

  test('an applied fix keeps every holding limit', () => {
    expect(fixes.flatMap(({ dinner, plan }) => findDishViolations(dinner, plan))).toEqual([]);
  });
});
