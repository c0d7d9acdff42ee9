import type { Page } from '@playwright/test';

import { createSampleDinner } from '@/dev/sample-dinners';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import type { Scenario } from '../scenario';

const dinner = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const url = `/dinner/${dinner.id}/import`;
const LINK = 'https://recipes.example/pie';

const CASSEROLE = `Grandma’s corn pudding
Serves 8
4 cups corn kernels
3 large eggs, beaten
1 ½ cups whole milk
Salt to taste
Preheat the oven to 350°F.
Melt the butter and soften the onion for 5 minutes.
Whisk the eggs with the milk, then stir in the corn.
Bake for 45 to 55 minutes, until the center is set.
Let it stand 10 minutes.`;

const TURKEY = `Uncle Bartholomew’s overnight apple-cider-brined heritage turkey with sage
1 (14-pound) turkey, thawed, with the neck and the giblets set aside for the gravy
2 quarts unfiltered apple cider from the Saturday farmers’ market
Stir the salt into the cider.
Brine the turkey overnight.
Roast at 325°F for 15 minutes per pound.
Brush with the glaze and bake until deep brown.
Let the turkey rest 30 minutes.`;

async function pasteText(page: Page, text: string): Promise<void> {
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await page.getByLabel('Recipe text').fill(text);
}

async function reviewText(page: Page, text: string): Promise<void> {
  await pasteText(page, text);
  await page.getByRole('button', { name: 'Read recipe' }).click();
}

/** Playwright answers the request itself with `status`, or never without one. */
async function readLink(page: Page, link: string, status?: number): Promise<void> {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(LINK, (route) => status && route.fulfill({ status, headers }));
  await page.getByLabel('Recipe link').fill(link);
  await page.getByRole('button', { name: 'Read recipe' }).click();
}

async function openInReview(page: Page, name: RegExp): Promise<void> {
  await reviewText(page, CASSEROLE);
  await page.getByRole('button', { name }).click();
}

function createScenario(name: string, prepare?: Scenario['prepare'], setup?: Scenario['setup']): Scenario {
  return { name: `import-${name}`, url, prepare, setup: { dinners: [dinner], isUnlocked: true, ...setup } };
}

export const scenarios: Scenario[] = [
  createScenario('link'),
  createScenario('text', (page) => pasteText(page, CASSEROLE)),
  createScenario('loading', (page) => readLink(page, LINK)),
  createScenario('invalid-link', (page) => readLink(page, 'apple pie')),
  createScenario('not-found', (page) => readLink(page, LINK, 404)),
  createScenario('offline', (page) => readLink(page, LINK), { isOnline: false }),
  createScenario('no-steps', (page) => reviewText(page, '4 cups corn\n3 eggs')),
  createScenario('review', (page) => reviewText(page, CASSEROLE)),
  createScenario('review-meat', (page) => reviewText(page, TURKEY)),
  createScenario('review-untitled', (page) => reviewText(page, 'Bake at 400 for 20 minutes.')),
  createScenario('step-sheet', (page) => openInReview(page, /^Bake the pudding/)),
  createScenario('ingredient-sheet', (page) => openInReview(page, /^3 eggs/)),
  createScenario('start-over', (page) => openInReview(page, /^Start over/)),
  createScenario('locked', undefined, { isUnlocked: false }),
  createScenario('served', undefined, { dinners: [{ ...dinner, status: 'done' }] }),
];
