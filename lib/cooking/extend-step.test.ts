import { buildPlan } from '../scheduling';
import { createCookingThanksgiving, getStepByTitle, getStepStart, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { extendStep } from './extend-step';

const dinner = createCookingThanksgiving();

function extendCheck(minutes, now = getTime(15), subject = dinner) {
  return extendStep(subject, OVENS, { stepId: getStepByTitle(subject, 'Check the turkey').id, minutes, now });
}

function getShiftMin(changed, title) {
  return (getStepStart(changed, title) - getStepStart(dinner, title)) / 60_000;
}

test.each(['Rest the turkey', 'Carve the turkey', 'Make the gravy', 'Bake the rolls'])(
  '+10 at the turkey check moves "%s" 10 minutes later',
  (title) => {
    expect(getShiftMin(extendCheck(10), title)).toBe(10);
  }
);

test('a dish that does not wait for the turkey stays', () => {
  expect(getShiftMin(extendCheck(10), 'Mash the potatoes')).toBe(0);
});

test('the serving time moves by the overrun of the last dish', () => {
  expect(extendCheck(10).serveAt).toBe(getTime(16, 10));
});

test('the serving time stays when every dish still ends by it', () => {
  const withoutRolls = { ...dinner, dishes: dinner.dishes.filter((dish) => dish.shortName !== 'rolls') };
  expect(extendCheck(10, getTime(15), withoutRolls).serveAt).toBe(getTime(16));
});

test('a pan that needs the rack space of the turkey waits for it', () => {
  expect(getShiftMin(extendCheck(15), 'Bake the green bean')).toBe(15);
});

test('the check is due again the extension after the tap', () => {
  expect(getStepByTitle(extendCheck(10, getTime(15, 4)), 'Check the turkey').recheckAt).toBe(getTime(15, 14));
});

test('an overdue check gains the extension from now', () => {
  expect(getStepStart(extendCheck(10, getTime(15, 12)), 'Rest the turkey')).toBe(getTime(15, 22));
});

test('two extensions add up', () => {
  expect(getShiftMin(extendCheck(5, getTime(15, 10), extendCheck(10)), 'Carve the turkey')).toBe(15);
});

test('extending a check that was opened early uses the time gained', () => {
  const opened = markDone(dinner, 'Roast the turkey', getTime(14, 30));
  expect(getShiftMin(extendCheck(10, getTime(14, 31), opened), 'Carve the turkey')).toBe(0);
});

test('an extension adds no temperature clash', () => {
  expect(buildPlan(extendCheck(15), OVENS).clashes.filter((clash) => clash.kind === 'temperature')).toEqual([]);
});

test('a passed check cannot be extended', () => {
  const passed = markDone(dinner, 'Check the turkey', getTime(15, 1));
  expect(extendCheck(10, getTime(15, 2), passed)).toBe(passed);
});
