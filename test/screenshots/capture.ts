import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, type CDPSession, chromium, type Page } from '@playwright/test';

import { findChromium, openApp } from '../browser/open-app';
import { servePreview } from '../browser/serve-preview';
import type { Scenario } from './scenario';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_TIMEOUT_MS = 600;
const ACTION_TIMEOUT_MS = 20_000;
const PORTRAIT_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
/** react-native-paper's inputs always request the native animation driver, which a browser does not have. */
const PAPER_WARNING = '`useNativeDriver` is not supported';
const VIEWPORTS: Record<string, { width: number; height: number }> = {
  '320': { width: 320, height: 640 },
  '390': { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    width: { type: 'string', default: '390,320,tablet' },
    theme: { type: 'string', default: 'light,dark' },
    height: { type: 'string' },
    'text-scale': { type: 'string' },
    'pixel-ratio': { type: 'string', default: '1' },
  },
});

function getViewport(name: string): { width: number; height: number } {
  const viewport = VIEWPORTS[name];
  if (!viewport) throw new Error(`Unknown --width "${name}"; expected one of ${Object.keys(VIEWPORTS).join(', ')}.`);
  return { ...viewport, height: Number(options.height ?? viewport.height) };
}

/** A filter matches the start of a scenario's name or its whole file name. */
function loadScenarios(): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const { scenarios } = require(path.join(SCENARIO_DIRECTORY, fileName)) as { scenarios: Scenario[] };
    if (nameFilters.length === 0 || nameFilters.includes(path.parse(fileName).name)) return scenarios;
    return scenarios.filter(({ name }) => nameFilters.some((filter) => name.startsWith(filter)));
  });
}

async function setSafeAreaInsets(session: CDPSession, viewportName: string): Promise<void> {
  const insets = viewportName === 'landscape' ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function saveScreenshots(page: Page, session: CDPSession, scenario: Scenario): Promise<void> {
  const textScale = options['text-scale'];
  for (const width of options.width.split(',')) {
    await setSafeAreaInsets(session, width);
    await page.setViewportSize(getViewport(width));
    // Chromium drops the color scheme's change event if the page is still rendering the new size.
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const theme of options.theme.split(',')) {
      await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      const fileName = [scenario.name, width, theme, ...(textScale ? [`text${textScale}`] : [])].join('-');
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
    }
  }
}

async function captureScenario(browser: Browser, baseURL: string, scenario: Scenario): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: getViewport(options.width.split(',')[0] ?? ''),
    deviceScaleFactor: Number(options['pixel-ratio']),
    locale: 'en-US',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !message.text().includes(PAPER_WARNING);
    if (isProblem) console.warn(`${scenario.name}: ${message.text().slice(0, 400)}`);
  });
  // An uncaught error or a failed bundle ends the scenario without waiting for a timeout.
  const pageFailure = new Promise<never>((_resolve, reject) => {
    page.on('pageerror', reject);
    page.on('response', async (response) => {
      if (response.status() >= 500) reject(new Error((await response.text().catch(() => '')).slice(0, 800)));
    });
  });

  async function runScenario(): Promise<void> {
    // Keeps a dev server's hot reloads from changing the page during the capture.
    await page.routeWebSocket(/.*/, () => undefined);
    const session = await page.context().newCDPSession(page);
    await setSafeAreaInsets(session, options.width.split(',')[0] ?? '');
    await openApp(page, scenario.url, { ...scenario.setup, fontScale: Number(options['text-scale']) || undefined });
    await scenario.prepare?.(page);
    await saveScreenshots(page, session, scenario);
  }

  try {
    await Promise.race([runScenario(), pageFailure]);
    console.log(`${scenario.name}: saved`);
  } catch (error) {
    console.error(`${scenario.name}: FAILED. ${error instanceof Error ? error.message : error}`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scenario.name}-failed.png`) });
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const scenarios = loadScenarios();
  if (scenarios.length === 0) throw new Error(`No scenario matches: ${nameFilters.join(', ')}.`);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = options.url ? { url: options.url, close: () => undefined } : await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const scenario of scenarios) await captureScenario(browser, server.url, scenario);
  await browser.close();
  server.close();
}

void captureScreenshots();
