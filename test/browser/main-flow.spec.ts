import { expect, test, type Page } from '@playwright/test';

import { clickButtons } from './click-buttons';
import { openApp } from './open-app';

const ROLLS_CLASH_PATTERN = /The rolls need 375°F while the turkey is in at 325°F/;

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

// The tall viewport makes the virtualized timeline render every step.
test.use({ viewport: { width: 390, height: 8000 } });

test('plans Thanksgiving, fixes the oven clash with one tap and keeps it after a reload', async ({ page }) => {
  await openApp(page, '/');
  await clickButtons(page, 'From template');
  await clickButtons(page, 'Preview Thanksgiving');
  await clickButtons(page, 'Unlock to use, Thanksgiving');
  await clickButtons(page, /^Unlock for/);
  await clickButtons(page, 'Continue');
  await expect(page.getByRole('button', { name: /^Whole turkey, 16 lb · frozen/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Serving at 4:00 PM, Thursday, Nov 25' })).toBeVisible();

  await clickButtons(page, 'See timeline');
  await expect(getVisibleText(page, 'Sunday, Nov 21')).toBeVisible();
  await expect(getVisibleText(page, 'Move the turkey to the fridge to thaw')).toBeVisible();
  await expect(getVisibleText(page, /^Serve up/)).toBeVisible();
  await expect(getVisibleText(page, ROLLS_CLASH_PATTERN)).toBeVisible();

  await clickButtons(page, 'Apply');
  await expect(page.getByText(ROLLS_CLASH_PATTERN)).toHaveCount(0);
  const rollsStep = page.getByRole('button', { name: /Bake the rolls/ }).last();
  await expect(rollsStep).toContainText('3:15');

  await page.reload();
  await expect(rollsStep).toContainText('3:15', { timeout: 60_000 });
  await expect(page.getByText(ROLLS_CLASH_PATTERN)).toHaveCount(0);
  await page.goto('/');
  await expect(getVisibleText(page, '12 guests · 9 dishes')).toBeVisible({ timeout: 60_000 });
});
