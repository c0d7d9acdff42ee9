import { expect, type Page, test } from '@playwright/test';

import { createSampleDinner } from '@/dev/sample-dinners';
import { DEFAULT_OVEN } from '@/lib/model';
import { buildPlan, resolveAllClashes } from '@/lib/scheduling';

import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '../times';
import { openApp } from './open-app';

const dinner = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const { steps } = buildPlan(resolveAllClashes(dinner, [DEFAULT_OVEN]).dinner, [DEFAULT_OVEN]);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Sets the clock to the start of the step whose title starts with `title`, and stops its alarm. */
async function reachStep(page: Page, title: string): Promise<void> {
  const step = steps.find((candidate) => candidate.title.startsWith(title));
  await page.evaluate(`ovenbell.clock.setTime(${step?.plannedStart})`);
  await expect(page.getByTestId('alarm-card')).toContainText(title);
  await getButton(page, 'Stop').click();
}

test.use({ viewport: { width: 390, height: 844 } });

test('cooks the free Sunday roast until dinner is served', async ({ page }) => {
  await openApp(page, `/dinner/${dinner.id}/timeline`, { dinners: [dinner], now: getThanksgivingTime(11) });
  await getButton(page, 'Start cooking').click();
  await getButton(page, 'Fix and continue').click();
  await expect(getButton(page, 'Ring a test alarm')).toBeVisible();
  await getButton(page, 'Start cooking').click();
  await expect(page.getByRole('heading', { name: 'Take a break' })).toBeVisible();

  await reachStep(page, 'Prepare the chicken');
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Next ·/)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Done').click();

  await reachStep(page, 'Check the chicken');
  await getButton(page, 'Done, it’s 165°F').click();

  await page.evaluate(`ovenbell.clock.setTime(${dinner.serveAt - 5 * 60_000})`);
  await expect(page.getByRole('heading', { name: 'Serve up', exact: true })).toBeVisible();
  await getButton(page, 'Done').dblclick();
  await expect(page.getByRole('heading', { name: 'Dinner is served' })).toBeVisible();
  await expect(page.getByText(/^Put away the chicken by/)).toBeVisible();
});
