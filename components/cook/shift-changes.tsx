import plur from 'plur';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Note } from '@/components/note';
import { RowGroup } from '@/components/row-group';
import { HStack, VStack } from '@/components/stack';
import { Overline, Strong, Text } from '@/components/text';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { MovedStep, ShiftPreview, WaitingDish } from '@/lib/cooking';
import type { Dish } from '@/lib/model';
import { formatDuration, formatShortTime } from '@/lib/time';

/** A longer list would delay the sheet and tell the cook nothing more. */
const MAX_LISTED_STEP_COUNT = 40;

function WaitingDishRow({ waitingDish, dishes }: { waitingDish: WaitingDish; dishes: Dish[] }): ReactElement {
  const hourCycle = useHourCycle();
  const { wait, addedMin, isPastLimit } = waitingDish;
  const duration = formatDuration(addedMin);
  const subtitle =
    wait.isRest && !isPastLimit
      ? `Comes out as planned, then rests ${duration} longer`
      : `${wait.title}, from ${formatShortTime(wait.plannedStart, hourCycle)} for ${formatDuration(wait.durationMin)}`;
  return (
    <ListRow
      dishIcon={dishes.find((dish) => dish.id === wait.dishId)?.icon}
      title={wait.dishName ?? wait.title}
      subtitle={subtitle}
      badge={{ label: 'Waits', icon: isPastLimit ? 'error' : 'pause', tone: isPastLimit ? 'warning' : 'neutral' }}
    />
  );
}

function MovedStepRow({ step, previousStart }: MovedStep): ReactElement {
  const hourCycle = useHourCycle();
  const previousTime = formatShortTime(previousStart, hourCycle);
  const nextTime = formatShortTime(step.plannedStart, hourCycle);
  return (
    <ListRow
      title={step.title}
      trailing={
        <HStack
          accessible
          accessibilityLabel={`${step.title}, from ${previousTime} to ${nextTime}`}
          isWrapping
          justify="flex-end"
        >
          <Text variant="bodySmall" color="textSecondary" isStruck isTabular>
            {previousTime}
          </Text>
          <Icon name="arrowRight" size={14} />
          <Text weight="black" isTabular>
            {nextTime}
          </Text>
        </HStack>
      }
    />
  );
}

function groupDishNamesByInstruction(waitingDishes: WaitingDish[]): Map<string, string[]> {
  const dishNamesByInstruction = new Map<string, string[]>();
  for (const { instruction, dishName } of waitingDishes.map(({ wait }) => wait)) {
    if (!instruction || !dishName) continue;
    dishNamesByInstruction.set(instruction, [...(dishNamesByInstruction.get(instruction) ?? []), dishName]);
  }
  return dishNamesByInstruction;
}

type ShiftChangesProps = { preview: ShiftPreview; dishes: Dish[]; direction: 'later' | 'earlier' };

export function ShiftChanges({ preview, dishes, direction }: ShiftChangesProps): ReactElement {
  const { waitingDishes, movedSteps, newClashes } = preview;
  const unlistedCount = movedSteps.length - MAX_LISTED_STEP_COUNT;
  return (
    <VStack gap="lg">
      {waitingDishes.length > 0 && (
        <VStack gap="sm">
          <Overline role="heading">Already cooking</Overline>
          <RowGroup>
            {waitingDishes.map((waitingDish) => (
              <WaitingDishRow key={waitingDish.wait.id} waitingDish={waitingDish} dishes={dishes} />
            ))}
          </RowGroup>
          {[...groupDishNamesByInstruction(waitingDishes)].map(([instruction, dishNames]) => (
            <Note key={instruction} icon="shield">
              <Strong>{dishNames.join(', ')}:</Strong> {instruction}
            </Note>
          ))}
        </VStack>
      )}
      {newClashes.length > 0 && (
        <Note icon="alert" color="danger">
          {`This makes ${newClashes.length} new ${plur('clash', newClashes.length)}. You’ll be offered a fix next.`}
        </Note>
      )}
      {movedSteps.length > 0 && (
        <VStack gap="sm">
          <Overline role="heading">
            {`${movedSteps.length} ${plur('step moves', 'steps move', movedSteps.length)} ${direction}`}
          </Overline>
          <RowGroup>
            {movedSteps.slice(0, MAX_LISTED_STEP_COUNT).map((movedStep) => (
              <MovedStepRow key={movedStep.step.id} {...movedStep} />
            ))}
            {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} />}
          </RowGroup>
        </VStack>
      )}
    </VStack>
  );
}
