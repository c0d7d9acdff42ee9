import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import type { DevSetup } from '@/dev/dev-setup';

import { DEFAULT_NOW } from '../times';

export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Opens the dev entry at `url` with a frozen clock and no dev panel, and waits for the first screen. */
export async function openApp(page: Page, url: string, setup: DevSetup = {}): Promise<void> {
  const fullSetup: DevSetup = { now: DEFAULT_NOW, isClockFrozen: true, isDevPanelHidden: true, ...setup };
  await page.addInitScript(`globalThis.ovenbellSetup = ${JSON.stringify(fullSetup)}`);
  await page.goto(url, { timeout: 0 });
  await page.waitForFunction('globalThis.ovenbell && document.getElementById("root").innerText.trim()', null, {
    timeout: 120_000,
  });
}
