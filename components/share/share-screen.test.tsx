import { fireEvent, screen, within } from '@testing-library/react-native';

import { getPalette } from '@/constants/colors';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import { createLongDinner } from '@/test/fixtures/export';
import { createMenu, createTemplateDinner } from '@/test/fixtures/menus';
import { renderApp, settleApp } from '@/test/render-app';
import type { TestSetup } from '@/test/start-app';

const dinner = createMenu(['buttered-peas']);

function openShare(seededDinner: Dinner = dinner, setup: TestSetup = {}) {
  return renderApp({ url: `/dinner/${seededDinner.id}/share`, dinners: [seededDinner], ...setup });
}

it('previews the steps on a page', async () => {
  await openShare();
  expect(within(screen.getByTestId('plan-page')).getByText(/^Serve up/)).toBeOnTheScreen();
});

it('shares a PDF for free', async () => {
  const app = await openShare();
  await pressButton('Share PDF');
  expect(app.services.shareSheet.pdfs).toEqual([
    { title: 'Dinner plan, Nov 25', html: expect.stringContaining('Serve up') },
  ]);
});

it('leaves the margins out of the document when the phone applies them', async () => {
  const app = await openShare();
  app.services.shareSheet.hasNativeMargins = true;
  await pressButton('Share PDF');
  expect(app.services.shareSheet.pdfs[0].html).not.toContain('@page');
});

it('shares the previewed page as an image', async () => {
  const app = await openShare();
  await pressRadio('Image');
  await pressButton('Share image');
  expect(app.services.shareSheet.images[0].view.current).toHaveProperty('props.testID', 'plan-page');
});

it('keeps the image light in dark mode', async () => {
  await openShare(dinner, { settings: { appearance: 'dark' } });
  await pressRadio('Image');
  expect(screen.getByTestId('plan-page')).toHaveStyle({ backgroundColor: getPalette('light', 'harvest').canvas });
});

it('shares a long plan as numbered images', async () => {
  const app = await openShare(createLongDinner(19));
  await pressRadio('Image');
  await pressButton('Next page');
  await pressButton('Share image 2 of 2');
  expect(app.services.shareSheet.images[0].title).toBe('Dinner plan, Nov 25 (2 of 2)');
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

it('shares the text that it previews, on the phone’s clock', async () => {
  const app = await openShare(dinner, { hourCycle: 24 });
  await pressRadio('Text');
  await pressButton('Share text');
  expect(screen.getByText('☐ 15:45 Serve up · 15 min')).toBeOnTheScreen();
  expect(app.services.shareSheet.texts[0].text).toContain('☐ 15:45 Serve up · 15 min');
});

it('accepts no second share while the first is being prepared', async () => {
  const app = await openShare();
  app.services.shareSheet.sharePdf = () => new Promise(() => undefined);
  await settleApp(() => void fireEvent.press(screen.getByRole('button', { name: 'Share PDF' })));
  expect(screen.getByRole('button', { name: 'Share PDF', busy: true })).toBeDisabled();
});

it('reports a failed share until a retry succeeds', async () => {
  const app = await openShare();
  app.services.shareSheet.isFailing = true;
  await pressButton('Share PDF');
  expect(screen.getByText('Couldn’t share the PDF')).toBeOnTheScreen();

  app.services.shareSheet.isFailing = false;
  await pressButton('Share PDF');
  expect(screen.queryByText('Couldn’t share the PDF')).toBeNull();
});

it('leads to the timeline while the plan has clashes', async () => {
  const thanksgiving = createTemplateDinner('thanksgiving');
  const app = await openShare(thanksgiving);
  await pressButton('Open the timeline');
  expect(app.getPathname()).toBe(`/dinner/${thanksgiving.id}/timeline`);
});

it('explains an empty plan', async () => {
  await openShare({ ...dinner, dishes: [] });
  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
});

it('opens Unlock from Cook together for a free user', async () => {
  const app = await openShare();
  await pressButton(/^Cook together, locked/);
  expect(app.getPathname()).toBe('/unlock');
});

it('opens Cook together once unlocked', async () => {
  const app = await openShare(dinner, { isUnlocked: true });
  await pressButton(/^Cook together/);
  expect(app.getPathname()).toBe(`/dinner/${dinner.id}/together`);
});

it('offers only the exports on a helper’s copy', async () => {
  await openShare({ ...dinner, membership: { helperId: 'helper', appliances: [DEFAULT_OVEN] } });
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  expect(screen.queryByText('Cook together')).toBeNull();
});
