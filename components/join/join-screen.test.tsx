import { fireEvent, screen } from '@testing-library/react-native';

import { moveServingTime } from '@/lib/model';
import { formatCopyLink, formatCopyMessage } from '@/lib/sharing';
import { HOUR_MS } from '@/lib/time';
import { dinnersAtom } from '@/store/dinners';
import { getStoredDinner } from '@/test/drivers/app-state';
import { pressButton } from '@/test/drivers/controls';
import { joinAsHelper, JOINED_DINNER_ID } from '@/test/drivers/sharing';
import { createDinnerWithHelpers, createSharedPlan, getPlanPayload } from '@/test/fixtures/sharing';
import { renderApp, settleApp, showApp } from '@/test/render-app';
import { startApp } from '@/test/start-app';

const INVITE_URL = 'https://www.icloud.com/share/zone';
const PLANS = { zone: { revision: 1, payload: getPlanPayload() } };

const getCopyPath = (payload: string) => formatCopyLink(payload).replace('ovenbell:/', '');

async function pasteInvite(text: string) {
  fireEvent.changeText(screen.getByLabelText('Invite or copy'), text);
  await pressButton('Continue');
}

it('opens a tapped copy, and saves nothing before the helper joins', async () => {
  const app = await renderApp({ url: getCopyPath(getPlanPayload()) });
  expect(screen.getByText('Copy')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join dinner' })).toBeDisabled();
  expect(app.store.get(dinnersAtom)).toEqual([]);
});

it('opens a tapped iCloud invite from any screen', async () => {
  const app = await renderApp({ url: '/settings', planShare: { plans: PLANS } });
  await settleApp(() => app.services.planShare.tapInvite(INVITE_URL));
  expect(await screen.findByText('Live plan')).toBeOnTheScreen();
});

it('opens a copy from a file', async () => {
  const app = await renderApp({ url: '/join' });
  app.services.textFiles.pickResult = { status: 'picked', text: formatCopyMessage('Thanksgiving', getPlanPayload()) };
  await pressButton('Open a file');
  expect(screen.getByRole('radio', { name: 'Maya, Mashed potatoes, Gravy' })).toBeOnTheScreen();
});

it('applies an update without asking again who the helper is', async () => {
  const helper = await joinAsHelper(await startApp(), formatCopyLink(getPlanPayload()), 'maya');
  const dinner = createDinnerWithHelpers();
  const update = { ...createSharedPlan(moveServingTime(dinner, dinner.serveAt + HOUR_MS)), revision: 2 };
  const app = await showApp(helper, getCopyPath(getPlanPayload(update)));
  await pressButton('Update my plan');
  expect(getStoredDinner(app).serveAt).toBe(dinner.serveAt + HOUR_MS);
  expect(app.getPathname()).toBe(`/dinner/${JOINED_DINNER_ID}/timeline`);
});

it.each([
  ['noAccount', 'Sign in to iCloud'],
  ['invalidInvite', 'This invite doesn’t work'],
  ['unsupported', 'Ask the host for a copy'],
] as const)('explains an invite that fails as %s', async (reason, title) => {
  await renderApp({ url: '/join', planShare: { failure: { status: 'failed', reason } } });
  await pasteInvite(INVITE_URL);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('keeps the pasted invite for a second try', async () => {
  const app = await renderApp({
    url: '/join',
    planShare: { plans: PLANS, failure: { status: 'failed', reason: 'offline' } },
  });
  await pasteInvite(INVITE_URL);
  app.services.planShare.setFailure(null);
  await pressButton('Continue');
  expect(screen.getByText('Who are you?')).toBeOnTheScreen();
});
