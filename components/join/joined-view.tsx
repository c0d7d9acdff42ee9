import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { AlarmReadinessSheet } from '@/components/alarms/alarm-readiness-sheet';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { usePlan } from '@/hooks/use-plan';
import { useSheet } from '@/hooks/use-sheet';
import type { Helper } from '@/lib/model';
import { formatDate, formatTime } from '@/lib/time';

/** The only way on leads through the alarm check, which asks for the permissions. */
export function JoinedView({ dinnerId, helper }: { dinnerId: string; helper: Helper }): ReactElement {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const now = useNow('minute');
  const alarmSheet = useSheet();
  const steps = usePlan(dinnerId)?.steps ?? [];
  const firstStart = steps.find(
    ({ assigneeId, doneAt, plannedStart }) => assigneeId === helper.id && doneAt === null && plannedStart >= now
  )?.plannedStart;
  const message =
    firstStart === undefined
      ? 'You have no steps coming up yet. Set up your alarms now, so you’re ready when you do.'
      : `Your first step is at ${formatTime(firstStart, hourCycle)} on ${formatDate(firstStart)}. Let’s make sure you’ll hear it.`;

  return (
    <Screen title="Join a dinner" backHref="/">
      <EmptyView
        illustration="alarm"
        title={`You’re in, ${helper.displayName}`}
        message={message}
        actions={[{ label: 'Set up my alarms', icon: 'bell', onPress: () => alarmSheet.open() }]}
      />
      <AlarmReadinessSheet
        controller={alarmSheet}
        confirmLabel="See my steps"
        onConfirm={() => router.replace(`/dinner/${dinnerId}/timeline`)}
      />
    </Screen>
  );
}
