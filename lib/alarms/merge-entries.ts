import type { AlarmSound, Dinner } from '../model';
import { floorToMinute } from '../time';
import type { Alarm } from './alarm';
import type { AlarmEntry } from './alarm-entry';
import { isCheckWarning } from './step-entries';

const MAX_LINE_COUNT = 8;

function formatLine({ dishName, action, namesDish }: AlarmEntry): string {
  return dishName === null || namesDish ? action : `${dishName}: ${action}`;
}

function formatText(dinner: Dinner, entries: AlarmEntry[]): Pick<Alarm, 'title' | 'heading' | 'body'> {
  const [first] = entries;
  if (first && entries.length === 1) {
    return { title: formatLine(first), heading: first.dishName ?? dinner.name, body: first.action };
  }
  const lines = entries.slice(0, MAX_LINE_COUNT).map(formatLine);
  if (entries.length > lines.length) lines.push('Open Ovenbell for the rest');
  // The count is first, so that a truncated title still shows that there is more than one step.
  const stepCount = entries.filter((entry) => entry.stepIds.length > 0).length;
  const prefix = stepCount > 1 ? `${stepCount} steps · ` : '';
  const title = lines.reduce((text, line) => `${text}${isCheckWarning(text) ? ' ' : ' · '}${line}`);
  return { title: prefix + title, heading: prefix + dinner.name, body: lines.join('\n') };
}

/** One alarm per minute, ordered by time. It is critical if any of its entries is. */
export function mergeEntries(dinner: Dinner, entries: AlarmEntry[], sound: AlarmSound): Alarm[] {
  const entriesByMinute = new Map<number, [AlarmEntry, ...AlarmEntry[]]>();
  for (const entry of entries) {
    const minute = floorToMinute(entry.fireAt);
    const group = entriesByMinute.get(minute);
    if (group) group.push(entry);
    else entriesByMinute.set(minute, [entry]);
  }

  const alarms = [...entriesByMinute].map(([minute, group]): Alarm => {
    const { kind, critical } = group.find((entry) => entry.critical) ?? group[0];
    const completableEntries = group.slice(0, MAX_LINE_COUNT).filter((entry) => entry.isCompletable);
    return {
      id: `${dinner.id}@${minute}`,
      fireAt: Math.min(...group.map((entry) => entry.fireAt)),
      critical,
      kind,
      dinnerId: dinner.id,
      stepIds: group.flatMap((entry) => entry.stepIds),
      completableStepIds: completableEntries.flatMap((entry) => entry.stepIds),
      sound,
      ...formatText(dinner, group),
    };
  });
  return alarms.sort((a, b) => a.fireAt - b.fireAt);
}
