import { expect, type Page, test } from '@playwright/test';

import { createTemplateDinner } from '@/test/fixtures/menus';

import { openApp } from './open-app';

const ANIMATION_TIMEOUT_MS = 600;
const dinner = createTemplateDinner('sunday-roast');

test.use({ viewport: { width: 390, height: 1700 } });

async function getHandleCenter(page: Page, rowName: string) {
  const box = await page.getByRole('button', { name: `Move or remove ${rowName}` }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The list accepts a drag only once it has measured its rows, which it then positions absolutely. */
async function waitForMeasurement(page: Page, rowName: string) {
  const handle = page.getByRole('button', { name: `Move or remove ${rowName}` });
  await handle
    .locator('xpath=ancestor::div[position() < 8 and contains(@style, "position: absolute")]')
    .first()
    .waitFor();
}

async function dragRow(page: Page, rowName: string, targetName: string) {
  await waitForMeasurement(page, rowName);
  const from = await getHandleCenter(page, rowName);
  const to = await getHandleCenter(page, targetName);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.move(to.x, to.y - 15, { steps: 20 });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.up();
}

async function isAbove(page: Page, rowName: string, otherName: string) {
  return (await getHandleCenter(page, rowName)).y < (await getHandleCenter(page, otherName)).y;
}

test('a dragged dish keeps its position after a reload', async ({ page }) => {
  await openApp(page, `/dinner/${dinner.id}`, { dinners: [dinner] });
  await dragRow(page, 'Gravy', 'Whole chicken');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await expect(page.getByRole('button', { name: 'Move down' })).toHaveCount(0);
  await page.reload();
  await expect.poll(() => isAbove(page, 'Gravy', 'Whole chicken'), { timeout: 60_000 }).toBe(true);
});

test('a step that is dragged across the thermometer check returns', async ({ page }) => {
  await openApp(page, `/dinner/${dinner.id}/dish/${dinner.dishes[0].id}`, { dinners: [dinner] });
  await dragRow(page, 'Carve the chicken', 'Roast the chicken');
  await expect(page.getByText('The thermometer check has to stay right after the cooking.')).toBeVisible();
  await expect.poll(() => isAbove(page, 'Rest the chicken', 'Carve the chicken')).toBe(true);
});
