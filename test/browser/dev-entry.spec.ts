import { expect, test } from '@playwright/test';

test('starts with no dinners by default', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Dinners' })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('dinner:')))).toEqual([]);
});

test('keeps an edit to a sample dinner after a reload', async ({ page }) => {
  await page.goto('/dinner/sunday-roast-1/shopping?samples&unlocked');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('sets the clock from the URL and advances it from the dev panel', async ({ page }) => {
  await page.goto('/?now=2027-11-25T13:00&frozen');
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: '+15 min' }).click();
  await expect(page.getByText('Thu, Nov 25, 1:15 PM')).toBeVisible();
});
