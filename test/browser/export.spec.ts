import { readFileSync } from 'node:fs';

import { type Download, expect, type Page, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { createSampleDinner } from '@/dev/sample-dinners';
import { createSequentialIds } from '@/dev/sequential-ids';
import { CATALOG, createDish } from '@/lib/catalog';
import { buildExportModel, paginateExport, renderPlanHtml } from '@/lib/export';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import { formatTime } from '@/lib/time';
import { assignHelpers } from '@/test/fixtures/helpers';
import { createSolvedThanksgiving } from '@/test/fixtures/menus';

import { createLongDinner, replaceUserText } from '../fixtures/export';
import { THANKSGIVING_SERVE_AT } from '../times';
import { openApp } from './open-app';

const LETTER_MEDIA_BOX = [0, 0, 612, 792];
const MAX_IMAGE_HEIGHT_PX = 4096;
const PNG_HEIGHT_OFFSET = 20;

const thanksgiving = createSolvedThanksgiving();

function addSides(dinner: Dinner, sideCount: number): Dinner {
  const options = { dinner, ovenId: DEFAULT_OVEN.id, createId: createSequentialIds('side') };
  const sides = CATALOG.filter((entry) => entry.category === 'side').slice(-sideCount);
  return { ...dinner, dishes: [...dinner.dishes, ...sides.map((entry) => createDish(entry.key, options))] };
}

/** Line wrapping changes only the whitespace of extracted text. */
function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

async function printPage(page: Page) {
  // The A4 default differs from the expected size, so the document must set its own.
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ format: 'A4', preferCSSPageSize: true })));
  const { text } = await extractText(pdf);
  return { mediaBox: (await pdf.getPage(1)).view, pageTexts: text.map(removeWhitespace) };
}

async function printDinner(page: Page, dinner: Dinner) {
  await page.setContent(renderPlanHtml(dinner, buildPlan(dinner, [DEFAULT_OVEN])));
  return printPage(page);
}

/** The steps, sorted by time, whose time and title do not follow the previous step's in `text`. */
function findMissingSteps(text: string, dinner: Dinner): string[] {
  const steps = buildPlan(dinner, [DEFAULT_OVEN]).steps.toSorted((a, b) => a.plannedStart - b.plannedStart);
  let searchIndex = 0;
  return steps
    .map((step) => removeWhitespace(formatTime(step.plannedStart, 12) + step.title))
    .filter((label) => {
      const index = text.indexOf(label, searchIndex);
      if (index >= 0) searchIndex = index + label.length;
      return index < 0;
    });
}

function openShare(page: Page, dinner: Dinner): Promise<void> {
  return openApp(page, `/dinner/${dinner.id}/share`, { dinners: [dinner] });
}

async function sharePdf(page: Page) {
  // The stand-in's print dialog would block `page.pdf`.
  await page.context().addInitScript('window.print = () => {}');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  const popup = await popupPromise;
  await popup.waitForSelector('article');
  return printPage(popup);
}

async function shareDownload(page: Page, format: 'Image' | 'Text'): Promise<Download> {
  await page.getByRole('radio', { name: format }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: `Share ${format}` }).click();
  return downloadPromise;
}

test('acceptance check 9: Share PDF gives one Letter page that lists every step by time', async ({ page }) => {
  await openShare(page, thanksgiving);
  const { mediaBox, pageTexts } = await sharePdf(page);
  expect(mediaBox).toEqual(LETTER_MEDIA_BOX);
  expect(pageTexts).toHaveLength(1);
  expect(findMissingSteps(pageTexts[0], thanksgiving)).toEqual([]);
});

for (const [name, dinner] of Object.entries({
  'with its clashes': createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT),
  'with three more dishes': addSides(thanksgiving, 3),
  'with three helpers': assignHelpers(thanksgiving, ['Alexandra', 'Sam', 'Priya']),
})) {
  test(`Thanksgiving ${name} fits one page`, async ({ page }) => {
    expect((await printDinner(page, dinner)).pageTexts).toHaveLength(1);
  });
}

for (const [name, dinner] of Object.entries({
  'many dishes': createLongDinner(),
  'long names': replaceUserText(thanksgiving, 'Great-grandmother’s twice-roasted rosemary potatoes & onions'),
})) {
  test(`a plan with ${name} breaks between rows and loses none`, async ({ page }) => {
    const { pageTexts } = await printDinner(page, dinner);
    const pages = paginateExport(buildExportModel(dinner, buildPlan(dinner, [DEFAULT_OVEN])));
    // A page that overflowed would end without its label.
    expect(pageTexts.map((text) => text.match(/Page\d+of\d+$/)?.[0])).toEqual(
      pages.map(({ label }) => removeWhitespace(label))
    );
    expect(findMissingSteps(pageTexts.join(''), dinner)).toEqual([]);
  });
}

test.describe('at a pixel ratio of 4', () => {
  test.use({ deviceScaleFactor: 4 });

  test('a full image stays under the height limit of a capture', async ({ page }) => {
    await openShare(page, createLongDinner());
    const download = await shareDownload(page, 'Image');
    const heightPx = readFileSync(await download.path()).readUInt32BE(PNG_HEIGHT_OFFSET);
    expect(heightPx).toBeGreaterThan(MAX_IMAGE_HEIGHT_PX * 0.8);
    expect(heightPx).toBeLessThanOrEqual(MAX_IMAGE_HEIGHT_PX);
  });
});

test.describe('in Los Angeles, where 4:00 PM is the next day in UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('every export keeps the date after two reloads', async ({ page }) => {
    await openShare(page, createSampleDinner('thanksgiving', Date.parse('2027-11-26T00:00Z')));
    await page.reload();
    await page.getByRole('radio', { name: 'PDF' }).waitFor();
    await page.reload();

    const { pageTexts } = await sharePdf(page);
    const text = readFileSync(await (await shareDownload(page, 'Text')).path(), 'utf8');
    await page.getByRole('radio', { name: 'Image' }).click();
    const imageText = await page.getByTestId('plan-page').innerText();

    for (const content of [pageTexts[0], text, imageText].map(removeWhitespace)) {
      expect(content).toMatch(/Thursday,November25.*Servingat4:00PM.*Wednesday,November24·?Thedaybefore/);
      expect(content).not.toContain('November26');
    }
  });
});
