import { createAlarmSchedulerStandIn, type AlarmSchedulerStandIn } from '@/dev/stand-ins/alarm-scheduler';
import type { AlarmCapability, AlarmSetting, ScheduledAlarm } from '@/lib/alarms';
import type { Clock } from '@/services/clock';
import type { Lifecycle } from '@/services/lifecycle';

export { CAPABILITY_PRESETS } from '@/dev/stand-ins/alarm-scheduler';

type FakeAlarmScheduler = AlarmSchedulerStandIn & {
  /** Every alarm that the system has sounded, with the clock's time at that moment. */
  fired: (ScheduledAlarm & { firedAt: number })[];
  openedSettings: AlarmSetting[];
};

/** Fires its alarms when the test advances `clock`. Like the system's scheduler, it outlives a restart of the app. */
export function createFakeAlarmScheduler(
  clock: Clock,
  lifecycle: Lifecycle,
  capability?: AlarmCapability
): FakeAlarmScheduler {
  const fired: FakeAlarmScheduler['fired'] = [];
  const openedSettings: AlarmSetting[] = [];
  const scheduler = createAlarmSchedulerStandIn({
    clock,
    lifecycle,
    capability,
    onRing: (alarm) => fired.push({ ...alarm, firedAt: clock.now() }),
    onOpenSettings: (setting) => openedSettings.push(setting),
  });
  return { ...scheduler, fired, openedSettings };
}
