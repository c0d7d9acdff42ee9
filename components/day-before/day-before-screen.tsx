import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderPermissionPrompt } from '@/components/alarms/reminder-permission-prompt';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section-heading';
import { useDinnerActions } from '@/hooks/use-dinner-actions';
import { completeStep, getAdvanceJobs, reopenStep } from '@/lib/cooking';
import type { PlanStep } from '@/lib/model';
import { formatDate } from '@/lib/time';

import { JobRow } from './job-row';
import { ReminderRow } from './reminder-row';

export function DayBeforeScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const router = useRouter();
  const { changeDinner } = useDinnerActions();
  const days = getAdvanceJobs(dinner, plan);
  const timelineHref = `/dinner/${dinner.id}/timeline` as const;

  function setJobDone({ id: stepId }: PlanStep, isDone: boolean): void {
    changeDinner(dinner.id, (latest, appliances, now) =>
      isDone ? completeStep(latest, appliances, { stepId, now, movesFollowing: false }) : reopenStep(latest, stepId)
    );
  }

  return (
    <Screen title="Day before" backHref={timelineHref}>
      {days.length === 0 && (
        <EmptyView
          illustration="dayBefore"
          title="Nothing to do ahead"
          message="Everything happens on the day. Thawing and make-ahead dishes would be listed here."
          actions={[{ label: 'See timeline', icon: 'timeline', onPress: () => router.dismissTo(timelineHref) }]}
        />
      )}
      {days.length > 0 && <ReminderPermissionPrompt dinnerId={dinner.id} />}
      <ReminderRow dinner={dinner} plan={plan} />
      {days.map(({ dayStart, steps }) => (
        <Section
          key={dayStart}
          title={formatDate(dayStart)}
          detail={`${steps.filter((step) => step.doneAt !== null).length} of ${steps.length} done`}
        >
          <RowGroup>
            {steps.map((step) => (
              <JobRow
                key={step.id}
                step={step}
                helperName={dinner.helpers.find((helper) => helper.id === step.assigneeId)?.displayName}
                onChange={(isDone) => setJobDone(step, isDone)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
