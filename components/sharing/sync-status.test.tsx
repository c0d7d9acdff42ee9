import { screen } from '@testing-library/react-native';

import { formatCopyLink } from '@/lib/sharing';
import { dinnersAtom } from '@/store/dinners';
import { stopSharing } from '@/store/sharing/hosting';
import { getStoredPlan } from '@/test/drivers/app-state';
import { pressButton } from '@/test/drivers/controls';
import {
  HOST_DINNER,
  joinAsHelper,
  JOINED_DINNER_ID,
  pollPhones,
  setOnline,
  startHostAndHelper,
} from '@/test/drivers/sharing';
import { getPlanPayload } from '@/test/fixtures/sharing';
import { settleApp, showApp } from '@/test/render-app';
import { startApp } from '@/test/start-app';
import { getThanksgivingTime } from '@/test/times';

const COOK_URL = `/dinner/${JOINED_DINNER_ID}/cook`;

it('shows an offline helper when the plan last synced', async () => {
  const { helper } = await startHostAndHelper();
  await showApp(helper, COOK_URL);
  await settleApp(() => setOnline(helper, false));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText(/Last synced 9:00 AM/)).toBeOnTheScreen();
});

it('tells a helper that the host stopped sharing', async () => {
  const { host, helper } = await startHostAndHelper();
  await showApp(helper, COOK_URL);
  await settleApp(() => stopSharing(host.store, HOST_DINNER.id));
  await settleApp(() => pollPhones(helper));
  expect(screen.getByText('The host stopped sharing')).toBeOnTheScreen();
});

it('lets a helper leave', async () => {
  const { helper } = await startHostAndHelper();
  await showApp(helper, COOK_URL);
  await pressButton(/^Live plan/);
  await pressButton('Leave this dinner');
  await pressButton('Leave');
  expect(helper.store.get(dinnersAtom)).toEqual([]);
  expect(helper.services.alarmScheduler.getPending()).toEqual([]);
});

it('lets a helper with a copy confirm the check that their step waits for', async () => {
  const helper = await startApp({ now: getThanksgivingTime(15, 32) });
  await showApp(await joinAsHelper(helper, formatCopyLink(getPlanPayload()), 'maya'), COOK_URL);
  await pressButton('It reached 165°F');
  const check = getStoredPlan(helper).steps.find(
    (step) => step.isThermometerCheck && step.dishId === HOST_DINNER.dishes[0].id
  );
  expect(check?.doneAt).toBe(getThanksgivingTime(15, 32));
});
