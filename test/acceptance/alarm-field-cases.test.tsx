import { screen, within } from '@testing-library/react-native';

import { createSampleDinner } from '@/dev/sample-dinners';
import { getCookState, pushBackDinner } from '@/lib/cooking';
import { MINUTE_MS } from '@/lib/time';
import { changeDinner } from '@/store/dinner-actions';
import { deleteDinner, getDinnerAtom } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';
import { getPendingTimes, setAppTime } from '@/test/drivers/app-state';
import { pressButton } from '@/test/drivers/controls';

import { CAPABILITY_PRESETS } from '../fakes/alarm-scheduler';
import { createRollsDinner } from '../fixtures/alarms';
import { renderApp, settleApp } from '../render-app';
import { flushPromises, restartApp, startApp } from '../start-app';
import { getThanksgivingTime as getTime } from '../times';

const dinner = createRollsDinner(getTime(15, 25), [{ title: 'Bake the rolls', durationMin: 20, tempF: 375 }]);
const cookUrl = `/dinner/${dinner.id}/cook`;

function getTakeOutAlarms({ services }) {
  return services.alarmScheduler.fired.filter(({ stepIds }) => stepIds.includes('rolls.0.take-out'));
}

describe('with the phone locked and the app terminated during a 30-minute step', () => {
  const timedDinner = createRollsDinner(getTime(15), [{ durationMin: 30 }, { durationMin: 60 }]);

  async function terminateUntil(time: number) {
    const app = await startApp({ now: getTime(15), dinners: [timedDinner] });
    app.stop();
    await setAppTime(app, getTime(15, 30));
    await setAppTime(app, time);
    return restartApp(app);
  }

  test('the system alarm fires when the step ends', async () => {
    const { services } = await terminateUntil(getTime(15, 40));
    expect(services.alarmScheduler.fired).toMatchObject([{ firedAt: getTime(15, 30), path: 'systemAlarm' }]);
  });

  test('on reopening, the step is 10 minutes overdue and not done', async () => {
    const { store } = await terminateUntil(getTime(15, 40));
    const plan = store.get(getPlanAtom(timedDinner.id));
    const { overdue } = getCookState(store.get(getDinnerAtom(timedDinner.id)), plan, getTime(15, 40));
    expect(overdue).toMatchObject([{ id: 'rolls.0', plannedEnd: getTime(15, 30), doneAt: null }]);
  });
});

describe('on Android without the exact-alarm permission', () => {
  const setup = {
    url: cookUrl,
    now: getTime(15, 30),
    dinners: [dinner],
    alarmCapability: CAPABILITY_PRESETS.mayBeLate,
  };

  test('Cook Mode warns that alarms may be late and links to the setting', async () => {
    const { services } = await renderApp(setup);
    expect(screen.getByText('Alarms may be late')).toBeOnTheScreen();
    await pressButton('Allow alarms in Settings');
    expect(services.alarmScheduler.openedSettings).toEqual(['systemAlarms']);
  });

  test('after the permission is granted, the warning goes and a system alarm fires on time', async () => {
    const app = await renderApp(setup);
    app.services.alarmScheduler.setCapability({ systemAlarms: 'granted' });
    await settleApp(app.services.lifecycle.resume);
    expect(screen.queryByText('Alarms may be late')).toBeNull();

    app.services.lifecycle.suspend();
    await app.setTime(getTime(15, 45));
    expect(getTakeOutAlarms(app)).toMatchObject([{ firedAt: getTime(15, 45), path: 'systemAlarm' }]);
  });
});

describe('on a muted iPhone without the critical-alerts entitlement', () => {
  test('with AlarmKit, the step is a system alarm', async () => {
    const app = await startApp({ now: getTime(15, 30), dinners: [dinner] });
    await setAppTime(app, getTime(15, 45));
    expect(getTakeOutAlarms(app)).toMatchObject([{ critical: true, path: 'systemAlarm' }]);
  });

  test('without AlarmKit, Cook Mode tells the cook to unmute', async () => {
    await renderApp({
      url: cookUrl,
      now: getTime(15, 30),
      dinners: [dinner],
      alarmCapability: CAPABILITY_PRESETS.needsSound,
    });
    expect(screen.getByText(/^Unmute your phone/)).toBeOnTheScreen();
  });
});

