import type { Page } from '@playwright/test';

/** Clicks the last match of each name, which is the one in the topmost screen or sheet. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}
