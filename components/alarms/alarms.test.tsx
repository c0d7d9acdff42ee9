import { render, screen, within } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { createSampleDinner } from '@/dev/sample-dinners';
import { useSheet } from '@/hooks/use-sheet';
import { settingsAtom } from '@/store/settings';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';
import { createRollsDinner } from '@/test/fixtures/alarms';
import { renderApp, settleApp, showApp } from '@/test/render-app';
import { startApp } from '@/test/start-app';
import { DEFAULT_NOW, getThanksgivingTime as getTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { Button } from '../button';
import { ThemeProvider } from '../theme-provider';
import { AlarmReadinessSheet } from './alarm-readiness-sheet';
import { AlarmSoundSection } from './alarm-sound-section';

const dinner = createRollsDinner(getTime(15), [{ title: 'Shape the rolls', durationMin: 20 }]);
const draft = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);

async function renderComponent(element, setup = {}) {
  jest.useFakeTimers();
  const app = await startApp(setup);
  render(
    <Provider store={app.store}>
      <ThemeProvider>{element}</ThemeProvider>
    </Provider>
  );
  return { ...app, setTime: (time) => settleApp(() => app.services.clock.setTime(time)) };
}

describe('the in-app alarm', () => {
  async function renderRingingApp() {
    const app = await renderApp({
      now: getTime(14, 59),
      dinners: [dinner],
      alarmCapability: CAPABILITY_PRESETS.inAppOnly,
    });
    await app.setTime(getTime(15));
    return app;
  }

  test('Stop silences and hides it', async () => {
    const { services } = await renderRingingApp();
    await pressButton('Stop', within(screen.getByTestId('alarm-card')));
    expect([services.soundPlayer.isPlaying(), screen.queryByTestId('alarm-card')]).toEqual([false, null]);
  });

  test('Show step opens that step in Cook Mode', async () => {
    await renderRingingApp();
    await pressButton('Show step');
    expect(screen).toHavePathnameWithParams(`/dinner/${dinner.id}/cook?stepId=rolls.0`);
  });
});

test.each([
  ['thaw', 'day-before'],
  ['dayBefore', 'day-before'],
  ['startCooking', 'timeline'],
])('opening the %s reminder shows %s', async (kind, route) => {
  const app = await renderApp({ dinners: [draft] });
  const alarm = app.services.alarmScheduler.getPending().find((pending) => pending.kind === kind);
  await settleApp(() => app.services.alarmScheduler.emitResponse({ action: 'open', alarm }));
  expect(app.getPathname()).toBe(`/dinner/${draft.id}/${route}`);
});

test('the alarm that launched the app opens its step', async () => {
  const app = await startApp({ now: getTime(14), dinners: [dinner] });
  app.services.alarmScheduler.emitResponse({ action: 'open', alarm: app.services.alarmScheduler.getPending()[0] });
  await showApp(app);
  expect(screen).toHavePathnameWithParams(`/dinner/${dinner.id}/cook?stepId=rolls.0`);
});

