import { moveServingTime } from '@/lib/model';
import { addCalendarDays, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { getDoneAt, getStoredDinner } from '@/test/drivers/app-state';
import { HOST_DINNER, markStepDone, pollPhones, startHost, startHostAndHelper } from '@/test/drivers/sharing';
import { getFirstStep } from '@/test/fixtures/sharing';
import { flushPromises, restartApp } from '@/test/start-app';

import { applyDinnerEdit } from '../dinner-actions';
import { updateSettings } from '../settings-actions';
import { appliancesAtom } from '../settings';

const MAYA_STEP_ID = getFirstStep(HOST_DINNER, 'maya').id;

it('brings a helper back to the plan of a host who was restored from a backup', async () => {
  const { host, helper } = await startHostAndHelper();
  const backup = new Map(host.services.storage.records);
  applyDinnerEdit(host.store, HOST_DINNER.id, (dinner) => moveServingTime(dinner, dinner.serveAt + HOUR_MS));
  await flushPromises();
  host.services.storage.records = backup;
  await restartApp(host);
  expect(getStoredDinner(helper).serveAt).toBe(HOST_DINNER.serveAt);
});

it('keeps a helper’s Done that the host could not store before a restart', async () => {
  const { host, helper } = await startHostAndHelper();
  host.services.storage.isFailing = true;
  await markStepDone(helper, MAYA_STEP_ID);
  await pollPhones(host, helper);
  host.services.storage.isFailing = false;
  expect(getDoneAt(await restartApp(host), MAYA_STEP_ID)).toBeDefined();
});

it('keeps the share of a dinner that one launch cannot read', async () => {
  const { cloud, host } = await startHostAndHelper();
  host.services.storage.records.set(`dinner:${HOST_DINNER.id}`, '{');
  await restartApp(host);
  expect(cloud.zones.size).toBe(1);
});

it('ends a pause that the cloud asked for when the clock is set back', async () => {
  const { host } = await startHost();
  host.services.planShare.setFailure('unavailable', MINUTE_MS);
  await pollPhones(host);
  const fetchRecords = jest.spyOn(host.services.planShare, 'fetchRecords');
  host.services.clock.advance(-HOUR_MS);
  await flushPromises();
  expect(fetchRecords).toHaveBeenCalledTimes(1);
});

it('does not notify the helpers of a past dinner when the host changes an oven', async () => {
  const { cloud, host } = await startHostAndHelper();
  host.services.clock.setTime(addCalendarDays(HOST_DINNER.serveAt, 7));
  const appliances = host.store.get(appliancesAtom).map((oven) => ({ ...oven, offsetF: 25 }));
  updateSettings(host.store, { appliances });
  await flushPromises();
  expect([...cloud.zones.values()][0].noticeCount).toBe(0);
});
