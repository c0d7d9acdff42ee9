import { createCookingThanksgiving, getStepByTitle, markDone } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';

import { buildPlan } from '../scheduling';
import { listUnattendedSteps } from './unattended-steps';

const cooking = createCookingThanksgiving();

function listTitlesAfterDone(title: string, time: 'plannedStart' | 'plannedEnd') {
  const step = getStepByTitle(cooking, title);
  const dinner = markDone(cooking, title, step.plannedStart);
  return listUnattendedSteps(dinner, buildPlan(dinner, OVENS), step[time]).map((unattended) => unattended.title);
}

test('a bake that was marked Done as it went in is listed', () => {
  expect(listTitlesAfterDone('Bake the rolls', 'plannedStart')).toEqual(['Bake the rolls']);
});

test('it is no longer listed once its time has run out', () => {
  expect(listTitlesAfterDone('Bake the rolls', 'plannedEnd')).toEqual([]);
});

test('a hands-on step that was marked Done is not listed', () => {
  expect(listTitlesAfterDone('Make the gravy', 'plannedStart')).toEqual([]);
});
