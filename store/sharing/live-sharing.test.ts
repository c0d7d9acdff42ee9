import { reopenStep } from '@/lib/cooking';
import { removeHelper } from '@/lib/editing';
import { DEFAULT_OVEN } from '@/lib/model';
import { MINUTE_MS } from '@/lib/time';
import { getDoneAt, getStoredDinner, getStoredPlan } from '@/test/drivers/app-state';
import {
  COOKING_START,
  HOST_DINNER,
  joinAsHelper,
  JOINED_DINNER_ID,
  listRingingSteps,
  listUpcomingSteps,
  markStepDone,
  pollPhones,
  pushBackServing,
  setOnline,
  startHost,
  startHostAndHelper,
  startPhone,
} from '@/test/drivers/sharing';
import { getFirstStep } from '@/test/fixtures/sharing';
import { flushPromises, restartApp, type RunningApp } from '@/test/start-app';

import { applyDinnerEdit, changeDinner, undoLastChange } from '../dinner-actions';
import { deleteDinner, saveDinner } from '../dinners';
import { isUnlockedAtom } from '../entitlement';
import { updateSettings } from '../settings-actions';
import { stopSharing } from './hosting';
import { openInvite } from './joining';
import { joinedSharesAtom, syncStatusesAtom } from './state';

const MAYA_STEP_ID = getFirstStep(HOST_DINNER, 'maya').id;
const LATER_SERVE_AT = HOST_DINNER.serveAt + 30 * MINUTE_MS;
const EVERYONE = [null, 'maya', 'sam', 'lee'];

describe('joining', () => {
  it('stops ringing a helper’s steps for the host once that helper has joined', async () => {
    const { host } = await startHostAndHelper();
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, null, 'sam', 'lee'));
  });

  it('keeps ringing every step for the host until someone joins', async () => {
    const { host } = await startHost();
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, ...EVERYONE));
  });

  it('leaves the helper’s app locked', async () => {
    const { helper } = await startHostAndHelper();
    expect(helper.store.get(isUnlockedAtom)).toBe(false);
  });

  it('refuses the host’s own invite', async () => {
    const { host, url } = await startHost();
    expect(await openInvite(host.store, url)).toEqual({ status: 'failed', reason: 'ownDinner' });
  });
});

describe('the host’s changes', () => {
  it('move the helper’s alarms', async () => {
    const { host, helper } = await startHostAndHelper();
    await pushBackServing(host);
    expect(getStoredDinner(helper).serveAt).toBe(LATER_SERVE_AT);
    expect(listRingingSteps(helper)).toEqual(listUpcomingSteps(host, 'maya'));
  });

  it('include the oven’s offset', async () => {
    const { host, helper } = await startHostAndHelper();
    updateSettings(host.store, { appliances: [{ ...DEFAULT_OVEN, offsetF: 25 }] });
    await flushPromises();
    expect(getStoredPlan(helper).steps.find((step) => step.tempF === 350)?.dialTempF).toBe(325);
  });

  it('are sent after a restart when they were made offline', async () => {
    const { host, helper } = await startHostAndHelper();
    await setOnline(host, false);
    await pushBackServing(host);
    expect(getStoredDinner(helper).serveAt).toBe(HOST_DINNER.serveAt);

    await setOnline(await restartApp(host), true);
    expect(getStoredDinner(helper).serveAt).toBe(LATER_SERVE_AT);
  });

  it('notify the helpers only when one of their steps changes', async () => {
    const { cloud, host } = await startHostAndHelper();
    const [zone] = cloud.zones.values();
    await markStepDone(host, getFirstStep(HOST_DINNER, undefined).id);
    expect(zone.noticeCount).toBe(0);
    await pushBackServing(host);
    expect(zone.noticeCount).toBe(1);
  });
});

describe('a helper’s Done', () => {
  it('reaches the host', async () => {
    const { host, helper } = await startHostAndHelper();
    await markStepDone(helper, MAYA_STEP_ID);
    await pollPhones(host);
    expect(getDoneAt(host, MAYA_STEP_ID)).toBe(helper.services.clock.now());
  });

  it('survives a restart and a newer plan while offline', async () => {
    const { host, helper } = await startHostAndHelper();
    await setOnline(helper, false);
    await markStepDone(helper, MAYA_STEP_ID);
    await pushBackServing(host);
    await setOnline(await restartApp(helper), true);
    await pollPhones(host);
    expect(getDoneAt(host, MAYA_STEP_ID)).toBeDefined();
  });

  it('is not applied again after the host reopens the step', async () => {
    const { host, helper } = await startHostAndHelper();
    await markStepDone(helper, MAYA_STEP_ID);
    await pollPhones(host);
    changeDinner(host.store, HOST_DINNER.id, (dinner) => reopenStep(dinner, MAYA_STEP_ID));
    await pollPhones(helper, host, helper, host);
    expect([getDoneAt(host, MAYA_STEP_ID), getDoneAt(helper, MAYA_STEP_ID)]).toEqual([undefined, undefined]);
  });

  it('can be undone by the helper after the host has confirmed it', async () => {
    const { host, helper } = await startHostAndHelper();
    await markStepDone(helper, MAYA_STEP_ID);
    await pollPhones(host, helper);
    undoLastChange(helper.store, JOINED_DINNER_ID);
    await pollPhones(helper, host);
    expect([getDoneAt(host, MAYA_STEP_ID), getDoneAt(helper, MAYA_STEP_ID)]).toEqual([undefined, undefined]);
  });

  it('is refused for another cook’s step', async () => {
    const { host, helper } = await startHostAndHelper();
    const stepId = getFirstStep(HOST_DINNER, 'sam').id;
    await markStepDone(helper, stepId);
    await pollPhones(host, helper);
    expect([getDoneAt(host, stepId), getDoneAt(helper, stepId)]).toEqual([undefined, undefined]);
  });
});

