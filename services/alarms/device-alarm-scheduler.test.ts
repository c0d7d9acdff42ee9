import { Linking, Platform } from 'react-native';

import { createTestAlarm } from '@/lib/alarms';
import * as Notifications from '@/test/mocks/expo-notifications';
import SystemAlarms, { mockState as systemState, resetMock as resetSystemMock } from '@/test/mocks/ovenbell-alarms';
import { flushPromises } from '@/test/start-app';

import { deviceAlarmScheduler as scheduler } from './device-alarm-scheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, Linking: { openSettings: jest.fn() } }));
jest.mock('expo-notifications', () => jest.requireActual('@/test/mocks/expo-notifications'));
jest.mock('@/modules/ovenbell-alarms', () => jest.requireActual('@/test/mocks/ovenbell-alarms'));

const notificationState = Notifications.mockState;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const ALARM = { ...createTestAlarm(Date.now() + 3_600_000, 'chime'), dinnerId: 'dinner' };

function scheduleAlarm(fields = {}) {
  const { id, fireAt, title, critical, ...details } = { ...ALARM, ...fields };
  return scheduler.schedule(id, fireAt, title, critical, details);
}

async function getPaths() {
  return (await scheduler.listScheduled()).map(({ path }) => path);
}

function getRequest() {
  return notificationState.requests.get(ALARM.id);
}

function createResponse(actionIdentifier: string) {
  const request = { identifier: ALARM.id, content: { data: { payload: JSON.stringify(ALARM) } } };
  return { actionIdentifier, notification: { request } };
}

beforeEach(() => {
  Platform.OS = 'ios';
  Notifications.resetMock({ ...GRANTED, ios: { allowsSound: true, allowsCriticalAlerts: null } });
  resetSystemMock();
});

describe('fallback order', () => {
  test('1: a critical alarm goes to the local module only', async () => {
    expect(await scheduleAlarm()).toBe('scheduled');
    expect(await scheduler.listScheduled()).toEqual([{ ...ALARM, path: 'systemAlarm' }]);
  });

  test('2: without the module, it is a critical notification where those are permitted', async () => {
    systemState.authorization = 'unsupported';
    notificationState.permissions.ios.allowsCriticalAlerts = true;
    await scheduleAlarm();
    expect(getRequest().content).toMatchObject({ sound: 'defaultCritical', interruptionLevel: 'critical' });
  });

  test.each([null, false])(
    '3: with allowsCriticalAlerts %s, it is time-sensitive with a normal sound',
    async (value) => {
      systemState.authorization = 'denied';
      notificationState.permissions.ios.allowsCriticalAlerts = value;
      await scheduleAlarm();
      expect(getRequest().content).toMatchObject({ sound: 'chime.wav', interruptionLevel: 'timeSensitive' });
    }
  );

  test('4: with notifications denied too, schedule returns denied', async () => {
    systemState.authorization = 'denied';
    notificationState.permissions = DENIED;
    expect([await scheduleAlarm(), await getPaths()]).toEqual(['denied', []]);
  });

  test('an alarm over AlarmKit’s limit falls back to a notification', async () => {
    systemState.alarmLimit = 1;
    await scheduleAlarm();
    await scheduleAlarm({ id: 'second' });
    expect(await getPaths()).toEqual(['systemAlarm', 'notification']);
  });

  test('AlarmKit rings without the notification permission', async () => {
    notificationState.permissions = DENIED;
    expect([await scheduleAlarm(), await getPaths()]).toEqual(['scheduled', ['systemAlarm']]);
  });

  test('a reminder is a notification with the default sound', async () => {
    await scheduleAlarm({ critical: false });
    expect([await getPaths(), getRequest().content.sound]).toEqual([['notification'], 'default']);
  });
});

test.each([
  ['denied', 'granted', 'systemAlarm'],
  ['granted', 'denied', 'notification'],
])('rescheduling after authorization went from %s to %s leaves only the %s', async (before, after, expectedPath) => {
  systemState.authorization = before;
  await scheduleAlarm();
  systemState.authorization = after;
  await scheduleAlarm();
  expect(await getPaths()).toEqual([expectedPath]);
});

