import type { Page } from '@playwright/test';

import type { DevSetup } from '@/dev/dev-setup';
import { clickButtons } from '@/test/browser/click-buttons';

/** One screen in one state. Each file in `scenarios/` exports an array of these as `scenarios`. */
export type Scenario = {
  /** Unique and kebab-case, such as `timeline-clash`. */
  name: string;
  url: string;
  setup?: DevSetup;
  /** Brings the open screen into the state to capture. It runs once, at the first requested width. */
  prepare?(page: Page): Promise<unknown>;
};

/** A `prepare` function that clicks the buttons with `names` in turn. */
export function createClicks(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return (page) => clickButtons(page, ...names);
}