describe('the end of a share', () => {
  const endings: Record<string, (host: RunningApp) => unknown> = {
    'removes the helper': ({ store }) =>
      applyDinnerEdit(store, HOST_DINNER.id, (dinner) => removeHelper(dinner, 'maya')),
    'stops sharing': ({ store }) => stopSharing(store, HOST_DINNER.id),
    'deletes the dinner': ({ store }) => deleteDinner(store, HOST_DINNER.id),
  };

  it.each(Object.keys(endings))('cancels the helper’s alarms when the host %s', async (ending) => {
    const { host, helper } = await startHostAndHelper();
    endings[ending](host);
    await pollPhones(host, helper);
    expect(helper.services.alarmScheduler.getPending()).toEqual([]);
  });

  it('returns every alarm to a host who stops sharing while offline', async () => {
    const { host } = await startHostAndHelper();
    await setOnline(host, false);
    stopSharing(host.store, HOST_DINNER.id);
    await flushPromises();
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, ...EVERYONE));
  });

  it('deletes the records on reconnect after a restart', async () => {
    const { cloud, host } = await startHostAndHelper();
    await setOnline(host, false);
    stopSharing(host.store, HOST_DINNER.id);
    await setOnline(await restartApp(host), true);
    expect(cloud.zones.size).toBe(0);
  });

  it('returns the alarms to the host when the helper leaves', async () => {
    const { host, helper } = await startHostAndHelper();
    deleteDinner(helper.store, JOINED_DINNER_ID);
    await pollPhones(helper, host);
    expect(listRingingSteps(helper)).toEqual([]);
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, ...EVERYONE));
  });

  it('returns the alarms to the host when the share is deleted outside the app', async () => {
    const { cloud, host } = await startHostAndHelper();
    cloud.zones.clear();
    await pollPhones(host);
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, ...EVERYONE));
  });

  it('rings every step of a deleted dinner that the host restores', async () => {
    const { host } = await startHostAndHelper();
    const dinner = getStoredDinner(host);
    deleteDinner(host.store, dinner.id);
    await flushPromises();
    saveDinner(host.store, dinner);
    await flushPromises();
    expect(listRingingSteps(host)).toEqual(listUpcomingSteps(host, ...EVERYONE));
  });

  it('lets a helper who left join again', async () => {
    const { host, helper, url } = await startHostAndHelper();
    deleteDinner(helper.store, JOINED_DINNER_ID);
    await pollPhones(helper, host);
    await joinAsHelper(helper, url, 'maya');
    await pollPhones(host);
    expect(getStoredDinner(host).helpers[0].deviceRecordId).toBeDefined();
  });

  it('invalidates the invite', async () => {
    const { cloud, host, url } = await startHost();
    stopSharing(host.store, HOST_DINNER.id);
    const { store } = await startPhone(cloud);
    expect(await openInvite(store, url)).toEqual({ status: 'failed', reason: 'invalidInvite' });
  });
});

describe('faults', () => {
  it.each(['offline', 'noAccount', 'storageFull', 'unavailable'] as const)(
    'keeps the helper’s alarms and last sync time when a request fails as %s',
    async (reason) => {
      const { host, helper } = await startHostAndHelper();
      helper.services.planShare.setFailure(reason);
      await pollPhones(helper);
      expect(listRingingSteps(helper)).toEqual(listUpcomingSteps(host, 'maya'));
      expect(helper.store.get(syncStatusesAtom)[JOINED_DINNER_ID]).toEqual({
        syncedAt: COOKING_START,
        failureReason: reason,
      });
    }
  );

  it('keeps the local plan when the published one is damaged', async () => {
    const { cloud, helper } = await startHostAndHelper();
    const [zone] = cloud.zones.values();
    const dinner = getStoredDinner(helper);
    zone.plan = { revision: zone.plan!.revision + 1, payload: 'damaged' };
    await pollPhones(helper);
    expect(getStoredDinner(helper)).toBe(dinner);
    expect(helper.store.get(joinedSharesAtom)[JOINED_DINNER_ID].endReason).toBeNull();
  });

  it('sends nothing until the retry time that the cloud asked for', async () => {
    const { host } = await startHost();
    host.services.planShare.setFailure('unavailable', MINUTE_MS);
    await pollPhones(host);
    const fetchRecords = jest.spyOn(host.services.planShare, 'fetchRecords');
    await pollPhones(host, host, host, host, host);
    expect(fetchRecords).not.toHaveBeenCalled();
    await pollPhones(host);
    expect(fetchRecords).toHaveBeenCalledTimes(1);
  });

  it('polls only in the foreground, and syncs on resume', async () => {
    const { host, helper } = await startHostAndHelper();
    host.services.lifecycle.suspend();
    await markStepDone(helper, MAYA_STEP_ID);
    await pollPhones(host);
    expect(getDoneAt(host, MAYA_STEP_ID)).toBeUndefined();
    host.services.lifecycle.resume();
    await flushPromises();
    expect(getDoneAt(host, MAYA_STEP_ID)).toBeDefined();
  });

  it('writes nothing once both phones agree', async () => {
    const { cloud, host, helper } = await startHostAndHelper();
    const transmit = jest.spyOn(cloud, 'transmit');
    await pollPhones(host, helper, host, helper);
    expect(transmit).not.toHaveBeenCalled();
  });
});
