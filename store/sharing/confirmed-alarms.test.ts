import { reopenStep } from '@/lib/cooking';
import { assignDish } from '@/lib/editing';
import type { Dinner } from '@/lib/model';
import { findOutdatedHelpers } from '@/lib/sharing';
import { getStoredDinner, getStoredPlan } from '@/test/drivers/app-state';
import {
  HOST_DINNER,
  joinAsHelper,
  listRingingSteps,
  listSilentSteps,
  listUpcomingSteps,
  markStepDone,
  pollPhones,
  pushBackServing,
  setOnline,
  startHost,
  startHostAndHelper,
  startPhone,
} from '@/test/drivers/sharing';
import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';
import { getFirstStep } from '@/test/fixtures/sharing';
import { flushPromises, restartApp, type RunningApp } from '@/test/start-app';

import { applyDinnerEdit, changeDinner, undoLastChange } from '../dinner-actions';
import { getHostedShare } from './outgoing-plan';

const MAYA_STEP_ID = getFirstStep(HOST_DINNER, 'maya').id;
const HOST_DISH_INDEX = 4;
const MAYA_DISH_INDEX = 1;

async function reassignDish({ store }: RunningApp, dishIndex: number, helperId: string | undefined) {
  applyDinnerEdit(store, HOST_DINNER.id, (dinner: Dinner) => ({
    ...dinner,
    dishes: dinner.dishes.map((dish, index) => (index === dishIndex ? assignDish(dish, helperId) : dish)),
  }));
  await flushPromises();
}

function listOutdatedHelperIds(host: RunningApp) {
  const { live, stepRevisions } = getHostedShare(host.store, HOST_DINNER.id);
  const alarms = { participants: live!.participants, stepRevisions };
  return findOutdatedHelpers(getStoredDinner(host), getStoredPlan(host), alarms).map(({ id }) => id);
}

/** Maya's app has stopped, and her phone keeps its alarms. */
async function startWithSuspendedHelper() {
  const { host, helper } = await startHostAndHelper();
  helper.stop();
  return { host, helper };
}

describe('while a helper’s app is suspended', () => {
  it('rings a moved step for the host at its new time', async () => {
    const { host } = await startWithSuspendedHelper();
    await pushBackServing(host);
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, null, 'maya', 'sam', 'lee'));
  });

  it('rings a newly assigned step for the host, and none that the helper has confirmed', async () => {
    const { host } = await startWithSuspendedHelper();
    const expected = listRingingSteps(host);
    await reassignDish(host, HOST_DISH_INDEX, 'maya');
    expect(listRingingSteps(host)).toEqual(expected);
  });

  it('keeps ringing a moved step after the host restarts', async () => {
    const { host, helper } = await startWithSuspendedHelper();
    await pushBackServing(host);
    expect(listSilentSteps(await restartApp(host), helper)).toEqual([]);
  });

  it('stops ringing a moved step for the host once the helper opens the app', async () => {
    const { host, helper } = await startWithSuspendedHelper();
    await pushBackServing(host);
    await restartApp(helper);
    await pollPhones(host);
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, null, 'sam', 'lee'));
  });

  it('waits for a helper whose step has moved', async () => {
    const { host } = await startWithSuspendedHelper();
    await pushBackServing(host);
    expect(listOutdatedHelperIds(host)).toEqual(['maya']);
  });

  it('waits for a helper whose step was taken away', async () => {
    const { host } = await startWithSuspendedHelper();
    await reassignDish(host, MAYA_DISH_INDEX, undefined);
    expect(listOutdatedHelperIds(host)).toEqual(['maya']);
  });

  it('does not wait for a helper whose step the host marked Done', async () => {
    const { host } = await startWithSuspendedHelper();
    await markStepDone(host, MAYA_STEP_ID);
    expect(listOutdatedHelperIds(host)).toEqual([]);
  });
});

it('rings a step that moved back while the helper’s phone has the time in between', async () => {
  const { host, helper } = await startHostAndHelper();
  helper.services.planShare.sendProgress = async () => ({ status: 'failed', reason: 'offline' });
  await pushBackServing(host);
  helper.stop();
  undoLastChange(host.store, HOST_DINNER.id);
  await flushPromises();
  expect(listSilentSteps(host, helper)).toEqual([]);
});

it('rings a reopened step whose alarm the helper’s phone has cancelled', async () => {
  const { host, helper } = await startHostAndHelper();
  await markStepDone(host, MAYA_STEP_ID);
  await setOnline(helper, false);
  changeDinner(host.store, HOST_DINNER.id, (dinner) => reopenStep(dinner, MAYA_STEP_ID));
  await flushPromises();
  expect(listSilentSteps(host, helper)).toEqual([]);
});

it('rings the steps of a helper who has denied alarms', async () => {
  const { cloud, host, url } = await startHost();
  await joinAsHelper(await startPhone(cloud, { alarmCapability: CAPABILITY_PRESETS.inAppOnly }), url, 'maya');
  await pollPhones(host);
  expect(listSilentSteps(host)).toEqual([]);
});

it('rings the steps that a helper’s phone failed to schedule', async () => {
  const { host, helper } = await startHostAndHelper();
  jest.spyOn(helper.services.alarmScheduler, 'schedule').mockRejectedValue(new Error('Native failure'));
  await pushBackServing(host);
  await pollPhones(helper, host);
  expect(listSilentSteps(host, helper)).toEqual([]);
});

it('rings the steps that a helper’s phone would lose in a restart, because it cannot store them', async () => {
  const { host, helper } = await startHostAndHelper();
  helper.services.storage.isFailing = true;
  await pushBackServing(host);
  await pollPhones(helper, host);
  expect(listSilentSteps(host)).toEqual([]);
});

it('keeps a helper’s step confirmed after its alarm has fired', async () => {
  const { host, helper } = await startHostAndHelper();
  for (const { services } of [host, helper]) services.clock.setTime(HOST_DINNER.serveAt);
  await pollPhones(helper, host);
  expect(listOutdatedHelperIds(host)).toEqual([]);
});
