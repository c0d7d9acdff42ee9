import plur from 'plur';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheets';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useFixActions } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useResolveOptions } from '@/hooks/use-resolve-options';
import type { ValueSheetController } from '@/hooks/use-sheet';
import { describeChanges, describeUnplacedDishes, type DishChange, findHelp } from '@/lib/fixes';
import type { Dinner } from '@/lib/model';
import { resolveAllClashes } from '@/lib/scheduling';
import { formatTime } from '@/lib/time';

import { FixHelp } from './fix-help';

export function DishChanges({ title, changes }: { title: string; changes: DishChange[] }): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <VStack gap="sm">
      <Overline role="heading">{title}</Overline>
      <RowGroup>
        {changes.map(({ dishId, dishName, icon, summary }) => (
          <ListRow key={dishId} dishIcon={icon} title={dishName} subtitle={summary} />
        ))}
      </RowGroup>
    </VStack>
  );
}

type FixSheetProps = {
  controller: ValueSheetController<void>;
  dinner: Dinner;
  /** Makes the sheet a stage of Start cooking. It runs after the sheet has closed, with or without the fix. */
  onContinue?: () => void;
};

/** The preview of Fix everything. It runs the solver, so mount it only while `controller.isVisible`. */
export function FixSheet({ controller, dinner, onContinue }: FixSheetProps): ReactElement {
  const appliances = useDinnerAppliances(dinner);
  const options = useResolveOptions();
  const hourCycle = useHourCycle();
  const { applyResolution } = useFixActions(dinner);
  const { resolution, changes, helps } = useMemo(() => {
    const solved = resolveAllClashes(dinner, appliances, options);
    return {
      resolution: solved,
      changes: describeChanges(dinner, solved.dinner, appliances, hourCycle),
      helps: findHelp(solved, appliances, options),
    };
  }, [dinner, appliances, options, hourCycle]);
  const remainingCount = resolution.unresolvedClashes.length;
  const hasChanges = resolution.dinner !== dinner;

  function confirmFix(): void {
    controller.close(() => {
      applyResolution(resolution);
      onContinue?.();
    });
  }

  return (
    <Sheet
      controller={controller}
      title={onContinue ? 'Fix the clashes first?' : 'Fix everything'}
      footer={
        <>
          <Button
            label={onContinue || !hasChanges ? 'Keep as is' : 'Cancel'}
            variant="outline"
            isFlexible
            onPress={() => controller.close(onContinue)}
          />
          {hasChanges && <Button label={onContinue ? 'Fix and continue' : 'Confirm'} isFlexible onPress={confirmFix} />}
        </>
      }
    >
      {remainingCount === 0 ? (
        <Banner
          tone="success"
          title="Everything fits"
          message={`Dinner stays at ${formatTime(dinner.serveAt, hourCycle)}, with no clashes left.`}
        />
      ) : (
        <Banner
          tone="warning"
          title={describeUnplacedDishes(resolution).replace(/\.$/, '')}
          message={`${hasChanges ? 'The best plan still has' : 'Moving steps still leaves'} ${remainingCount} ${plur('clash', remainingCount)}.`}
        />
      )}
      <FixHelp helps={helps} dinner={dinner} controller={controller} />
      <DishChanges
        title={`${changes.length} ${plur('dish changes', 'dishes change', changes.length)}`}
        changes={changes}
      />
    </Sheet>
  );
}
