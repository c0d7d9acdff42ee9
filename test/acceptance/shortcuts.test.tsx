import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDinnerAtom } from '@/store/dinners';
import { createFakeServices } from '@/test/fakes/services';
import { createCookingThanksgiving, getStepStart } from '@/test/fixtures/cooking';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { createDoneCommand } from '@/test/fixtures/surfaces';
import { renderApp, settleApp } from '@/test/render-app';
import { DEFAULT_NOW, getThanksgivingTime } from '@/test/times';

const cooking = createCookingThanksgiving();
const draft = createTemplateDinner('thanksgiving');
const NOON = getThanksgivingTime(12);

it.each([
  ['Cook Mode while cooking', [cooking], `/dinner/${cooking.id}/cook`],
  ['the timeline of a draft', [draft], `/dinner/${draft.id}/timeline`],
  ['Dinners when nothing is planned', [], '/'],
])('the "next" link opens %s', async (_, dinners, expectedPath) => {
  const app = await renderApp({ url: '/next', dinners, now: NOON });
  expect(app.getPathname()).toBe(expectedPath);
});

it('the "next" link does not stack a second Cook Mode', async () => {
  const app = await renderApp({ url: `/dinner/${cooking.id}/cook`, dinners: [cooking], now: NOON });
  await settleApp(() => router.navigate('/next'));
  await settleApp(() => router.back());
  expect(app.getPathname()).toBe('/');
});

it('a spoken "start cooking" that launches the app asks about clashes and starts nothing', async () => {
  const { surfaces } = createFakeServices();
  surfaces.enqueueCommand({ id: 'start', type: 'startCooking', issuedAt: DEFAULT_NOW });
  const app = await renderApp({ dinners: [draft], services: { surfaces } });

  expect(app.getPathname()).toBe(`/dinner/${draft.id}/timeline`);
  expect(await screen.findByRole('button', { name: 'Keep as is' })).toBeOnTheScreen();
  expect(app.store.get(getDinnerAtom(draft.id))?.status).toBe('draft');
});

it('the "start" link runs the start flow on a timeline that is already open', async () => {
  await renderApp({ url: `/dinner/${draft.id}/timeline`, dinners: [draft] });
  expect(screen.queryByRole('button', { name: 'Keep as is' })).toBeNull();
  await settleApp(() => router.navigate('/start'));
  expect(await screen.findByRole('button', { name: 'Keep as is' })).toBeOnTheScreen();
});

it('the "start" link opens Cook Mode for a dinner that is cooking', async () => {
  const app = await renderApp({ url: '/start', dinners: [cooking], now: NOON });
  await settleApp();
  expect(app.getPathname()).toBe(`/dinner/${cooking.id}/cook`);
});

it('Done from the watch advances Cook Mode', async () => {
  const now = getStepStart(cooking, 'Prepare the turkey');
  const app = await renderApp({ url: `/dinner/${cooking.id}/cook`, dinners: [cooking], now });
  await settleApp(() => app.services.surfaces.enqueueCommand(createDoneCommand(cooking, 'Prepare the turkey', now)));
  expect(screen.getByRole('heading', { name: 'Take a break' })).toBeOnTheScreen();
});
