import { useRouter } from 'expo-router';
import plur from 'plur';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { Dinner, Plan } from '@/lib/model';
import { formatDate, formatTime } from '@/lib/time';

/** What the menu implies before the day, and whether the ovens cope. Renders nothing when there is nothing to say. */
export function PlanSummary({ dinner, plan }: { dinner: Dinner; plan: Plan }): ReactElement | null {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const earlyStep = plan.steps.find(
    (step) => step.phase !== 'servingDay' && step.kind === 'recipe' && step.doneAt === null
  );
  const clashCount = plan.clashes.filter((clash) => clash.kind === 'temperature').length;
  const showsEarlyStep = earlyStep && dinner.status === 'draft';
  if (!showsEarlyStep && clashCount === 0) return null;

  return (
    <RowGroup>
      {clashCount > 0 && (
        <ListRow
          icon="alert"
          tone="warning"
          title={`${clashCount} oven ${plur('clash', clashCount)}`}
          subtitle="See the fix on the timeline"
          onPress={() => router.push(`/dinner/${dinner.id}/timeline`)}
        />
      )}
      {showsEarlyStep && (
        <ListRow
          icon={earlyStep.phase === 'thaw' ? 'snowflake' : 'moon'}
          title={earlyStep.title}
          subtitle={`${formatDate(earlyStep.plannedStart)} at ${formatTime(earlyStep.plannedStart, hourCycle)}`}
          onPress={() => router.push(`/dinner/${dinner.id}/day-before`)}
        />
      )}
    </RowGroup>
  );
}
