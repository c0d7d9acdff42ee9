import {
  selectAlarmPath,
  type Alarm,
  type AlarmCapability,
  type AlarmSetting,
  type ScheduledAlarm,
} from '@/lib/alarms';
import type { AlarmResponse, AlarmScheduler } from '@/services/alarms/alarm-scheduler';
import type { Clock } from '@/services/clock';
import type { Lifecycle } from '@/services/lifecycle';
import { createListeners } from '@/services/listeners';

const CURRENT_IPHONE: AlarmCapability = {
  platform: 'ios',
  notifications: 'granted',
  systemAlarms: 'granted',
  allowsCriticalAlerts: false,
  isSoundOff: false,
};

export const CAPABILITY_PRESETS = {
  ringsWhenMuted: CURRENT_IPHONE,
  notAsked: { ...CURRENT_IPHONE, notifications: 'undetermined', systemAlarms: 'undetermined' },
  needsSound: { ...CURRENT_IPHONE, systemAlarms: 'unsupported' },
  alarmsDenied: { ...CURRENT_IPHONE, systemAlarms: 'denied' },
  mayBeLate: { ...CURRENT_IPHONE, platform: 'android', systemAlarms: 'denied' },
  silenced: { ...CURRENT_IPHONE, platform: 'android', isSoundOff: true },
  inAppOnly: { ...CURRENT_IPHONE, notifications: 'denied', systemAlarms: 'unsupported' },
} satisfies Record<string, AlarmCapability>;

type AlarmSchedulerStandInOptions = {
  clock: Clock;
  lifecycle: Lifecycle;
  capability?: AlarmCapability;
  /** Called when the system would sound `alarm`. */
  onRing(alarm: ScheduledAlarm): void;
  /** Called when a ringing system alarm is cancelled. */
  onStop?(): void;
  onOpenSettings?(setting: AlarmSetting): void;
};

export type AlarmSchedulerStandIn = AlarmScheduler & {
  setCapability(changes: Partial<AlarmCapability>): void;
  /** Beyond `limit` pending system alarms, a critical alarm becomes a notification, as with AlarmKit. */
  setSystemAlarmLimit(limit: number): void;
  /** Alarms that have not fired, earliest first. */
  getPending(): ScheduledAlarm[];
  /** Opens an alarm or chooses its Done action, as from the Lock Screen. */
  emitResponse(response: AlarmResponse): void;
};

/** An in-memory scheduler that fires alarms on the ticks of `clock`, and grants every permission that is requested. */
export function createAlarmSchedulerStandIn(options: AlarmSchedulerStandInOptions): AlarmSchedulerStandIn {
  const { clock, lifecycle } = options;
  let capability = options.capability ?? CURRENT_IPHONE;
  let systemAlarmLimit = Infinity;
  const pendingAlarms = new Map<string, ScheduledAlarm>();
  const ringingAlarms = new Map<string, ScheduledAlarm>();
  const interceptors = createListeners<[Alarm]>();
  const responseListeners = createListeners<[AlarmResponse]>();

  function getPending(): ScheduledAlarm[] {
    return [...pendingAlarms.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  function cancelAlarm(id: string): void {
    pendingAlarms.delete(id);
    if (ringingAlarms.delete(id)) options.onStop?.();
  }

  function setCapability(changes: Partial<AlarmCapability>): void {
    capability = { ...capability, ...changes };
  }

  clock.subscribe(() => {
    for (const alarm of getPending().filter(({ fireAt }) => fireAt <= clock.now())) {
      pendingAlarms.delete(alarm.id);
      if (alarm.path === 'systemAlarm') ringingAlarms.set(alarm.id, alarm);
      const isIntercepted = alarm.path === 'notification' && lifecycle.isActive() && interceptors.getCount() > 0;
      if (isIntercepted) interceptors.emit(alarm);
      else options.onRing(alarm);
    }
  });

  return {
    getPending,
    setCapability,
    setSystemAlarmLimit: (limit) => void (systemAlarmLimit = limit),
    emitResponse: responseListeners.emit,
    interceptNotifications: interceptors.subscribe,
    subscribeToResponses: responseListeners.subscribe,
    cancel: async (id) => cancelAlarm(id),
    getCapability: async () => capability,
    listScheduled: async () => [...ringingAlarms.values(), ...getPending()],
    openSettings: async (setting) => options.onOpenSettings?.(setting),
    requestPermission: async (permission) => setCapability({ [permission]: 'granted' }),
    async schedule(id, fireAt, title, critical, details) {
      if (fireAt <= clock.now()) throw new RangeError(`fireAt ${fireAt} of alarm ${id} is not in the future.`);
      cancelAlarm(id);
      const systemAlarmCount = getPending().filter((alarm) => alarm.path === 'systemAlarm').length;
      const path = selectAlarmPath(capability, critical && systemAlarmCount < systemAlarmLimit);
      if (path === null) return 'denied';
      pendingAlarms.set(id, { ...details, id, fireAt, title, critical, path });
      return 'scheduled';
    },
    async cancelAll(dinnerId) {
      for (const alarm of [...ringingAlarms.values(), ...getPending()]) {
        if (alarm.dinnerId === dinnerId) cancelAlarm(alarm.id);
      }
    },
  };
}
