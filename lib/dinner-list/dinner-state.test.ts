import { createCookingThanksgiving, getStepStart, markDone } from '@/test/fixtures/cooking';
import { createEmptyDinner } from '@/test/fixtures/editing';
import { createHelperCopy } from '@/test/fixtures/helpers';
import { createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { DEFAULT_NOW, getThanksgivingTime } from '@/test/times';

import type { Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { HOUR_MS } from '../time';
import { getDinnerState } from './dinner-state';

const THAW_TITLE = 'Move the turkey';
const dinner = createTemplateDinner('thanksgiving');
const thawStart = getStepStart(dinner, THAW_TITLE);

function getState(subject: Dinner, now: number) {
  return getDinnerState(subject, buildPlan(subject, OVENS), now);
}

it('reports an empty menu', () => {
  expect(getState(createEmptyDinner(), DEFAULT_NOW)).toEqual({ kind: 'emptyMenu' });
});

it('counts down to the thaw', () => {
  expect(getState(dinner, DEFAULT_NOW)).toMatchObject({ kind: 'upcoming', isFirst: true, step: { phase: 'thaw' } });
});

it('reports the thaw as active at its start', () => {
  expect(getState(dinner, thawStart)).toMatchObject({ kind: 'active', step: { phase: 'thaw' } });
});

it('reports a late start when the thaw is not Done', () => {
  expect(getState(dinner, thawStart + HOUR_MS)).toMatchObject({ kind: 'lateStart', step: { phase: 'thaw' } });
});

it('counts down to the day-before work once the thaw is Done', () => {
  expect(getState(markDone(dinner, THAW_TITLE, thawStart), thawStart + HOUR_MS)).toMatchObject({
    kind: 'upcoming',
    isFirst: false,
    step: { phase: 'dayBefore' },
  });
});

it('reports the current step of a cooking dinner', () => {
  const cooking = createCookingThanksgiving();
  expect(getState(cooking, getStepStart(cooking, 'Roast the turkey'))).toMatchObject({ kind: 'active' });
});

describe('on a helper’s copy', () => {
  it('counts down to the helper’s own step, whatever the host has missed', () => {
    expect(getState(createHelperCopy(dinner, ['mashed-potatoes']), getThanksgivingTime(12))).toMatchObject({
      kind: 'upcoming',
      isFirst: true,
      step: { dishName: 'Mashed potatoes' },
    });
  });

  it('does not start the gravy before the host’s check has passed', () => {
    expect(getState(createHelperCopy(dinner, ['gravy']), getThanksgivingTime(15, 55)).kind).toBe('blocked');
  });

  it('reports that no step is assigned', () => {
    expect(getState(createHelperCopy(dinner, []), DEFAULT_NOW)).toEqual({ kind: 'unassigned' });
  });

  it('reports that the helper’s steps are over', () => {
    expect(getState(createHelperCopy(dinner, ['pumpkin-pie']), getThanksgivingTime(17))).toEqual({ kind: 'finished' });
  });
});
