import * as z from 'zod/mini';

import { ALARM_SOUNDS } from '../model';
import { MINUTE_MS } from '../time';

/** How long an unanswered alarm sounds in the app and on Android. */
export const RING_TIMEOUT_MS = 2 * MINUTE_MS;

export const alarmSchema = z.object({
  id: z.string(),
  fireAt: z.number(),
  /** The whole text in one line, because AlarmKit displays only a title. */
  title: z.string(),
  /** A critical alarm sounds on a muted phone where the system allows it. Every other alarm is a reminder. */
  critical: z.boolean(),
  kind: z.enum(['step', 'thaw', 'dayBefore', 'startCooking', 'leftovers', 'test']),
  dinnerId: z.string(),
  /** Notifications and the in-app alarm display the same text as `heading` and `body`, which has one line per job. */
  heading: z.string(),
  body: z.string(),
  stepIds: z.array(z.string()),
  /** The steps that the alarm's Done action completes. Empty when the alarm has no such action. */
  completableStepIds: z.array(z.string()),
  sound: z.enum(ALARM_SOUNDS),
});

export type Alarm = z.infer<typeof alarmSchema>;
export type AlarmKind = Alarm['kind'];
export type AlarmDetails = Omit<Alarm, 'id' | 'fireAt' | 'title' | 'critical'>;

/** Parses an alarm that the system stored as JSON. Returns `null` for any other value. */
export function parseAlarm(payload: unknown): Alarm | null {
  if (typeof payload !== 'string') return null;
  try {
    return alarmSchema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}
