import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';

import { getAlarmLevel, getRecommendedSetting, parseAlarm, selectAlarmPath } from './index';

const IPHONE = CAPABILITY_PRESETS.ringsWhenMuted;
const OLD_IPHONE = { ...IPHONE, systemAlarms: 'unsupported' };
const ANDROID = { ...IPHONE, platform: 'android' };

test.each([
  ['iOS 26 with AlarmKit', IPHONE, 'ringsWhenMuted', null],
  ['iOS 26 with AlarmKit and no notifications', { ...IPHONE, notifications: 'denied' }, 'ringsWhenMuted', null],
  ['iOS 26 with AlarmKit denied', { ...IPHONE, systemAlarms: 'denied' }, 'needsSound', 'systemAlarms'],
  ['iOS 18', OLD_IPHONE, 'needsSound', null],
  ['iOS 18 with critical alerts', { ...OLD_IPHONE, allowsCriticalAlerts: true }, 'ringsWhenMuted', null],
  ['iOS 18 with notification sounds off', { ...OLD_IPHONE, isSoundOff: true }, 'silenced', 'sound'],
  ['iOS 18 without notifications', { ...OLD_IPHONE, notifications: 'denied' }, 'inAppOnly', 'notifications'],
  ['Android with exact alarms', ANDROID, 'ringsWhenMuted', null],
  ['Android without exact alarms', { ...ANDROID, systemAlarms: 'denied' }, 'mayBeLate', 'systemAlarms'],
  ['Android with the alarm stream muted', { ...ANDROID, isSoundOff: true }, 'silenced', 'sound'],
  ['Android without notifications', { ...ANDROID, notifications: 'denied' }, 'inAppOnly', 'notifications'],
])('%s', (_, capability, expectedLevel, expectedSetting) => {
  expect([getAlarmLevel(capability), getRecommendedSetting(capability)]).toEqual([expectedLevel, expectedSetting]);
});

test('a reminder never takes the system alarm path', () => {
  expect(selectAlarmPath(IPHONE, false)).toBe('notification');
});

test.each([undefined, 7, '', '{', '{"id":"a"}'])('the payload %j is not an alarm', (payload) => {
  expect(parseAlarm(payload)).toBeNull();
});
