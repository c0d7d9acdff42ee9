import { removeHelper } from '@/lib/editing';
import { moveServingTime, type Dinner } from '@/lib/model';
import { HOUR_MS } from '@/lib/time';
import { getDoneAt, getStoredDinner } from '@/test/drivers/app-state';
import {
  COOKING_START,
  HOST_DINNER,
  joinAsHelper,
  listRingingSteps,
  listUpcomingSteps,
  markStepDone,
} from '@/test/drivers/sharing';
import { getFirstStep } from '@/test/fixtures/sharing';
import { flushPromises, startApp, type RunningApp } from '@/test/start-app';

import { applyDinnerEdit } from '../dinner-actions';
import { dinnersAtom } from '../dinners';
import { sendCopy } from './hosting';
import { openInvite } from './joining';

const ANDROID_SETUP = { now: COOKING_START, planShare: { isLiveSupported: false } };

async function sendEditedCopy(host: RunningApp, edit = (dinner: Dinner) => dinner) {
  applyDinnerEdit(host.store, HOST_DINNER.id, edit);
  await sendCopy(host.store, HOST_DINNER.id, 'link');
  return host.services.shareSheet.texts.at(-1)!.text;
}

async function startWithCopy() {
  const host = await startApp({ ...ANDROID_SETUP, dinners: [HOST_DINNER], isUnlocked: true });
  const firstCopy = await sendEditedCopy(host);
  const helper = await joinAsHelper(await startApp(ANDROID_SETUP), firstCopy, 'maya');
  return { host, helper, firstCopy };
}

const delayDinner = (dinner: Dinner) => moveServingTime(dinner, dinner.serveAt + HOUR_MS);

it('rings only the helper’s steps on the helper’s phone', async () => {
  const { host, helper } = await startWithCopy();
  expect(listRingingSteps(helper)).toEqual(listUpcomingSteps(host, 'maya'));
});

it('keeps ringing every step for the host, who cannot know that the helper joined', async () => {
  const { host } = await startWithCopy();
  expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, null, 'maya', 'sam', 'lee'));
});

it('replaces the older copy with an update', async () => {
  const { host, helper } = await startWithCopy();
  await joinAsHelper(helper, await sendEditedCopy(host, delayDinner), 'maya');
  expect(helper.store.get(dinnersAtom)).toHaveLength(1);
  expect(listRingingSteps(helper)).toEqual(listUpcomingSteps(host, 'maya'));
});

it('keeps the helper’s Done through an update', async () => {
  const { host, helper } = await startWithCopy();
  const stepId = getFirstStep(HOST_DINNER, 'maya').id;
  await markStepDone(helper, stepId);
  await joinAsHelper(helper, await sendEditedCopy(host, delayDinner), 'maya');
  expect(getDoneAt(helper, stepId)).toBe(COOKING_START);
});

it('refuses a copy that is older than the helper’s', async () => {
  const { host, helper, firstCopy } = await startWithCopy();
  await joinAsHelper(helper, await sendEditedCopy(host, delayDinner), 'maya');
  expect(await openInvite(helper.store, firstCopy)).toEqual({ status: 'failed', reason: 'olderCopy' });
  expect(getStoredDinner(helper).serveAt).toBe(getStoredDinner(host).serveAt);
});

it('cancels the alarms of a helper whom the update removes', async () => {
  const { host, helper } = await startWithCopy();
  await openInvite(helper.store, await sendEditedCopy(host, (dinner) => removeHelper(dinner, 'maya')));
  await flushPromises();
  expect(helper.services.alarmScheduler.getPending()).toEqual([]);
});

it('never replaces the receiver’s own dinner of the same id', async () => {
  const { host, firstCopy } = await startWithCopy();
  expect(await openInvite(host.store, firstCopy)).toEqual({ status: 'failed', reason: 'ownDinner' });
});
