import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheets';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
import { useFixActions } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import type { SheetController } from '@/hooks/use-sheet';
import { describeClash } from '@/lib/fixes';
import type { Clash } from '@/lib/model';

import { ClashBanner } from './clash-banner';

/** Each suggestion runs the solver. The temperature clashes beyond these move up as these are dealt with. */
const MAX_SUGGESTION_COUNT = 3;
const MAX_ROW_COUNT = 20;

type ClashRowsProps = DinnerScreenProps & { clashes: Clash[]; actionLabel: string; onAction: (clash: Clash) => void };

function ClashRows({ dinner, plan, clashes, actionLabel, onAction }: ClashRowsProps): ReactElement | null {
  const hourCycle = useHourCycle();
  if (clashes.length === 0) return null;
  return (
    <RowGroup>
      {clashes.slice(0, MAX_ROW_COUNT).map((clash) => {
        const { title, message } = describeClash(clash, dinner, plan, hourCycle);
        return (
          <ListRow
            key={clash.id}
            title={title}
            subtitle={message}
            action={
              <Button
                label={actionLabel}
                accessibilityLabel={`${actionLabel}: ${title}`}
                variant="plain"
                size="small"
                onPress={() => onAction(clash)}
              />
            }
          />
        );
      })}
      {clashes.length > MAX_ROW_COUNT && <ListRow title={`And ${clashes.length - MAX_ROW_COUNT} more`} />}
    </RowGroup>
  );
}

type ClashListSheetProps = DinnerScreenProps & { controller: SheetController; onFixEverything: () => void };

/** Every open clash, and the ignored ones with Restore. */
export function ClashListSheet({ controller, onFixEverything, ...planProps }: ClashListSheetProps): ReactElement {
  const { clashes, ignoredClashes } = useOpenClashes(planProps.dinner, planProps.plan);
  const { ignoreClash, restoreClash } = useFixActions(planProps.dinner);
  const suggested = clashes.filter(({ kind }) => kind === 'temperature').slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Sheet
      controller={controller}
      title="Clashes"
      footer={
        clashes.length > 0 && (
          <Button label="Fix everything" icon="sparkles" isFlexible onPress={() => controller.close(onFixEverything)} />
        )
      }
    >
      {suggested.map((clash) => (
        <ClashBanner
          key={clash.id}
          {...planProps}
          clash={clash}
          onFixEverything={onFixEverything}
          runAction={controller.close}
        />
      ))}
      <ClashRows
        {...planProps}
        clashes={clashes.filter((clash) => !suggested.includes(clash))}
        actionLabel="Ignore"
        onAction={ignoreClash}
      />
      {ignoredClashes.length > 0 && (
        <VStack gap="sm">
          <Overline role="heading">Ignored</Overline>
          <ClashRows {...planProps} clashes={ignoredClashes} actionLabel="Restore" onAction={restoreClash} />
        </VStack>
      )}
    </Sheet>
  );
}