test('cancelAll removes the dinner’s alarms from both paths and keeps other dinners', async () => {
  await scheduleAlarm();
  await scheduleAlarm({ id: 'reminder', critical: false });
  await scheduleAlarm({ id: 'other', dinnerId: 'other' });
  await scheduler.cancelAll('dinner');
  expect((await scheduler.listScheduled()).map(({ id }) => id)).toEqual(['other']);
});

test('cancelAll dismisses the dinner’s delivered notifications', async () => {
  notificationState.presented = [createResponse('').notification];
  await scheduler.cancelAll('dinner');
  expect(notificationState.presented).toEqual([]);
});

test('a notification that is not an alarm is not listed', async () => {
  notificationState.requests.set('foreign', { identifier: 'foreign', content: { data: null } });
  expect(await getPaths()).toEqual([]);
});

test('a completable alarm has a Done action that opens the app', async () => {
  await scheduleAlarm({ critical: false, completableStepIds: ['step'] });
  expect(notificationState.categories.get(getRequest().content.categoryIdentifier)).toEqual([
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
});

test('iOS opens the app’s settings page', async () => {
  await scheduler.openSettings('systemAlarms');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    notificationState.permissions = GRANTED;
  });

  test('without exact alarms, the notification has an alarm channel with the chosen sound', async () => {
    systemState.authorization = 'denied';
    await scheduleAlarm();
    expect(notificationState.channels.get(getRequest().trigger.channelId)).toMatchObject({
      sound: 'chime.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  });

  test('without notifications, schedule returns denied despite exact alarms', async () => {
    notificationState.permissions = DENIED;
    expect(await scheduleAlarm()).toBe('denied');
  });

  test.each([
    ['before the first prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['with the app’s notifications switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('the notification permission %s', async (_, permissions, expectedState) => {
    notificationState.permissions = permissions;
    expect((await scheduler.getCapability()).notifications).toBe(expectedState);
  });

  test('the module opens the exact-alarm setting', async () => {
    await scheduler.openSettings('systemAlarms');
    expect(SystemAlarms.openSettings).toHaveBeenCalledWith('systemAlarms');
  });
});

describe('responses', () => {
  async function collectResponses(emitResponse = () => {}) {
    const listener = jest.fn();
    const unsubscribe = scheduler.subscribeToResponses(listener);
    emitResponse();
    await flushPromises();
    unsubscribe();
    return listener.mock.calls.flat();
  }

  test('the notification that launched the app is reported once', async () => {
    notificationState.lastResponse = createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER);
    expect([await collectResponses(), await collectResponses()]).toEqual([[{ action: 'open', alarm: ALARM }], []]);
  });

  test('the system alarm that launched the app is reported once', async () => {
    systemState.openedPayload = JSON.stringify(ALARM);
    expect([await collectResponses(), await collectResponses()]).toEqual([[{ action: 'open', alarm: ALARM }], []]);
  });

  test('the Done action is reported', async () => {
    const responses = await collectResponses(() => notificationState.responseListeners.emit(createResponse('done')));
    expect(responses).toEqual([{ action: 'done', alarm: ALARM }]);
  });
});

describe('in the foreground', () => {
  test('an alarm’s notification goes to the listener and stays silent', async () => {
    const listener = jest.fn();
    scheduler.interceptNotifications(listener);
    const behavior = await notificationState.handler.handleNotification(createResponse('').notification);
    expect([listener.mock.calls, behavior.shouldPlaySound]).toEqual([[[ALARM]], false]);
  });

  test('another notification is shown', async () => {
    scheduler.interceptNotifications(jest.fn());
    const behavior = await notificationState.handler.handleNotification({ request: { content: { data: {} } } });
    expect(behavior.shouldShowBanner).toBe(true);
  });
});
