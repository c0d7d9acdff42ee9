import { buildPlan } from '../scheduling';
import {
  createCookingThanksgiving,
  getCookStateAt,
  getStepByTitle,
  getStepStart,
  markDone,
} from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { getEarliestServeAt, pushBackDinner } from './push-back';
import { buildShiftPreview } from './shift-preview';

const dinner = createCookingThanksgiving();

function pushBack(serveAt, now, subject = dinner) {
  return pushBackDinner(subject, OVENS, { serveAt, now });
}

function getTurkeyWait(pushed) {
  const { waitingDishes } = buildShiftPreview(buildPlan(dinner, OVENS), buildPlan(pushed, OVENS));
  return waitingDishes.find(({ wait }) => wait.dishName === 'Whole turkey');
}

function getDialSteps(subject, from) {
  return buildPlan(subject, OVENS)
    .steps.filter((step) => step.dishId === null && step.location === 'oven' && step.plannedStart >= from)
    .map((step) => [step.kind, step.plannedStart]);
}

test('a dish that has not started moves by the delta', () => {
  expect(getStepStart(pushBack(getTime(16, 30), getTime(12)), 'Boil the potatoes')).toBe(getTime(15, 30));
});

test('a roast in the oven comes out as planned', () => {
  expect(getStepStart(pushBack(getTime(16, 30), getTime(12)), 'Take out the turkey')).toBe(getTime(15, 5));
});

test('the preview shows the roast waiting after its rest', () => {
  const waiting = getTurkeyWait(pushBack(getTime(16, 30), getTime(12)));
  expect(waiting).toMatchObject({ addedMin: 30, isPastLimit: false, wait: { plannedStart: getTime(15, 35) } });
});

test('a dish has the status waiting during its wait', () => {
  const pushed = markDone(pushBack(getTime(16, 30), getTime(12)), 'Check the turkey', getTime(15, 1));
  expect(getCookStateAt(pushed, getTime(15, 40)).statuses.get(getTurkeyWait(pushed).wait.id)).toBe('waiting');
});

test('a wait past its limit says to hold the dish at 140°F', () => {
  expect(getTurkeyWait(pushBack(getTime(18), getTime(12))).wait.title).toBe('Keep hot at 140°F or above');
});

test('a prepared raw turkey waits in the refrigerator', () => {
  expect(getTurkeyWait(pushBack(getTime(16, 30), getTime(11, 16))).wait.location).toBe('fridge');
});

test('an oven that is preheating stays on for a short delay', () => {
  expect(getDialSteps(pushBack(getTime(16, 15), getTime(11, 25)), getTime(11)).slice(0, 2)).toEqual([
    ['preheat', getTime(11, 19)],
    ['turnUp', getTime(15, 20)],
  ]);
});

test('an oven that is preheating is turned off and preheated again for a long delay', () => {
  expect(getDialSteps(pushBack(getTime(18), getTime(11, 25)), getTime(11)).slice(0, 3)).toEqual([
    ['preheat', getTime(11, 19)],
    ['turnOff', getTime(11, 25)],
    ['preheat', getTime(13, 19)],
  ]);
});

test('an earlier serving time is offered after the roast passes early', () => {
  const turkeyOnly = { ...dinner, dishes: dinner.dishes.slice(0, 1) };
  const passed = markDone(
    markDone(turkeyOnly, 'Roast the turkey', getTime(14, 30)),
    'Check the turkey',
    getTime(14, 31)
  );
  expect(getEarliestServeAt(passed, OVENS, { now: getTime(14, 31) })).toBe(getTime(15, 30));
});

test('no earlier serving time is offered while the roast needs all its time', () => {
  expect(getEarliestServeAt(dinner, OVENS, { now: getTime(12) })).toBe(getTime(16));
});

test('serving earlier never shortens the rest of a roast', () => {
  const earlier = pushBack(getTime(15), getTime(12));
  expect(getStepStart(earlier, 'Carve the turkey')).toBe(getStepByTitle(earlier, 'Rest the turkey').plannedEnd);
});
