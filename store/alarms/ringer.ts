import { atom } from 'jotai';

import { getAlarmLevel, RING_TIMEOUT_MS, selectAlarmPath, type Alarm, type ScheduledAlarm } from '@/lib/alarms';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom } from '../dinners';
import { listPlannedAlarms } from './planned-alarms';
import { alarmCapabilityAtom } from './reconciler';
import { listScheduledOrNone } from './scheduled-alarms';

type RingingAlarm = { alarm: Alarm; source: 'system' | 'app' };

/** The alarms that the app displays. There is more than one only when two dinners have an alarm at the same time. */
export const ringingAlarmsAtom = atom<RingingAlarm[]>([]);

/** The alarms that have rung in the app or were dismissed since launch. */
const handledIdsAtom = atom(() => new Set<string>());

/** After a failure the reconciler cancels the alarm once it has expired. */
function cancelAlarm(store: AppStore, alarmId: string): void {
  store
    .get(servicesAtom)
    .alarmScheduler.cancel(alarmId)
    .catch(() => undefined);
}

function hideAlarms(store: AppStore, isHidden: (ringing: RingingAlarm) => boolean): void {
  const ringingAlarms = store.get(ringingAlarmsAtom);
  const hidden = ringingAlarms.filter(isHidden);
  if (hidden.length === 0) return;
  if (hidden.some(({ source }) => source === 'app')) store.get(servicesAtom).soundPlayer.stop();
  store.set(
    ringingAlarmsAtom,
    ringingAlarms.filter((ringing) => !hidden.includes(ringing))
  );
}

/** Stops the alarm's sound, wherever it plays, and hides it. */
export function dismissAlarm(store: AppStore, alarmId: string): void {
  store.get(handledIdsAtom).add(alarmId);
  hideAlarms(store, ({ alarm }) => alarm.id === alarmId);
  cancelAlarm(store, alarmId);
}

/**
 * Displays each alarm that becomes due while the app is open. The app plays the sound unless a system alarm does,
 * because a notification is silent on a muted phone and may be late.
 */
export function startAlarmRinger(store: AppStore): () => void {
  const { alarmScheduler, clock, lifecycle, soundPlayer } = store.get(servicesAtom);
  const handledIds = store.get(handledIdsAtom);
  let checkedAt = clock.now();
  let soundTimeoutAt = Infinity;

  function getRecentAlarms(): Alarm[] {
    const now = clock.now();
    return listPlannedAlarms(store).filter(({ fireAt }) => fireAt <= now && now - fireAt < RING_TIMEOUT_MS);
  }

  function ringAlarm(alarm: Alarm, scheduled: ScheduledAlarm[]): void {
    if (handledIds.has(alarm.id)) return;
    handledIds.add(alarm.id);
    const capability = store.get(alarmCapabilityAtom);
    const isSilenced = capability !== null && getAlarmLevel(capability) === 'silenced';
    const isSystemAlarm = scheduled.some(({ id, path }) => id === alarm.id && path === 'systemAlarm');
    const source = isSystemAlarm && !isSilenced ? 'system' : 'app';
    hideAlarms(store, (ringing) => ringing.alarm.fireAt < alarm.fireAt);
    store.set(ringingAlarmsAtom, (ringingAlarms) => [...ringingAlarms, { alarm, source }]);
    if (source === 'system') return;

    cancelAlarm(store, alarm.id);
    soundTimeoutAt = clock.now() + RING_TIMEOUT_MS;
    // Playback can fail during a phone call, and the alarm is still displayed.
    soundPlayer.play(alarm.sound, { loop: alarm.critical }).catch(() => undefined);
  }

  async function ringDueAlarm(alarm: Alarm): Promise<void> {
    ringAlarm(alarm, await listScheduledOrNone(store));
  }

  /** Rings the alarms that became due while the app was closed and are still ringing, late or undeliverable. */
  async function ringUnansweredAlarms(): Promise<void> {
    const closedAt = checkedAt;
    checkedAt = clock.now();
    const capability = store.get(alarmCapabilityAtom);
    const scheduled = await listScheduledOrNone(store);
    for (const alarm of getRecentAlarms()) {
      const isUndeliverable = capability !== null && selectAlarmPath(capability, alarm.critical) === null;
      const isListed = scheduled.some(({ id }) => id === alarm.id);
      if (isListed || (isUndeliverable && alarm.fireAt > closedAt)) ringAlarm(alarm, scheduled);
    }
  }

  /** The cook can stop a system alarm outside the app, which sends no event. */
  async function hideStoppedSystemAlarms(): Promise<void> {
    const displayed = store.get(ringingAlarmsAtom).filter(({ source }) => source === 'system');
    if (displayed.length === 0) return;
    const scheduledIds = new Set((await listScheduledOrNone(store)).map(({ id }) => id));
    hideAlarms(store, (ringing) => displayed.includes(ringing) && !scheduledIds.has(ringing.alarm.id));
  }

  function hideUnplannedAlarms(): void {
    hideAlarms(store, ({ alarm }) => !listPlannedAlarms(store).some(({ id }) => id === alarm.id));
  }

  function handleTick(): void {
    if (clock.now() >= soundTimeoutAt) {
      soundTimeoutAt = Infinity;
      if (store.get(ringingAlarmsAtom).some(({ source }) => source === 'app')) soundPlayer.stop();
    }
    if (!lifecycle.isActive()) return;
    void hideStoppedSystemAlarms();
    for (const alarm of getRecentAlarms()) if (alarm.fireAt > checkedAt) void ringDueAlarm(alarm);
    checkedAt = clock.now();
  }

  const subscriptions = [
    clock.subscribe(handleTick),
    lifecycle.subscribeToResume(() => void ringUnansweredAlarms()),
    alarmScheduler.interceptNotifications((alarm) => void ringDueAlarm(alarm)),
    store.sub(dinnersAtom, hideUnplannedAlarms),
  ];
  void ringUnansweredAlarms();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    hideAlarms(store, () => true);
  };
}
