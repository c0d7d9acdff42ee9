import { extendStep } from '@/lib/cooking';
import type { Dinner } from '@/lib/model';
import { createCookingThanksgiving, createTemplateDinner, getStep, markDone, OVENS } from '@/test/fixtures/cooking';
import { DEFAULT_NOW, getThanksgivingTime as at } from '@/test/times';

import type { Scenario } from '../scenario';

const cooking = createCookingThanksgiving();
const checked = markDone(cooking, 'Check the turkey', at(15, 2));
const served = markDone(checked, 'Check the dressing', at(15, 42));
const extended = extendStep(cooking, OVENS, {
  stepId: getStep(cooking, 'Check the turkey').id,
  minutes: 10,
  now: at(15),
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
  createScenario('cook-idle', cooking, at(10, 40)),
  createScenario('cook-preheat', cooking, at(11, 20)),
  createScenario('cook-roast', cooking, at(12, 30) + 12_000),
  createScenario('cook-check', cooking, at(15, 1)),
  createScenario('cook-extended', extended, at(15, 4)),
  createScenario('cook-take-out', checked, at(15, 5)),
  createScenario('cook-rolls', checked, at(15, 22) + 12_000),
  createScenario('cook-late', cooking, at(15, 17), /^Done/),
  createScenario('cook-shift', cooking, at(12, 30), /Push dinner back/),
  createScenario('cook-ingredients', cooking, at(11, 15), /Ingredients/),
  createScenario('cook-served', served, at(16, 5)),
  createScenario('cook-stopped', draft, at(10)),
  { name: 'cook-bar', url: '/', setup: { dinners: [cooking], now: at(12, 30), isUnlocked: true } },
  createScenario('day-before', markDone(draft, 'Move the turkey', DEFAULT_NOW), DEFAULT_NOW),
  createScenario('day-before-empty', sundayRoast, DEFAULT_NOW),
];
