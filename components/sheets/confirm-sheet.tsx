import type { ReactElement } from 'react';

import type { SheetController } from '@/hooks/use-sheet';
import type { UnsavedEditsGuard } from '@/hooks/use-unsaved-edits-guard';

import { Button } from '../button';
import { Text } from '../text';
import { Sheet } from './sheet';

type ConfirmSheetProps = {
  controller: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
};

export function ConfirmSheet({
  controller,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      controller={controller}
      title={title}
      footer={
        <>
          <Button label={cancelLabel} variant="outline" isFlexible onPress={() => controller.close()} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isFlexible
            onPress={() => controller.close(onConfirm)}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

type DiscardEditsSheetProps = { guard: Pick<UnsavedEditsGuard, 'sheet' | 'discardEdits'> };

export function DiscardEditsSheet({ guard }: DiscardEditsSheetProps): ReactElement {
  return (
    <ConfirmSheet
      controller={guard.sheet}
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.discardEdits}
    />
  );
}
