import type { ReactElement } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { DateTimeSheet } from '@/components/sheets';
import { useDinnerActions } from '@/hooks/use-dinner-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { getDayBeforeReminderAt } from '@/lib/alarms';
import { countCalendarDays, formatDate, formatTime, getMinuteOfDay } from '@/lib/time';

/** Renders nothing on a helper's copy, or once the reminder's day is over. */
export function ReminderRow({ dinner, plan }: DinnerScreenProps): ReactElement | null {
  const hourCycle = useHourCycle();
  const { editDinner } = useDinnerActions();
  const timeSheet = useSheet();
  const now = useNow('minute');
  const reminderAt = getDayBeforeReminderAt(dinner, plan);
  if (reminderAt === null || dinner.membership || countCalendarDays(reminderAt, now) > 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bell"
          title={`Remind me at ${formatTime(reminderAt, hourCycle)}`}
          subtitle={formatDate(reminderAt)}
          onPress={() => timeSheet.open()}
        />
      </RowGroup>
      <DateTimeSheet
        controller={timeSheet}
        title="Reminder time"
        mode="time"
        value={reminderAt}
        onConfirm={(time) =>
          editDinner(dinner.id, (latest) => ({ ...latest, reminderMinuteOfDay: getMinuteOfDay(time) }))
        }
      />
    </>
  );
}
