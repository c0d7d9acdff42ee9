import { configureDish } from '../catalog';
import { DEFAULT_OVEN, moveServingTime } from '../model';
import { buildPlan } from '../scheduling';
import { createCookingThanksgiving, getStepByTitle, getStepStart } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { stopCooking } from './cooking-status';
import { editDinner } from './edit-dinner';
import { pushBackDinner } from './push-back';

const dinner = createCookingThanksgiving();

function setTurkeyWeight(weightLb, now) {
  const setWeight = (subject) => ({
    ...subject,
    dishes: subject.dishes.map((dish, index) => (index === 0 ? configureDish(dish, { weightLb }) : dish)),
  });
  return editDinner(dinner, OVENS, { now, edit: setWeight });
}

test('a heavier turkey that is already roasting keeps its start and roasts longer', () => {
  const roast = getStepByTitle(setTurkeyWeight(18, getTime(12)), 'Roast the turkey');
  expect([roast.plannedStart, roast.plannedEnd]).toEqual([getTime(11, 34), getTime(15, 24)]);
});

test('a lighter turkey is checked now at the earliest', () => {
  expect(getStepStart(setTurkeyWeight(8, getTime(14, 30)), 'Check the turkey')).toBe(getTime(14, 30));
});

test('an edit never puts an unstarted step in the past', () => {
  expect(getStepStart(setTurkeyWeight(24, getTime(11)), 'Prepare the turkey')).toBe(getTime(11));
});

test('a change of oven type leaves a finished step as it was', () => {
  const nextAppliances = [{ ...DEFAULT_OVEN, ovenType: 'convection' }];
  const edited = editDinner(dinner, OVENS, { now: getTime(12), edit: (subject) => subject, nextAppliances });
  const bake = getStepByTitle(dinner, 'Bake the pumpkin pie');
  expect(buildPlan(edited, nextAppliances).steps.find(({ id }) => id === bake.id)).toMatchObject({
    plannedStart: bake.plannedStart,
    plannedEnd: bake.plannedEnd,
  });
});

test('stopping keeps the real times of a roast that has started', () => {
  const pushed = pushBackDinner(dinner, OVENS, { serveAt: getTime(16, 30), now: getTime(12) });
  expect(getStepStart(stopCooking(pushed, OVENS, { now: getTime(12, 5) }), 'Roast the turkey')).toBe(getTime(11, 34));
});

test('a stopped dinner that gets a new serving time is planned afresh', () => {
  const stopped = stopCooking(dinner, OVENS, { now: getTime(12) });
  const moved = editDinner(stopped, OVENS, {
    now: getTime(12),
    edit: (subject) => moveServingTime(subject, getTime(20)),
  });
  expect(getStepStart(moved, 'Roast the turkey')).toBe(getTime(15, 34));
});
