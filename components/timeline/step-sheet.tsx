import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { DishIngredients } from '@/components/cook/dish-ingredients';
import { LOCATION_ICONS } from '@/components/icon';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheets';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useSettings } from '@/hooks/use-settings';
import type { ValueSheetController } from '@/hooks/use-sheet';
import type { Dinner, Plan, PlanStep } from '@/lib/model';
import { formatDuration, formatShortDate, formatTime } from '@/lib/time';
import { describeSharedSetting, findAssigneeName, getLocationName } from '@/lib/timeline';

import { findKindBadge } from './step-badges';

function StepNotes({ step }: { step: PlanStep }): ReactElement {
  const { showsTips } = useSettings();
  const sharedSetting = describeSharedSetting(step);
  return (
    <>
      {step.targetTempF !== null && (
        <Note icon="thermometer" color="text">
          {`Look for ${step.targetTempF}°F ${step.probeLocation ?? 'in the center'}. The time is only a guide.`}
        </Note>
      )}
      {sharedSetting && (
        <Note icon="flame" color="accent">
          {sharedSetting}
        </Note>
      )}
      {step.dialTempF !== step.tempF && !step.isThermometerCheck && (
        <Note icon="info">{`The recipe says ${step.tempF}°F, which is ${step.dialTempF}°F on this dial.`}</Note>
      )}
      {step.hold && step.durationMin <= step.hold.maxWaitMin && (
        <Note icon="hourglass">{`It can wait like this for up to ${formatDuration(step.hold.maxWaitMin)}.`}</Note>
      )}
      {showsTips && step.tip && <Note>{step.tip}</Note>}
    </>
  );
}

type StepSheetProps = {
  /** Its value is the id of a plan step. */
  controller: ValueSheetController<string>;
  dinner: Dinner;
  plan: Plan;
  isReadOnly?: boolean;
};

/** One step in full: its method, its temperatures, its tip and the ingredients of its dish. */
export function StepSheet({ controller, dinner, plan, isReadOnly }: StepSheetProps): ReactElement | null {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const step = plan.steps.find(({ id }) => id === controller.value);
  if (!step) return null;

  const { dishId } = step;
  const canEdit = dishId !== null && !isReadOnly && !dinner.membership && dinner.status !== 'done';
  const kindBadge = findKindBadge(step);
  const assigneeName = findAssigneeName(dinner, step);

  function openDishEditor(): void {
    controller.close(() => router.navigate(`/dinner/${dinner.id}/dish/${dishId}`));
  }

  return (
    <Sheet
      controller={controller}
      title={step.title}
      footer={canEdit && <Button label="Edit dish" icon="edit" variant="outline" isFlexible onPress={openDishEditor} />}
    >
      <VStack gap="sm">
        {step.dishName && <Overline>{step.dishName}</Overline>}
        <Text weight="bold">{`${formatShortDate(step.plannedStart)} at ${formatTime(step.plannedStart, hourCycle)}`}</Text>
        <HStack isWrapping>
          {kindBadge && <Badge {...kindBadge} />}
          {step.durationMin > 0 && <Badge label={formatDuration(step.durationMin)} icon="timer" />}
          <Badge label={getLocationName(step)} icon={LOCATION_ICONS[step.location]} />
          {assigneeName && <Badge label={assigneeName} icon="user" />}
        </HStack>
      </VStack>
      {step.instruction && <Text variant="bodyLarge">{step.instruction}</Text>}
      <StepNotes step={step} />
      {step.kind === 'recipe' && <DishIngredients dinner={dinner} dishId={dishId} />}
    </Sheet>
  );
}
