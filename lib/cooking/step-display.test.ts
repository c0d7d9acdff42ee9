import { buildPlan } from '../scheduling';
import { createCookingThanksgiving, getStepByTitle } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { getDialSettingAt, getStateLabel } from './step-display';

const dinner = createCookingThanksgiving();
const plan = buildPlan(dinner, OVENS);
const bakeRolls = getStepByTitle(dinner, 'Bake the rolls');

test('a step is overdue from the minute in which it ends', () => {
  expect([getTime(15, 34), getTime(15, 35)].map((now) => getStateLabel(bakeRolls, now))).toEqual(['Now', 'Overdue']);
});

test('the dial of a dish follows a shared oven that changes during the step', () => {
  const bakeDressing = getStepByTitle(dinner, 'Bake the dressing');
  const dialSettings = [getTime(15, 1), getTime(15, 20)].map((now) => getDialSettingAt(plan, bakeDressing, now));
  expect(dialSettings).toEqual([325, 375]);
});

test('an overdue step does not show the setting of the dishes after it', () => {
  expect(getDialSettingAt(plan, bakeRolls, getTime(15, 40))).toBeNull();
});
