import type { Page } from '@playwright/test';

import { createSampleDinner } from '@/dev/sample-dinners';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';
import { createLongDinner, replaceUserText } from '@/test/fixtures/export';
import { assignHelpers } from '@/test/fixtures/helpers';
import { createSolvedThanksgiving } from '@/test/fixtures/menus';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import type { Scenario } from '../scenario';

const thanksgiving = createSolvedThanksgiving();
const withHelpers = assignHelpers(thanksgiving, ['Sam', 'Priya']);
const longTextDinner = replaceUserText(thanksgiving, 'Great-grandmother’s twice-roasted rosemary potatoes & onions');

function createScenario(name: string, dinner: Dinner, prepare?: Scenario['prepare']): Scenario {
  return { name, url: `/dinner/${dinner.id}/share`, setup: { dinners: [dinner] }, prepare };
}

function selectFormat(name: string): Scenario['prepare'] {
  return (page) => page.getByRole('radio', { name }).click();
}

/** `resultSource` is the JavaScript expression that replaces the result of `sharePdf`. */
async function sharePdf(page: Page, resultSource: string): Promise<void> {
  await page.evaluate(`void (ovenbell.services.shareSheet.sharePdf = async () => (${resultSource}))`);
  await page.getByRole('button', { name: 'Share PDF' }).click();
}

export const scenarios: Scenario[] = [
  createScenario('share-pdf', thanksgiving),
  createScenario('share-image', thanksgiving, selectFormat('Image')),
  {
    ...createScenario('share-text', withHelpers, selectFormat('Text')),
    setup: { dinners: [withHelpers], isUnlocked: true, hourCycle: 24 },
  },
  createScenario('share-zoomed', withHelpers, (page) => page.getByRole('button', { name: 'Zoom in' }).click()),
  createScenario('share-clashes', createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT)),
  createScenario('share-long-plan', { ...createLongDinner(), status: 'done' }, selectFormat('Image')),
  createScenario('share-long-text', longTextDinner),
  createScenario('share-busy', thanksgiving, (page) => sharePdf(page, 'new Promise(() => {})')),
  createScenario('share-failed', thanksgiving, (page) => sharePdf(page, '{ status: "failed" }')),
  createScenario('share-empty', { ...thanksgiving, dishes: [] }),
  createScenario('share-helper', { ...withHelpers, membership: { helperId: 'helper-0', appliances: [DEFAULT_OVEN] } }),
];
