import type { AlarmCapability } from '@/lib/alarms';
import type { AlarmScheduler } from '@/services/alarms/alarm-scheduler';
import { createDeviceSoundPlayer } from '@/services/alarms/device-sound-player';
import type { Clock } from '@/services/clock';
import { appLifecycle } from '@/services/lifecycle';

import { createAlarmSchedulerStandIn } from './alarm-scheduler';

/** Plays each alarm's sound once in the tab. Opening a setting turns that setting on, as a user would. */
export function createBrowserAlarmScheduler(clock: Clock, capability?: AlarmCapability): AlarmScheduler {
  const soundPlayer = createDeviceSoundPlayer();
  const scheduler = createAlarmSchedulerStandIn({
    clock,
    lifecycle: appLifecycle,
    capability,
    onRing: (alarm) => void soundPlayer.play(alarm.sound, { loop: false }),
    onStop: soundPlayer.stop,
    onOpenSettings: (setting) =>
      scheduler.setCapability(setting === 'sound' ? { isSoundOff: false } : { [setting]: 'granted' }),
  });
  return scheduler;
}
