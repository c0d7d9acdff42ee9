import { CAPABILITY_PRESETS } from '@/test/fakes/alarm-scheduler';

import { MINUTE_MS } from '../time';
import { createTestAlarm, diffAlarms } from './index';

const OPTIONS = { now: 0, capability: CAPABILITY_PRESETS.ringsWhenMuted, replacesAll: false };
const NO_CHANGE = { toSchedule: [], toCancel: [] };

function createAlarm(minute: number, fields = {}) {
  return { ...createTestAlarm(minute * MINUTE_MS, 'bell'), kind: 'step', ...fields };
}

function createAlarms(count: number) {
  return Array.from({ length: count }, (_, index) => createAlarm(index + 1));
}

test('an unchanged alarm is left alone', () => {
  expect(diffAlarms([createAlarm(5)], [createAlarm(5)], OPTIONS)).toEqual(NO_CHANGE);
});

test('a moved alarm is cancelled and scheduled at its new time', () => {
  expect(diffAlarms([createAlarm(9)], [createAlarm(5)], OPTIONS)).toEqual({
    toCancel: [createAlarm(5)],
    toSchedule: [createAlarm(9)],
  });
});

test.each([{ title: 'Other' }, { sound: 'chime' }, { critical: false }])(
  'the change %j replaces an alarm',
  (fields) => {
    expect(diffAlarms([createAlarm(5, fields)], [createAlarm(5)], OPTIONS).toSchedule).toEqual([
      createAlarm(5, fields),
    ]);
  }
);

test('replacesAll schedules an unchanged alarm again', () => {
  expect(diffAlarms([createAlarm(5)], [createAlarm(5)], { ...OPTIONS, replacesAll: true }).toSchedule).toHaveLength(1);
});

test('an alarm that is about to fire is not replaced', () => {
  const options = { ...OPTIONS, now: 5 * MINUTE_MS - 500, replacesAll: true };
  expect(diffAlarms([createAlarm(5)], [createAlarm(5)], options)).toEqual(NO_CHANGE);
});

test('a past alarm is not scheduled', () => {
  expect(diffAlarms([createAlarm(-1), createAlarm(0)], [], OPTIONS)).toEqual(NO_CHANGE);
});

test('a past alarm that is ringing or late is not cancelled', () => {
  expect(diffAlarms([createAlarm(-1)], [createAlarm(-1)], OPTIONS)).toEqual(NO_CHANGE);
});

test('a past alarm is cancelled after an hour', () => {
  expect(diffAlarms([createAlarm(-60)], [createAlarm(-60)], OPTIONS).toCancel).toHaveLength(1);
});

test('nothing is scheduled without permission', () => {
  expect(diffAlarms([createAlarm(5)], [], { ...OPTIONS, capability: CAPABILITY_PRESETS.inAppOnly })).toEqual(NO_CHANGE);
});

describe('over the iOS limit', () => {
  const reminders = [
    createAlarm(500, { kind: 'leftovers', critical: false }),
    createAlarm(900, { kind: 'thaw', critical: false }),
  ];
  const { toSchedule } = diffAlarms([...reminders, ...createAlarms(70).reverse()], [], OPTIONS);

  test('the earliest alarms and the thaw and leftovers reminders are scheduled', () => {
    expect(toSchedule.map(({ id }) => id)).toEqual([...createAlarms(58), ...reminders].map(({ id }) => id));
  });

  test('the last step alarm asks the cook to open the app', () => {
    expect(toSchedule.filter(({ title }) => title.includes('Open Ovenbell')).map(({ id }) => id)).toEqual([
      createAlarm(58).id,
    ]);
  });

  test('distant reminders take at most 12 slots', () => {
    const distant = Array.from({ length: 50 }, (_, index) =>
      createAlarm(1000 + index, { kind: 'thaw', critical: false })
    );
    const diff = diffAlarms([...distant, ...createAlarms(70)], [], OPTIONS);
    expect(diff.toSchedule.filter(({ critical }) => critical)).toHaveLength(48);
  });
});

test('Android schedules more than the iOS limit', () => {
  const capability = { ...OPTIONS.capability, platform: 'android' };
  expect(diffAlarms(createAlarms(70), [], { ...OPTIONS, capability }).toSchedule).toHaveLength(70);
});
