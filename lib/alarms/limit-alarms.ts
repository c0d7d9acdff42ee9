import type { Alarm } from './alarm';

/** Slots for thaw and leftovers reminders, which are due when the cook has no reason to open the app. */
const RESERVED_SLOT_COUNT = 12;
const REFILL_REQUEST = 'Open Ovenbell to set the rest of your alarms';

function appendRefillRequest(alarm: Alarm): Alarm {
  return { ...alarm, title: `${alarm.title} · ${REFILL_REQUEST}`, body: `${alarm.body}\n${REFILL_REQUEST}` };
}

/**
 * At most `pendingLimit` of `alarms`, ordered by time: the earliest thaw and leftovers reminders, then the earliest of
 * the others. If a critical alarm is left out, the last of those others asks the cook to open the app.
 */
export function limitAlarms(alarms: Alarm[], pendingLimit: number): Alarm[] {
  const sorted = [...alarms].sort((a, b) => a.fireAt - b.fireAt);
  if (sorted.length <= pendingLimit) return sorted;

  const reserved = new Set(
    sorted.filter(({ kind }) => kind === 'thaw' || kind === 'leftovers').slice(0, RESERVED_SLOT_COUNT)
  );
  const others = sorted.filter((alarm) => !reserved.has(alarm));
  const included = others.slice(0, pendingLimit - reserved.size);
  const omitsCriticalAlarm = others.slice(included.length).some((alarm) => alarm.critical);
  const annotated = included.map((alarm) =>
    omitsCriticalAlarm && alarm === included.at(-1) ? appendRefillRequest(alarm) : alarm
  );
  return [...annotated, ...reserved].sort((a, b) => a.fireAt - b.fireAt);
}
