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

import { getLatenessMin, reopenStep } from './complete-step';

const dinner = createCookingThanksgiving();

function getStarts(subject) {
  return buildPlan(subject, OVENS).steps.map((step) => [step.id, step.plannedStart]);
}

test('Done early on an ordinary step leaves all times alone', () => {
  expect(getStarts(markDone(dinner, 'Prepare the turkey', getTime(11, 20)))).toEqual(getStarts(dinner));
});

test('Done early on the roast opens its check', () => {
  const state = getCookStateAt(markDone(dinner, 'Roast the turkey', getTime(14, 40)), getTime(14, 40));
  expect(state.current).toMatchObject({ isThermometerCheck: true, plannedStart: getTime(14, 40) });
});

test('a roast that passes early rests longer and is carved on time', () => {
  const passed = markDone(markDone(dinner, 'Roast the turkey', getTime(14, 40)), 'Check the turkey', getTime(14, 42));
  expect([getStepStart(passed, 'Rest the turkey'), getStepStart(passed, 'Carve the turkey')]).toEqual([
    getTime(14, 45),
    getTime(15, 35),
  ]);
});

test('Done late on a hands-on step reports its lateness', () => {
  expect(getLatenessMin(getStepByTitle(dinner, 'Prepare the turkey'), getTime(11, 44))).toBe(10);
});

test('Done late on a hands-on step moves nothing unless asked', () => {
  expect(getStarts(markDone(dinner, 'Prepare the turkey', getTime(11, 44)))).toEqual(getStarts(dinner));
});

test('Done late on the preparation can delay the roast and what waits for it', () => {
  const late = markDone(dinner, 'Prepare the turkey', getTime(11, 44), true);
  const starts = ['Roast the turkey', 'Make the gravy', 'Bake the rolls'].map((title) => getStepStart(late, title));
  expect(starts).toEqual([getTime(11, 44), getTime(15, 40), getTime(15, 25)]);
});

test('a check that passes late starts the full rest from then', () => {
  const late = markDone(dinner, 'Check the turkey', getTime(15, 15));
  expect([getStepStart(late, 'Rest the turkey'), getStepStart(late, 'Carve the turkey')]).toEqual([
    getTime(15, 15),
    getTime(15, 45),
  ]);
});

test('a check that passed on time but is reported late can leave the plan alone', () => {
  expect(getStarts(markDone(dinner, 'Check the turkey', getTime(15, 15), false))).toEqual(getStarts(dinner));
});

test('a repeated Done changes nothing', () => {
  const done = markDone(dinner, 'Prepare the turkey', getTime(11, 20));
  expect(markDone(done, 'Prepare the turkey', getTime(11, 50), true)).toBe(done);
});

test('reopening a step removes its Done mark', () => {
  const done = markDone(dinner, 'Prepare the turkey', getTime(11, 20));
  expect(
    getStepByTitle(reopenStep(done, getStepByTitle(done, 'Prepare the turkey').id), 'Prepare the turkey').doneAt
  ).toBeNull();
});
