import { atom } from 'jotai';

import { diffAlarms, isOnFallbackPath, type Alarm, type AlarmCapability } from '@/lib/alarms';
import { floorToMinute } from '@/lib/time';
import type { Services } from '@/services/services';

import { servicesAtom, type AppStore } from '../app-store';
import { dinnersAtom, isDinnerUnreadable } from '../dinners';
import { timeZoneAtom } from '../locale';
import { settingsAtom } from '../settings';
import { hostedSharesAtom } from '../sharing/state';
import { listPlannedAlarms, testAlarmAtAtom } from './planned-alarms';

/** `null` until the system has answered for the first time. */
export const alarmCapabilityAtom = atom<AlarmCapability | null>(null);

/** Whether the latest pass left an alarm unscheduled, uncancelled or on the fallback path. */
export const hasAlarmFailureAtom = atom(false);

type Operation = () => Promise<void>;

type ReconcilerState = {
  /** The latest pass, running or queued. */
  lastPass: Promise<void>;
  isPassQueued: boolean;
  /** The capability of the last complete pass. It is empty at launch, because a force stop drops Android's alarms. */
  appliedCapabilityKey: string;
  /** The dinners that may have alarms or delivered notifications. */
  dinnerIds: Set<string>;
};

const reconcilerStateAtom = atom((): ReconcilerState => ({
  lastPass: Promise.resolve(),
  isPassQueued: false,
  appliedCapabilityKey: '',
  dinnerIds: new Set(),
}));

async function scheduleAlarm({ alarmScheduler, clock }: Services, alarm: Alarm): Promise<void> {
  const { id, fireAt, title, critical, ...details } = alarm;
  if (fireAt <= clock.now()) return;
  const result = await alarmScheduler.schedule(id, fireAt, title, critical, details);
  if (result === 'denied') throw new Error(`The system denied alarm ${id}.`);
}

/**
 * Cancels and schedules in turn, earliest first. The system's limit is then never exceeded, and an app that is
 * suspended during the pass is not left without alarms.
 */
function listOperations(services: Services, toCancel: Alarm[], toSchedule: Alarm[]): Operation[] {
  const staleAlarms = [...toCancel].sort((a, b) => a.fireAt - b.fireAt);
  const operations: Operation[] = [];
  for (let index = 0; index < Math.max(staleAlarms.length, toSchedule.length); index += 1) {
    const staleAlarm = staleAlarms[index];
    const alarm = toSchedule[index];
    if (staleAlarm) operations.push(() => services.alarmScheduler.cancel(staleAlarm.id));
    if (alarm) operations.push(() => scheduleAlarm(services, alarm));
  }
  return operations;
}

/** Runs every operation in order, also after one has rejected. Resolves to whether all of them succeeded. */
async function runOperations(operations: Operation[]): Promise<boolean> {
  let isComplete = true;
  for (const runOperation of operations) {
    await runOperation().catch(() => (isComplete = false));
  }
  return isComplete;
}

async function hasFallbackAlarm({ alarmScheduler }: Services, capability: AlarmCapability): Promise<boolean> {
  return (await alarmScheduler.listScheduled()).some((alarm) => isOnFallbackPath(alarm, capability));
}

async function runPass(store: AppStore, state: ReconcilerState): Promise<boolean> {
  const services = store.get(servicesAtom);
  const { alarmScheduler, clock } = services;
  const capability = await alarmScheduler.getCapability();
  const capabilityKey = JSON.stringify(capability);
  if (capabilityKey !== JSON.stringify(store.get(alarmCapabilityAtom))) store.set(alarmCapabilityAtom, capability);

  const scheduled = await alarmScheduler.listScheduled();
  const replacesAll = capabilityKey !== state.appliedCapabilityKey;
  const unreadableDinnerAlarms = scheduled.filter(({ dinnerId }) => isDinnerUnreadable(store, dinnerId));
  const planned = [...listPlannedAlarms(store), ...unreadableDinnerAlarms];
  const diff = diffAlarms(planned, scheduled, { now: clock.now(), capability, replacesAll });
  const dinnerIds = new Set(store.get(dinnersAtom).map((dinner) => dinner.id));
  const deletedIds = [...state.dinnerIds].filter((id) => !dinnerIds.has(id));
  const toCancel = diff.toCancel.filter(({ dinnerId }) => !deletedIds.includes(dinnerId));

  const isComplete = await runOperations([
    ...deletedIds.map((id) => () => alarmScheduler.cancelAll(id)),
    ...listOperations(services, toCancel, diff.toSchedule),
  ]);
  state.dinnerIds = dinnerIds;
  if (replacesAll) state.appliedCapabilityKey = isComplete ? capabilityKey : '';
  return isComplete && !(await hasFallbackAlarm(services, capability));
}

/** Makes the system's alarms equal the planned ones. Passes never overlap, calls share a queued pass, and none rejects. */
export function reconcileAlarms(store: AppStore): Promise<void> {
  const state = store.get(reconcilerStateAtom);
  if (!state.isPassQueued) {
    state.isPassQueued = true;
    state.lastPass = state.lastPass.then(async () => {
      state.isPassQueued = false;
      const isComplete = await runPass(store, state).catch(() => false);
      store.set(hasAlarmFailureAtom, !isComplete);
    });
  }
  return state.lastPass;
}

/** Reconciles at launch, after every change and on resume. A pass each minute retries failures and fills free slots. */
export function startAlarmReconciler(store: AppStore): () => void {
  const { clock, lifecycle } = store.get(servicesAtom);
  let reconciledMinute = floorToMinute(clock.now());

  function requestPass(): void {
    void reconcileAlarms(store);
  }

  const sources = [dinnersAtom, settingsAtom, hostedSharesAtom, timeZoneAtom, testAlarmAtAtom];
  const subscriptions = [
    ...sources.map((source) => store.sub(source, requestPass)),
    lifecycle.subscribeToResume(requestPass),
    clock.subscribe(() => {
      const minute = floorToMinute(clock.now());
      if (minute !== reconciledMinute && lifecycle.isActive()) requestPass();
      reconciledMinute = minute;
    }),
  ];
  requestPass();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
