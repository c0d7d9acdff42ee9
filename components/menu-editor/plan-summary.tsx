import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { summarizeClashes } from '@/lib/fixes';
import type { Dinner, Plan } from '@/lib/model';
import { formatDate, formatTime } from '@/lib/time';

/** What the menu implies before the day, and how many clashes are open. Renders nothing when there is nothing to say. */
export function PlanSummary({ dinner, plan }: { dinner: Dinner; plan: Plan }): ReactElement | null {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const earlyStep = plan.steps.find(
    (step) => step.phase !== 'servingDay' && step.kind === 'recipe' && step.doneAt === null
  );
  const { clashes } = useOpenClashes(dinner, plan);
  const showsEarlyStep = earlyStep && dinner.status === 'draft';
  if (!showsEarlyStep && clashes.length === 0) return null;

  return (
    <RowGroup>
      {clashes.length > 0 && (
        <ListRow
          icon="alert"
          tone="danger"
          title={`${summarizeClashes(clashes).title} to fix`}
          subtitle="The timeline shows how"
          onPress={() => router.navigate(`/dinner/${dinner.id}/timeline`)}
        />
      )}
      {showsEarlyStep && (
        <ListRow
          icon={earlyStep.phase === 'thaw' ? 'snowflake' : 'moon'}
          title={earlyStep.title}
          subtitle={`${formatDate(earlyStep.plannedStart)} at ${formatTime(earlyStep.plannedStart, hourCycle)}`}
          onPress={() => router.navigate(`/dinner/${dinner.id}/day-before`)}
        />
      )}
    </RowGroup>
  );
}
