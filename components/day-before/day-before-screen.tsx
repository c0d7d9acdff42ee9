import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderPermissionPrompt } from '@/components/alarms/reminder-permission-prompt';
import { CookModeButton } from '@/components/cook/cook-mode-button';
import { IngredientsSheet } from '@/components/cook/ingredients-sheet';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section-heading';
import { useDinnerActions } from '@/hooks/use-dinner-actions';
import { useSheet } from '@/hooks/use-sheet';
import { completeStep, getAdvanceJobs, reopenStep } from '@/lib/cooking';
import { getDishName, type Dish, type PlanStep } from '@/lib/model';
import { formatDate } from '@/lib/time';

import { JobRow } from './job-row';
import { ReminderRow } from './reminder-row';

export function DayBeforeScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const router = useRouter();
  const { changeDinner } = useDinnerActions();
  const days = getAdvanceJobs(dinner, plan);
  const ingredientsSheet = useSheet<Dish>();
  const preparedDishIds = new Set(
    days.flatMap(({ steps }) => steps.filter((step) => step.phase === 'dayBefore').map((step) => step.dishId))
  );
  const preparedDishes = dinner.dishes.filter((dish) => preparedDishIds.has(dish.id) && dish.ingredients.length > 0);
  const timelineHref = `/dinner/${dinner.id}/timeline` as const;

  function setJobDone({ id: stepId }: PlanStep, isDone: boolean): void {
    changeDinner(dinner.id, (latest, appliances, now) =>
      isDone ? completeStep(latest, appliances, { stepId, now, movesFollowing: false }) : reopenStep(latest, stepId)
    );
  }

  return (
    <Screen title="Day before" backHref={timelineHref} actions={<CookModeButton dinner={dinner} />}>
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
      {preparedDishes.length > 0 && (
        <Section title="Ingredients">
          <RowGroup>
            {preparedDishes.map((dish) => (
              <ListRow
                key={dish.id}
                dishIcon={dish.icon}
                title={getDishName(dish)}
                onPress={() => ingredientsSheet.open(dish)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <IngredientsSheet controller={ingredientsSheet} dinner={dinner} />
    </Screen>
  );
}
