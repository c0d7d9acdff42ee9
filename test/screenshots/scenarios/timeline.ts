import type { Page } from '@playwright/test';

import { finishDinner, startCooking } from '@/lib/cooking';
import { ignoreClash } from '@/lib/fixes';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';
import { buildPlan, resolveAllClashes } from '@/lib/scheduling';
import { markDone } from '@/test/fixtures/cooking';
import { addHelperSam, createHelperCopy } from '@/test/fixtures/helpers';
import {
  AIR_FRYER,
  createLargeDinner,
  createMenu,
  createSolvedThanksgiving,
  createTemplateDinner,
  createUnsolvableDinner,
  OVENS,
  SECOND_OVEN,
} from '@/test/fixtures/menus';
import { DEFAULT_NOW, getThanksgivingTime as getTime } from '@/test/times';

import type { Scenario } from '../scenario';

const thanksgiving = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');
const solved = createSolvedThanksgiving();
const cooking = startCooking(solved, OVENS, { now: getTime(9) });
const checked = markDone(markDone(cooking, 'Check the turkey', getTime(15, 3)), 'Check the dressing', getTime(15, 43));
const ignored = buildPlan(sundayRoast, OVENS).clashes.reduce((dinner, { id }) => ignoreClash(dinner, id), sundayRoast);
const largeKitchen = [{ ...DEFAULT_OVEN, ovenType: 'convection' as const }, SECOND_OVEN, AIR_FRYER];
const christmas = resolveAllClashes(createTemplateDinner('christmas'), largeKitchen).dinner;
const twoOvenChristmas = {
  ...christmas,
  dishes: christmas.dishes.map((dish, index) => (index % 2 === 1 ? { ...dish, applianceId: SECOND_OVEN.id } : dish)),
};

type ScenarioOptions = Scenario['setup'] & { press?: RegExp; role?: 'button' | 'radio' };

function createScenario(name: string, dinner: Dinner, options: ScenarioOptions = {}): Scenario {
  const { press, role = 'button', ...setup } = options;
  return {
    name: `timeline-${name}`,
    url: `/dinner/${dinner.id}/timeline`,
    setup: { dinners: [dinner], now: DEFAULT_NOW, isUnlocked: true, ...setup },
    prepare: press && ((page) => page.getByRole(role, { name: press }).first().click()),
  };
}

/** A wide layout shows the chart only in its list view. */
async function showChartText(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^(List|All)$/ }).click();
  await page.getByRole('button', { name: /as text/ }).click();
}

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 700);
}

export const scenarios: Scenario[] = [
  createScenario('clashes', thanksgiving),
  createScenario('solved', solved),
  createScenario('free', sundayRoast, { isUnlocked: false, hourCycle: 24 }),
  createScenario('ignored', ignored),
  createScenario('cooking', cooking, { now: getTime(14, 42) }),
  createScenario('served', finishDinner(checked, OVENS, { now: getTime(17) }), { now: getTime(17) }),
  createScenario('people', addHelperSam(solved)),
  createScenario('helper', createHelperCopy(solved)),
  createScenario('two-ovens', twoOvenChristmas, { settings: { appliances: largeKitchen } }),
  createScenario('large', createLargeDinner(90)),
  createScenario('empty', createMenu([])),
  createScenario('late-thaw', thanksgiving, { now: getTime(-7) }),
  createScenario('late-start', sundayRoast, { now: getTime(15) }),
  { ...createScenario('chart-text', thanksgiving), prepare: showChartText },
  { ...createScenario('scrolled', solved), prepare: scrollDown },
  createScenario('day-before', solved, { press: /^Wed/, role: 'radio' }),
  createScenario('list', thanksgiving, { press: /^(List|Oven)$/, role: 'radio' }),
  createScenario('final-stretch', solved, { press: /^(Last 90 min|Stovetop)$/, role: 'radio' }),
  createScenario('sheet-fix', thanksgiving, { press: /Fix everything/ }),
  createScenario('sheet-partial', createUnsolvableDinner(), { isUnlocked: false, press: /Fix everything/ }),
  createScenario('sheet-clashes', createTemplateDinner('easter'), { press: /See all/ }),
  createScenario('sheet-thaw', thanksgiving, { now: getTime(-7), press: /Forgot to thaw/ }),
  createScenario('sheet-start', sundayRoast, { now: getTime(15), press: /Start cooking/ }),
  createScenario('sheet-step', solved, { press: /Bake the pumpkin pie|Roast the turkey/ }),
];
