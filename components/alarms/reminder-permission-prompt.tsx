import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { useAlarmStatus, type AlarmStatus } from '@/hooks/use-alarm-status';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import type { AlarmKind } from '@/lib/alarms';
import { formatShortDate, formatTime } from '@/lib/time';
import { getDinnerAlarmsAtom } from '@/store/alarms/planned-alarms';

import { Banner } from '../banner';

const PURPOSES: Partial<Record<AlarmKind, string>> = {
  thaw: 'start thawing',
  dayBefore: 'do the day-before jobs',
  startCooking: 'start cooking',
  leftovers: 'put the leftovers away',
};

function NextReminderBanner({ dinnerId, status }: { dinnerId: string; status: AlarmStatus }): ReactElement | null {
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const reminder = useAtomValue(getDinnerAlarmsAtom(dinnerId)).find(
    ({ critical, kind, fireAt }) => (!critical || kind === 'startCooking') && fireAt > now
  );
  if (!reminder) return null;

  const purpose = PURPOSES[reminder.kind] ?? 'do the next job';
  const time = `${formatShortDate(reminder.fireAt)} at ${formatTime(reminder.fireAt, hourCycle)}`;
  const isDenied = status.capability.notifications === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'info'}
      icon={isDenied ? 'bellOff' : 'bell'}
      title={isDenied ? 'Reminders are off' : 'Want a reminder?'}
      message={`With notifications on, Ovenbell reminds you to ${purpose} on ${time}.`}
      actions={[{ label: isDenied ? 'Turn on notifications' : 'Allow reminders', onPress: status.allowReminders }]}
    />
  );
}

/** Asks for notifications and names the reminder that needs them. Renders nothing when there is no need to ask. */
export function ReminderPermissionPrompt({ dinnerId }: { dinnerId: string }): ReactElement | null {
  const status = useAlarmStatus();
  if (!status || status.capability.notifications === 'granted') return null;
  return <NextReminderBanner dinnerId={dinnerId} status={status} />;
}