describe('the readiness sheet', () => {
  async function openSheet(preset: keyof typeof CAPABILITY_PRESETS) {
    const app = await renderComponent(<AlarmSoundSection />, { alarmCapability: CAPABILITY_PRESETS[preset] });
    await pressButton(/^Check your alarms/);
    return app;
  }

  test.each([
    ['ringsWhenMuted', 'Rings', 'Rings'],
    ['needsSound', 'Rings', 'Silent'],
    ['mayBeLate', 'May be late', 'May be silent'],
    ['inAppOnly', 'Silent', 'Silent'],
  ])('with the capability %s, says what a locked and a muted phone do', async (preset, whenLocked, whenMuted) => {
    await openSheet(preset);
    expect(screen.getByLabelText(`Phone locked: ${whenLocked}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Locked and muted: ${whenMuted}`)).toBeOnTheScreen();
  });

  test('Allow alarms requests both permissions', async () => {
    const { services } = await openSheet('notAsked');
    await pressButton('Allow alarms');
    expect(await services.alarmScheduler.getCapability()).toEqual(CAPABILITY_PRESETS.ringsWhenMuted);
    expect(screen.getByLabelText('Locked and muted: Rings')).toBeOnTheScreen();
  });

  test('the test alarm takes the path of a step alarm', async () => {
    const app = await openSheet('ringsWhenMuted');
    await pressButton('Ring a test alarm');
    await app.setTime(DEFAULT_NOW + 10_000);
    expect(app.services.alarmScheduler.fired).toMatchObject([{ kind: 'test', path: 'systemAlarm' }]);
  });

  test('the test alarm can be cancelled', async () => {
    const app = await openSheet('ringsWhenMuted');
    await pressButton('Ring a test alarm');
    await pressButton('Cancel the test alarm');
    expect(app.services.alarmScheduler.getPending()).toEqual([]);
  });
});

test('confirming the readiness sheet shows the permission prompts that were never answered', async () => {
  const onConfirm = jest.fn();
  function StartCookingButton() {
    const sheet = useSheet();
    return (
      <>
        <Button label="Open" onPress={() => sheet.open()} />
        <AlarmReadinessSheet controller={sheet} confirmLabel="Start cooking" onConfirm={onConfirm} />
      </>
    );
  }
  const { services } = await renderComponent(<StartCookingButton />, { alarmCapability: CAPABILITY_PRESETS.notAsked });
  await pressButton('Open');
  await pressButton('Start cooking');
  expect(await services.alarmScheduler.getCapability()).toEqual(CAPABILITY_PRESETS.ringsWhenMuted);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('allowing reminders on Day Before schedules them and removes the prompt', async () => {
  const url = `/dinner/${draft.id}/day-before`;
  const { services } = await renderApp({ url, dinners: [draft], alarmCapability: CAPABILITY_PRESETS.notAsked });
  await pressButton('Allow reminders');
  expect(services.alarmScheduler.getPending()[0].kind).toBe('thaw');
  expect(screen.queryByText('Want a reminder?')).toBeNull();
});

test('Cook Mode reports a failure to schedule, and Try again clears it', async () => {
  const app = await renderApp({ url: `/dinner/${dinner.id}/cook`, now: getTime(14), dinners: [dinner] });
  jest.spyOn(app.services.alarmScheduler, 'listScheduled').mockRejectedValueOnce(new Error('Native failure'));
  await app.setTime(getTime(14, 1));
  await pressButton('Try again');
  expect(screen.queryByText('Some alarms couldn’t be set')).toBeNull();
});

describe('the alarm sound setting', () => {
  test('choosing a sound saves and previews it', async () => {
    const { store, services } = await renderComponent(<AlarmSoundSection />);
    await pressRadio(/^Chime/);
    expect(store.get(settingsAtom).alarmSound).toBe('chime');
    expect(services.soundPlayer.played).toEqual([{ sound: 'chime', loop: false }]);
  });

  test('a preview ends by itself', async () => {
    const { services } = await renderComponent(<AlarmSoundSection />);
    await pressButton('Play Kitchen timer');
    await settleApp(() => jest.advanceTimersByTime(5000));
    expect([services.soundPlayer.played.length, services.soundPlayer.isPlaying()]).toEqual([1, false]);
  });

  test('the end of a preview does not stop an alarm that began during it', async () => {
    const setup = { now: getTime(14, 59), dinners: [dinner], alarmCapability: CAPABILITY_PRESETS.inAppOnly };
    const app = await renderComponent(<AlarmSoundSection />, setup);
    await pressButton('Play Chime');
    await app.setTime(getTime(15));
    await settleApp(() => jest.advanceTimersByTime(5000));
    expect(app.services.soundPlayer.isPlaying()).toBe(true);
  });
});
