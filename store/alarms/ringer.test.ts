import { completeStep } from '@/lib/cooking';
import { setAppTime } from '@/test/drivers/app-state';
import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';
import { createRollsDinner } from '@/test/fixtures/alarms';
import { flushPromises, restartApp, startApp } from '@/test/start-app';
import { getThanksgivingTime as getTime } from '@/test/times';

import { changeDinner } from '../dinner-actions';
import { deleteDinner, getDinnerAtom } from '../dinners';
import { openedAlarmAtom } from './responses';
import { dismissAlarm, ringingAlarmsAtom } from './ringer';

const dinner = createRollsDinner(getTime(14), [{ durationMin: 30, passive: false }, { durationMin: 20 }]);

function startCookingApp(preset: keyof typeof CAPABILITY_PRESETS, dinners = [dinner]) {
  return startApp({ now: getTime(13, 59), dinners, alarmCapability: CAPABILITY_PRESETS[preset] });
}

async function startRingingApp(preset: keyof typeof CAPABILITY_PRESETS) {
  const app = await startCookingApp(preset);
  await setAppTime(app, getTime(14));
  return app;
}

async function resumeAt(app, time) {
  app.services.lifecycle.suspend();
  await setAppTime(app, time);
  app.services.lifecycle.resume();
  await flushPromises();
}

function getSoundCounts({ services }) {
  return { system: services.alarmScheduler.fired.length, app: services.soundPlayer.played.length };
}

function getDisplayedAlarms(app) {
  return app.store.get(ringingAlarmsAtom).map(({ alarm }) => alarm);
}

test.each([
  ['ringsWhenMuted', { system: 1, app: 0 }],
  ['needsSound', { system: 0, app: 1 }],
  ['mayBeLate', { system: 0, app: 1 }],
  ['inAppOnly', { system: 0, app: 1 }],
])('with the app open and the capability %s, a step sounds once', async (preset, expectedCounts) => {
  expect(getSoundCounts(await startRingingApp(preset))).toEqual(expectedCounts);
});

test('with Android’s alarm stream muted, the app plays the sound', async () => {
  expect(getSoundCounts(await startRingingApp('silenced')).app).toBe(1);
});

test('an alarm whose scheduling failed rings in the app', async () => {
  const app = await startCookingApp('ringsWhenMuted');
  jest.spyOn(app.services.alarmScheduler, 'schedule').mockRejectedValue(new Error('Native failure'));
  await app.services.alarmScheduler.cancelAll(dinner.id);
  await setAppTime(app, getTime(14));
  expect(getSoundCounts(app)).toEqual({ system: 0, app: 1 });
});

test('a notification that sounded in the background does not ring again on resume', async () => {
  const app = await startCookingApp('needsSound');
  await resumeAt(app, getTime(14, 1));
  expect(getSoundCounts(app)).toEqual({ system: 1, app: 0 });
});

test('without notifications, an alarm that was missed a moment ago rings on resume', async () => {
  const app = await startCookingApp('inAppOnly');
  await resumeAt(app, getTime(14, 1));
  expect(getSoundCounts(app)).toEqual({ system: 0, app: 1 });
});

test('an alarm that was missed long ago does not ring on resume', async () => {
  const app = await startCookingApp('inAppOnly');
  await resumeAt(app, getTime(14, 10));
  expect(getDisplayedAlarms(app)).toEqual([]);
});

test('a restart does not ring an in-app alarm again', async () => {
  const app = await restartApp(await startRingingApp('inAppOnly'));
  expect(getSoundCounts(app).app).toBe(1);
});

test('a system alarm that is still ringing is displayed on resume, and can be stopped', async () => {
  const app = await startCookingApp('ringsWhenMuted');
  await resumeAt(app, getTime(14, 1));
  const [{ id }] = getDisplayedAlarms(app);
  dismissAlarm(app.store, id);
  expect((await app.services.alarmScheduler.listScheduled()).map((alarm) => alarm.id)).not.toContain(id);
});

test('a system alarm that was stopped outside the app is hidden', async () => {
  const app = await startRingingApp('ringsWhenMuted');
  await app.services.alarmScheduler.cancel(getDisplayedAlarms(app)[0].id);
  await setAppTime(app, getTime(14) + 1000);
  expect(getDisplayedAlarms(app)).toEqual([]);
});

test('an unanswered in-app alarm falls silent after two minutes and stays displayed', async () => {
  const app = await startRingingApp('inAppOnly');
  await setAppTime(app, getTime(14, 2));
  expect([app.services.soundPlayer.isPlaying(), getDisplayedAlarms(app).length]).toEqual([false, 1]);
});

test('the next alarm replaces an unanswered one', async () => {
  const app = await startRingingApp('inAppOnly');
  await setAppTime(app, getTime(14, 30));
  expect(getDisplayedAlarms(app).map((alarm) => alarm.stepIds)).toEqual([['rolls.1']]);
});

test('simultaneous alarms of two dinners are both displayed', async () => {
  const app = await startCookingApp('inAppOnly', [dinner, { ...dinner, id: 'other' }]);
  await setAppTime(app, getTime(14));
  expect(getDisplayedAlarms(app)).toHaveLength(2);
});

test.each([
  [
    'Done',
    (store) =>
      changeDinner(store, dinner.id, (subject, ovens, now) => completeStep(subject, ovens, { stepId: 'rolls.0', now })),
  ],
  ['deleting the dinner', (store) => deleteDinner(store, dinner.id)],
])('%s stops a ringing alarm', async (_, applyChange) => {
  const app = await startRingingApp('inAppOnly');
  applyChange(app.store);
  expect([app.services.soundPlayer.isPlaying(), getDisplayedAlarms(app)]).toEqual([false, []]);
});

describe('responses', () => {
  async function startWithFiredAlarm() {
    const app = await startCookingApp('needsSound');
    await resumeAt(app, getTime(14, 5));
    return { app, alarm: app.services.alarmScheduler.fired[0] };
  }

  test('Done completes the alarm’s hands-on step', async () => {
    const { app, alarm } = await startWithFiredAlarm();
    app.services.alarmScheduler.emitResponse({ action: 'done', alarm });
    expect(app.store.get(getDinnerAtom(dinner.id)).progress.steps['rolls.0'].doneAt).toBe(getTime(14, 5));
  });

  test('Done on an alarm that the plan no longer has changes nothing', async () => {
    const { app, alarm } = await startWithFiredAlarm();
    changeDinner(app.store, dinner.id, (subject) => ({ ...subject, status: 'done' }));
    app.services.alarmScheduler.emitResponse({ action: 'done', alarm });
    expect(app.store.get(getDinnerAtom(dinner.id)).progress.steps['rolls.0']?.doneAt).toBeUndefined();
  });

  test('opening the alarm of a deleted dinner leads nowhere', async () => {
    const { app, alarm } = await startWithFiredAlarm();
    deleteDinner(app.store, dinner.id);
    app.services.alarmScheduler.emitResponse({ action: 'open', alarm });
    expect(app.store.get(openedAlarmAtom)).toBeNull();
  });
});
