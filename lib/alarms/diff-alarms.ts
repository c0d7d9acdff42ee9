import { HOUR_MS, SECOND_MS } from '../time';
import type { Alarm } from './alarm';
import {
  getPendingLimit,
  isOnFallbackPath,
  selectAlarmPath,
  type AlarmCapability,
  type ScheduledAlarm,
} from './capability';
import { limitAlarms } from './limit-alarms';

/** A past alarm may still be ringing, and Android delivers an inexact one up to an hour late. */
const PAST_ALARM_RETENTION_MS = HOUR_MS;
/** Replacing an alarm this close to its time could cancel it and then be too late to schedule it. */
const MIN_REPLACEMENT_LEAD_MS = 2 * SECOND_MS;

type AlarmDiffOptions = {
  now: number;
  capability: AlarmCapability;
  /** Schedules unchanged alarms again, for when their path may have changed or the system may have dropped them. */
  replacesAll: boolean;
};

type AlarmDiff = { toSchedule: Alarm[]; toCancel: Alarm[] };

function getSignature(alarm: Alarm): string {
  const { fireAt, title, critical, kind, heading, body, stepIds, completableStepIds, sound } = alarm;
  return JSON.stringify([fireAt, title, critical, kind, heading, body, stepIds, completableStepIds, sound]);
}

/** The changes that turn `scheduled` into the future, deliverable part of `planned`. `toSchedule` is ordered by time. */
export function diffAlarms(planned: Alarm[], scheduled: ScheduledAlarm[], options: AlarmDiffOptions): AlarmDiff {
  const { now, capability, replacesAll } = options;
  const deliverable = planned.filter((alarm) => selectAlarmPath(capability, alarm.critical) !== null);
  const expected = limitAlarms(
    deliverable.filter((alarm) => alarm.fireAt > now),
    getPendingLimit(capability)
  );
  const recent = deliverable.filter((alarm) => alarm.fireAt <= now && now - alarm.fireAt < PAST_ALARM_RETENTION_MS);
  const retainedIds = new Set([...expected, ...recent].map((alarm) => alarm.id));
  const scheduledById = new Map(scheduled.map((alarm) => [alarm.id, alarm]));

  return {
    toCancel: scheduled.filter((alarm) => !retainedIds.has(alarm.id)),
    toSchedule: expected.filter((alarm) => {
      const existing = scheduledById.get(alarm.id);
      if (!existing) return true;
      if (alarm.fireAt - now < MIN_REPLACEMENT_LEAD_MS) return false;
      return replacesAll || isOnFallbackPath(existing, capability) || getSignature(existing) !== getSignature(alarm);
    }),
  };
}
