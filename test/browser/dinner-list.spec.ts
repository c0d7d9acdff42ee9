import { expect, test } from '@playwright/test';

import { createWeeklyDinners } from '../fixtures/dinner-list';
import { openApp } from './open-app';

test('mounts only the rows near the viewport with 200 dinners', async ({ page }) => {
  await openApp(page, '/', { dinners: createWeeklyDinners(200) });
  const rows = page.getByRole('button', { name: /starts in \d+ days/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
});
