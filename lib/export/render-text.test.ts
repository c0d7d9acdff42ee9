import { replaceUserText } from '@/test/fixtures/export';
import { createSolvedThanksgiving } from '@/test/fixtures/menus';

import { DEFAULT_OVEN } from '../model';
import { buildPlan } from '../scheduling';
import { renderPlanText } from './render-text';

const thanksgiving = createSolvedThanksgiving();
const plan = buildPlan(thanksgiving, [DEFAULT_OVEN]);

function renderWithUserText(text: string) {
  const dinner = replaceUserText(thanksgiving, text);
  return renderPlanText(dinner, buildPlan(dinner, [DEFAULT_OVEN]));
}

it('starts with the dinner, its date and its serving time', () => {
  expect(renderPlanText(thanksgiving, plan).split('\n', 2)).toEqual([
    thanksgiving.name,
    'Thursday, November 25 · Serving at 4:00 PM · 12 guests',
  ]);
});

it('has one checkbox line for each step', () => {
  expect(renderPlanText(thanksgiving, plan).match(/^☐/gm)).toHaveLength(plan.steps.length);
});

it('gives a step its time, duration and dial setting', () => {
  expect(renderPlanText(thanksgiving, plan)).toMatch(/^☐ 11:\d\d AM Roast the turkey · 3 hr 26 min · Dial 325°F$/m);
});

it('follows a 24-hour clock', () => {
  expect(renderPlanText(thanksgiving, plan, { hourCycle: 24 })).toContain('☐ 15:45 Serve up');
});

it('leaves markup characters as typed', () => {
  expect(renderWithUserText('Mac & <cheese>')).toContain('Mac & <cheese>');
});

it('keeps a title with a line break on one line', () => {
  expect(renderWithUserText('Stir\n☐ 1:00 PM').match(/^☐/gm)).toHaveLength(plan.steps.length);
});
