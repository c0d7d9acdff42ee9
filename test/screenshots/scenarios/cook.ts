import { extendStep } from '@/lib/cooking';
import type { Dinner } from '@/lib/model';
import { createCookingThanksgiving, createTemplateDinner, getStep, markDone, OVENS } from '@/test/fixtures/cooking';
import { DEFAULT_NOW, getThanksgivingTime as getTime } from '@/test/times';

import type { Scenario } from '../scenario';

const cooking = createCookingThanksgiving();
const checked = markDone(cooking, 'Check the turkey', getTime(15, 2));
const served = markDone(checked, 'Check the dressing', getTime(15, 42));
const extended = extendStep(cooking, OVENS, {
  stepId: getStep(cooking, 'Check the turkey').id,
  minutes: 10,
  now: getTime(15),
});
const draft = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');

function createScenario(name: string, dinner: Dinner, now: number, buttonName?: RegExp): Scenario {
  return {
    name,
    url: `/dinner/${dinner.id}/${name.startsWith('day-before') ? 'day-before' : 'cook'}`,
    setup: { dinners: [dinner], now, isUnlocked: true },
    prepare: buttonName && ((page) => page.getByRole('button', { name: buttonName }).click()),
  };
}

export const scenarios: Scenario[] = [
  createScenario('cook-idle', cooking, getTime(10, 40)),
  createScenario('cook-preheat', cooking, getTime(11, 20)),
  createScenario('cook-roast', cooking, getTime(12, 30) + 12_000),
  createScenario('cook-check', cooking, getTime(15, 1)),
  createScenario('cook-extended', extended, getTime(15, 4)),
  createScenario('cook-take-out', checked, getTime(15, 5)),
  createScenario('cook-rolls', checked, getTime(15, 22) + 12_000),
  createScenario('cook-late', cooking, getTime(15, 17), /^Done/),
  createScenario('cook-shift', cooking, getTime(12, 30), /Push dinner back/),
  createScenario('cook-ingredients', cooking, getTime(11, 15), /Ingredients/),
  createScenario('cook-served', served, getTime(16, 5)),
  createScenario('cook-stopped', draft, getTime(10)),
  { name: 'cook-bar', url: '/', setup: { dinners: [cooking], now: getTime(12, 30), isUnlocked: true } },
  createScenario('day-before', markDone(draft, 'Move the turkey', DEFAULT_NOW), DEFAULT_NOW),
  createScenario('day-before-empty', sundayRoast, DEFAULT_NOW),
];
