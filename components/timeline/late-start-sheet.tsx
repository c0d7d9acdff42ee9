import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { DateTimeSheet, Sheet } from '@/components/sheets';
import { Text } from '@/components/text';
import { RadioRow } from '@/components/toggle-rows';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useLateStartActions } from '@/hooks/use-late-start-actions';
import { useLateStartChoices } from '@/hooks/use-late-start-choices';
import { useResolveOptions } from '@/hooks/use-resolve-options';
import { type SheetController, useSheet } from '@/hooks/use-sheet';
import { describeChanges, findLateStart } from '@/lib/fixes';
import { moveServingTime } from '@/lib/model';
import { describeLateStart, describeLateStartChoice, type LateStartChoice } from '@/lib/timeline';

import { DishChanges } from './fix-sheet';

const CHOICE_LABELS: Record<LateStartChoice['kind'], { title: string; icon: IconName }> = {
  coldWater: { title: 'Thaw in cold water', icon: 'water' },
  fromFrozen: { title: 'Roast from frozen', icon: 'snowflake' },
  sameDay: { title: 'Do it all on the day', icon: 'sun' },
  soonest: { title: 'Serve as soon as possible', icon: 'timer' },
  pushBack: { title: 'Push dinner back', icon: 'pushBack' },
};

type LateStartSheetProps = DinnerScreenProps & {
  controller: SheetController;
  /** The choice that starts selected. Defaults to the first. */
  initialKind?: LateStartChoice['kind'];
  /** Makes the sheet a stage of Start cooking. It runs after the sheet has closed, with or without a new plan. */
  onContinue?: () => void;
};

/** The ways out of a plan that starts in the past. It runs the solver, so mount it only while `controller.isVisible`. */
export function LateStartSheet({
  controller,
  dinner,
  plan,
  initialKind,
  onContinue,
}: LateStartSheetProps): ReactElement {
  const appliances = useDinnerAppliances(dinner);
  const options = useResolveOptions();
  const hourCycle = useHourCycle();
  const { applyReplan } = useLateStartActions(dinner, plan);
  const pickerSheet = useSheet();
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const choices = useLateStartChoices(dinner);

  const lateStart = findLateStart(dinner, plan, options.now);
  const selected = choices?.find(({ kind }) => kind === selectedKind) ?? choices?.[0];
  const remedies = selected
    ? describeChanges(moveServingTime(dinner, selected.dinner.serveAt), selected.dinner, appliances, hourCycle).filter(
        (change) => change.isRemedy
      )
    : [];

  function confirmChoice({ dinner: replanned }: LateStartChoice): void {
    controller.close(() => {
      applyReplan(replanned);
      onContinue?.();
    });
  }

  return (
    <Sheet
      controller={controller}
      title="Catch up"
      footer={
        <>
          {onContinue && (
            <Button label="I’m on schedule" variant="outline" isFlexible onPress={() => controller.close(onContinue)} />
          )}
          {selected && <Button label="Use this plan" isFlexible onPress={() => confirmChoice(selected)} />}
        </>
      }
    >
      {lateStart && <Text>{describeLateStart(lateStart, dinner, options.now, hourCycle).message}</Text>}
      <RowGroup>
        {!choices && <ListRow icon="hourglass" title="Working out your options" />}
        {choices?.map((choice) => (
          <RadioRow
            key={choice.kind}
            {...CHOICE_LABELS[choice.kind]}
            subtitle={describeLateStartChoice(choice, options.now, hourCycle)}
            isSelected={choice === selected}
            onPress={() => setSelectedKind(choice.kind)}
          />
        ))}
        <ListRow icon="calendar" title="Pick another time" onPress={() => pickerSheet.open()} />
      </RowGroup>
      <DishChanges title="Also changes" changes={remedies} />
      <DateTimeSheet
        controller={pickerSheet}
        title="Serving time"
        mode="dateTime"
        value={selected?.dinner.serveAt ?? dinner.serveAt}
        minimum={options.now}
        onConfirm={(serveAt) => controller.close(() => applyReplan(moveServingTime(dinner, serveAt)))}
      />
    </Sheet>
  );
}
