import { extendStep, pushBackDinner, startCooking } from '@/lib/cooking';
import type { Dinner } from '@/lib/model';
import { resolveAllClashes } from '@/lib/scheduling';
import { createCookingThanksgiving, getStepByTitle, markDone } from '@/test/fixtures/cooking';
import { createHelperCopy } from '@/test/fixtures/helpers';
import { createSolvedThanksgiving, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { DEFAULT_NOW, getThanksgivingTime as getTime } from '@/test/times';

import { createClicks, type Scenario } from '../scenario';

const cooking = startCooking(createSolvedThanksgiving(), OVENS, { now: getTime(9) });
const checked = markDone(cooking, 'Check the turkey', getTime(15, 2));
const served = markDone(checked, 'Check the dressing', getTime(15, 42));
const extended = extendStep(cooking, OVENS, {
  stepId: getStepByTitle(cooking, 'Check the turkey').id,
  minutes: 10,
  now: getTime(15),
});
const longDelayed = pushBackDinner(checked, OVENS, { serveAt: getTime(18), now: getTime(15, 30) });
const draft = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');
const cookingRoast = startCooking(resolveAllClashes(sundayRoast, OVENS).dinner, OVENS, { now: getTime(9) });
const earlyRoast = markDone(markDone(cookingRoast, 'Roast the chicken', getTime(13, 50)), 'Check the', getTime(13, 52));

function createScenario(name: string, dinner: Dinner, now: number, ...buttonNames: RegExp[]): Scenario {
  return {
    name,
    url: `/dinner/${dinner.id}/${name.startsWith('day-before') ? 'day-before' : 'cook'}`,
    setup: { dinners: [dinner], now, isUnlocked: true },
    prepare: createClicks(...buttonNames),
  };
}

export const scenarios: Scenario[] = [
  createScenario('cook-idle', cooking, getTime(10, 40)),
  createScenario('cook-preheat', cooking, getTime(11, 21) + 30_000),
  createScenario('cook-roast', cooking, getTime(12, 30) + 12_000),
  createScenario('cook-check', cooking, getTime(15, 3)),
  createScenario('cook-extended', extended, getTime(15, 4), /^Check the turkey/),
  createScenario('cook-moved', cooking, getTime(15, 3), /^\+15/),
  createScenario('cook-take-out', checked, getTime(15, 7) + 30_000),
  createScenario('cook-gravy', checked, getTime(15, 22) + 12_000),
  createScenario('cook-overdue', cooking, getTime(11, 44), /^Prepare the turkey/),
  createScenario('cook-clash', createCookingThanksgiving(), getTime(14, 12)),
  createScenario('cook-helper', createHelperCopy(cooking), getTime(14, 40)),
  createScenario(
    'cook-long-wait',
    markDone(longDelayed, 'Check the dressing', getTime(15, 42)),
    getTime(16, 10),
    /^Keep hot.*turkey/
  ),
  createScenario('cook-early-roast', earlyRoast, getTime(13, 59)),
  createScenario('cook-sheet-check-early', cooking, getTime(12, 30), /^Check it early/),
  createScenario('cook-sheet-late', cooking, getTime(15, 19), /^Done/),
  createScenario('cook-sheet-shift', cooking, getTime(12, 30), /Push dinner back/),
  createScenario('cook-sheet-long-wait', checked, getTime(15, 30), /Push dinner back/),
  createScenario('cook-sheet-earlier', earlyRoast, getTime(13, 59), /Serve earlier/),
  createScenario('cook-sheet-ingredients', cooking, getTime(11, 17), /Ingredients/),
  createScenario('cook-served', served, getTime(16, 5)),
  createScenario('cook-stopped', draft, getTime(10)),
  { name: 'cook-bar', url: '/', setup: { dinners: [cooking], now: getTime(12, 30), isUnlocked: true } },
  createScenario('day-before', markDone(draft, 'Move the turkey', DEFAULT_NOW), DEFAULT_NOW),
  createScenario('day-before-cooking', cooking, getTime(10)),
  createScenario('day-before-empty', sundayRoast, DEFAULT_NOW),
];