test.each(['ringsWhenMuted', 'needsSound', 'mayBeLate', 'inAppOnly'])(
  'with Shopping open and the capability %s, a due step sounds once and is named on screen',
  async (preset) => {
    const app = await renderApp({
      url: `/dinner/${dinner.id}/shopping`,
      now: getTime(15, 24),
      dinners: [dinner],
      isUnlocked: true,
      alarmCapability: CAPABILITY_PRESETS[preset],
    });
    await app.setTime(getTime(15, 25));
    await app.setTime(getTime(15, 26));

    const card = within(screen.getByTestId('alarm-card'));
    expect(card.getByText('Rolls')).toBeOnTheScreen();
    expect(card.getByText('Bake the rolls, dial 375°F')).toBeOnTheScreen();
    expect(app.services.alarmScheduler.fired.length + app.services.soundPlayer.played.length).toBe(1);
  }
);

describe('with two dinners and more than 70 future alarms', () => {
  const steps = Array.from({ length: 35 }, () => ({ durationMin: 4 }));
  const dinners = [
    createRollsDinner(getTime(10), steps, 'first'),
    createRollsDinner(getTime(14), steps, 'second'),
    createSampleDinner('thanksgiving', new Date(2027, 11, 25, 16).getTime()),
  ];

  test('the earliest step alarms and every thaw and leftovers reminder are pending, 64 at most', async () => {
    const pending = (await startApp({ now: getTime(9), dinners })).services.alarmScheduler.getPending();
    const stepTimes = pending.filter(({ stepIds }) => stepIds[0]?.startsWith('rolls')).map(({ fireAt }) => fireAt);
    const expectedTimes = [getTime(10), getTime(14)].flatMap((start) =>
      steps.map((_, index) => start + index * 4 * MINUTE_MS)
    );

    expect(pending).toHaveLength(60);
    expect(stepTimes).toEqual(expectedTimes.slice(0, stepTimes.length));
    expect(pending.filter(({ critical }) => !critical).map(({ kind }) => kind)).toEqual([
      ...Array(4).fill('leftovers'),
      'thaw',
      ...Array(2).fill('leftovers'),
    ]);
  });

  test('the next launch schedules the remainder', async () => {
    const app = await startApp({ now: getTime(9), dinners });
    app.stop();
    await setAppTime(app, getTime(13));
    expect(getPendingTimes(app, 'rolls.34')).toEqual([]);
    expect(getPendingTimes(await restartApp(app), 'rolls.34')).toEqual([getTime(16, 16)]);
  });
});

describe('after pushing a 2:00 step back 30 minutes', () => {
  async function startAndPushBack() {
    const dinners = [
      createRollsDinner(getTime(14), [{ durationMin: 30 }]),
      createSampleDinner('sunday-roast', getTime(19)),
    ];
    const app = await startApp({ now: getTime(13), dinners });
    changeDinner(app.store, 'dinner', (subject, ovens, now) =>
      pushBackDinner(subject, ovens, { serveAt: subject.serveAt + 30 * MINUTE_MS, now })
    );
    await flushPromises();
    return app;
  }

  test('only the 2:30 alarm exists', async () => {
    expect(getPendingTimes(await startAndPushBack(), 'rolls.0')).toEqual([getTime(14, 30)]);
  });

  test('a restart and a delete leave exactly the other dinner’s alarms', async () => {
    const { store, services } = await restartApp(await startAndPushBack());
    const otherAlarms = services.alarmScheduler.getPending().filter(({ dinnerId }) => dinnerId !== 'dinner');
    deleteDinner(store, 'dinner');
    await flushPromises();
    expect(otherAlarms).not.toEqual([]);
    expect(services.alarmScheduler.getPending()).toEqual(otherAlarms);
  });
});
