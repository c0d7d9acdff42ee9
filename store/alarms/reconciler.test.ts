import { moveServingTime } from '@/lib/model';
import { addCalendarDays, MINUTE_MS } from '@/lib/time';
import { getPendingTimes, setAppTime } from '@/test/drivers/app-state';
import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';
import { createRollsDinner } from '@/test/fixtures/alarms';
import { flushPromises, restartApp, startApp } from '@/test/start-app';
import { getThanksgivingTime as getTime } from '@/test/times';

import { deleteDinner, saveDinner } from '../dinners';
import { updateSettings } from '../settings-actions';
import { hasAlarmFailureAtom, reconcileAlarms } from './reconciler';

const dinner = createRollsDinner(getTime(14), [{ durationMin: 30 }, { durationMin: 20 }]);

function getPendingValues(app, key) {
  return new Set(app.services.alarmScheduler.getPending().map((alarm) => alarm[key]));
}

test('a pass without a change calls neither schedule nor cancel', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  const spies = ['schedule', 'cancel'].map((method) => jest.spyOn(app.services.alarmScheduler, method));
  await reconcileAlarms(app.store);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a new sound is applied to every alarm', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  updateSettings(app.store, { alarmSound: 'chime' });
  await flushPromises();
  expect(getPendingValues(app, 'sound')).toEqual(new Set(['chime']));
});

test('a permission granted in the settings moves the alarms to the better path on resume', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner], alarmCapability: CAPABILITY_PRESETS.mayBeLate });
  app.services.alarmScheduler.setCapability({ systemAlarms: 'granted' });
  app.services.lifecycle.resume();
  await flushPromises();
  expect(app.services.alarmScheduler.getPending()[0].path).toBe('systemAlarm');
});

test('a launch schedules every alarm again, since the system may list alarms that it has dropped', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  const schedule = jest.spyOn(app.services.alarmScheduler, 'schedule');
  await restartApp(app);
  expect(schedule).toHaveBeenCalledTimes(app.services.alarmScheduler.getPending().length);
});

test('deleting a dinner calls cancelAll', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  const cancelAll = jest.spyOn(app.services.alarmScheduler, 'cancelAll');
  deleteDinner(app.store, dinner.id);
  await flushPromises();
  expect(cancelAll.mock.calls).toEqual([[dinner.id]]);
});

test('alarms that outlived their dinner are cancelled at the next launch', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  app.stop();
  deleteDinner(app.store, dinner.id);
  await restartApp(app);
  expect(app.services.alarmScheduler.getPending()).toEqual([]);
});

test('a delete during a running pass leaves no alarm', async () => {
  const app = await startApp({ now: getTime(13) });
  const { schedule } = app.services.alarmScheduler;
  jest.spyOn(app.services.alarmScheduler, 'schedule').mockImplementationOnce(async (...parameters) => {
    deleteDinner(app.store, dinner.id);
    await flushPromises();
    return schedule(...parameters);
  });
  saveDinner(app.store, dinner);
  await flushPromises();
  await reconcileAlarms(app.store);
  expect(app.services.alarmScheduler.getPending()).toEqual([]);
});

describe('when scheduling one alarm fails', () => {
  async function startWithFailure() {
    const app = await startApp({ now: getTime(13) });
    jest.spyOn(app.services.alarmScheduler, 'schedule').mockRejectedValueOnce(new Error('Native failure'));
    saveDinner(app.store, dinner);
    await flushPromises();
    return app;
  }

  test('the later alarms are still scheduled', async () => {
    expect(getPendingTimes(await startWithFailure(), 'rolls.1')).toEqual([getTime(14, 30)]);
  });

  test('the failure is reported', async () => {
    expect((await startWithFailure()).store.get(hasAlarmFailureAtom)).toBe(true);
  });

  test('the next minute retries it', async () => {
    const app = await startWithFailure();
    await setAppTime(app, getTime(13, 1));
    expect([getPendingTimes(app, 'rolls.0'), app.store.get(hasAlarmFailureAtom)]).toEqual([[getTime(14)], false]);
  });
});

describe('when the system has room for only one alarm', () => {
  async function startAtLimit() {
    const app = await startApp({ now: getTime(13) });
    app.services.alarmScheduler.setSystemAlarmLimit(1);
    saveDinner(app.store, dinner);
    await flushPromises();
    return app;
  }

  test('the alarm that became a notification is reported', async () => {
    expect((await startAtLimit()).store.get(hasAlarmFailureAtom)).toBe(true);
  });

  test('that alarm becomes a system alarm once a slot is free', async () => {
    const app = await startAtLimit();
    await setAppTime(app, getTime(14, 1));
    expect(app.services.alarmScheduler.getPending()[0]).toMatchObject({ fireAt: getTime(14, 30), path: 'systemAlarm' });
  });
});

test('a failure to list the alarms does not stop later passes', async () => {
  const app = await startApp({ now: getTime(13) });
  jest.spyOn(app.services.alarmScheduler, 'listScheduled').mockRejectedValueOnce(new Error('Native failure'));
  await reconcileAlarms(app.store);
  saveDinner(app.store, dinner);
  await flushPromises();
  expect(getPendingTimes(app, 'rolls.0')).toEqual([getTime(14)]);
});

test('an app that is suspended while it moves the alarms has moved the earliest and kept the others', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  const { cancel } = app.services.alarmScheduler;
  jest
    .spyOn(app.services.alarmScheduler, 'cancel')
    .mockImplementationOnce(cancel)
    .mockReturnValue(new Promise(() => {}));
  saveDinner(app.store, moveServingTime(dinner, dinner.serveAt + 5 * MINUTE_MS));
  await flushPromises();
  expect([getPendingTimes(app, 'rolls.0'), getPendingTimes(app, 'rolls.1')]).toEqual([
    [getTime(14, 5)],
    [getTime(14, 30)],
  ]);
});

test('the alarms return when a clock that was days ahead is corrected', async () => {
  const app = await startApp({ now: addCalendarDays(getTime(13), 3), dinners: [dinner] });
  await setAppTime(app, getTime(13));
  expect(getPendingTimes(app, 'rolls.0')).toEqual([getTime(14)]);
});

test('a dinner that one launch cannot read keeps its alarms', async () => {
  const app = await startApp({ now: getTime(13), dinners: [dinner] });
  jest.spyOn(app.services.storage, 'getItem').mockRejectedValue(new Error('database is locked'));
  expect(getPendingTimes(await restartApp(app), 'rolls.0')).toEqual([getTime(14)]);
});

test('an open app schedules the alarms beyond the pending limit as earlier ones fire', async () => {
  const steps = Array.from({ length: 70 }, () => ({ durationMin: 2 }));
  const app = await startApp({ now: getTime(13), dinners: [createRollsDinner(getTime(14), steps)] });
  expect(getPendingTimes(app, 'rolls.69')).toEqual([]);
  await setAppTime(app, getTime(14, 30));
  expect(getPendingTimes(app, 'rolls.69')).toEqual([getTime(16, 18)]);
});
