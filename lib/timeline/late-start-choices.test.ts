import { createMenu, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { findLateStart } from '../fixes';
import { type Dinner, moveServingTime } from '../model';
import { buildPlan } from '../scheduling';
import { addCalendarDays } from '../time';
import { describeLateStartChoice } from './describe-late-start';
import { confirmPastSteps, listLateStartChoices } from './late-start-choices';

const thanksgiving = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');
const EVE_AT_5_PM = addCalendarDays(getTime(17), -1);

function findChoice(dinner: Dinner, now: number, kind: string) {
  return listLateStartChoices(dinner, OVENS, { now }).find((choice) => choice.kind === kind)!;
}

describe('listLateStartChoices', () => {
  it('is empty for a plan that is on time', () => {
    expect(listLateStartChoices(sundayRoast, OVENS, { now: getTime(9) })).toEqual([]);
  });

  it('pushes back to the next quarter hour that works and changes nothing else', () => {
    const now = buildPlan(sundayRoast, OVENS).steps[0]!.plannedStart + 20 * 60_000;
    expect(findChoice(sundayRoast, now, 'pushBack').dinner).toEqual(moveServingTime(sundayRoast, getTime(16, 30)));
  });

  it('keeps the time of day when dinner has to move to another day', () => {
    expect(findChoice(thanksgiving, EVE_AT_5_PM, 'pushBack').dinner.serveAt).toBe(addCalendarDays(getTime(16), 4));
  });

  it('offers both faster thaws before a push back', () => {
    const kinds = listLateStartChoices(thanksgiving, OVENS, { now: EVE_AT_5_PM }).map(({ kind }) => kind);
    expect(kinds).toEqual(['coldWater', 'fromFrozen', 'pushBack']);
  });

  it('offers the faster thaws for a menu that is too large to search', () => {
    const large = createMenu([['whole-turkey', { frozen: true }], ...Array(20).fill('mashed-potatoes')], 12);
    expect(findChoice(large, EVE_AT_5_PM, 'coldWater').fitsServingTime).toBe(true);
  });

  it('says when the cold-water thaw itself starts', () => {
    expect(describeLateStartChoice(findChoice(thanksgiving, EVE_AT_5_PM, 'coldWater'), EVE_AT_5_PM, 12)).toMatch(
      /^Start thawing tomorrow at 3:\d\d AM and still serve tomorrow at 4:00 PM\./
    );
  });

  it.each([getTime(9), getTime(15), getTime(21), addCalendarDays(getTime(12), 40)])(
    'offers only plans that start after %d',
    (now) => {
      const choices = listLateStartChoices(thanksgiving, OVENS, { now });
      expect(choices.map(({ kind }) => kind)).toContain('pushBack');
      expect(choices.filter(({ dinner }) => findLateStart(dinner, buildPlan(dinner, OVENS), now))).toEqual([]);
    }
  );
});

describe('confirmPastSteps', () => {
  it('confirms the thaw and leaves the missed day-before work open', () => {
    const confirmed = confirmPastSteps(thanksgiving, buildPlan(thanksgiving, OVENS), 'thaw', getTime(9));
    expect(findLateStart(confirmed, buildPlan(confirmed, OVENS), getTime(9))?.firstStep.phase).toBe('dayBefore');
  });
});
