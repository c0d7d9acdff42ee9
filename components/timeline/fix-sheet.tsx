import plur from 'plur';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheets';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
import { useFixActions } from '@/hooks/use-fix-actions';
import { type FixPreview, useFixPreview } from '@/hooks/use-fix-preview';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { ValueSheetController } from '@/hooks/use-sheet';
import { describeUnplacedDishes, type DishChange } from '@/lib/fixes';
import type { Dinner } from '@/lib/model';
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

function FixOutcome({ controller, dinner, preview }: FixSheetProps & { preview: FixPreview }): ReactElement {
  const hourCycle = useHourCycle();
  const { resolution, changes, helps } = preview;
  const remainingCount = resolution.unresolvedClashes.length;
  const remainingPrefix = resolution.dinner === dinner ? 'Moving steps still leaves' : 'The best plan still has';
  return (
    <>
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
          message={`${remainingPrefix} ${remainingCount} ${plur('clash', remainingCount)}.`}
        />
      )}
      <FixHelp helps={helps} dinner={dinner} controller={controller} />
      <DishChanges
        title={`${changes.length} ${plur('dish changes', 'dishes change', changes.length)}`}
        changes={changes}
      />
    </>
  );
}

/** The preview of Fix everything. It runs the solver, so mount it only while `controller.isVisible`. */
export function FixSheet({ controller, dinner, onContinue }: FixSheetProps): ReactElement {
  const { applyResolution } = useFixActions(dinner);
  const preview = useFixPreview(dinner);
  const isUnchanged = preview?.resolution.dinner === dinner;

  function confirmFix(): void {
    controller.close(() => {
      if (preview) applyResolution(preview.resolution);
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
            label={onContinue || isUnchanged ? 'Keep as is' : 'Cancel'}
            variant="outline"
            isFlexible
            onPress={() => controller.close(onContinue)}
          />
          {!isUnchanged && (
            <Button
              label={onContinue ? 'Fix and continue' : 'Confirm'}
              isFlexible
              isLoading={!preview}
              onPress={confirmFix}
            />
          )}
        </>
      }
    >
      {preview ? (
        <FixOutcome controller={controller} dinner={dinner} preview={preview} />
      ) : (
        <Banner tone="info" icon="hourglass" title="Working it out" message="Finding a time for every dish." />
      )}
    </Sheet>
  );
}
