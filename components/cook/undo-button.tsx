import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useToast } from '@/hooks/use-toast';
import { useUndo } from '@/hooks/use-undo';

type UndoButtonProps = { dinnerId: string; isDisabled?: boolean; isIconOnly?: boolean };

export function UndoButton({ dinnerId, isDisabled, isIconOnly }: UndoButtonProps): ReactElement | null {
  const { undoLabel, undoLastChange } = useUndo(dinnerId);
  const { showToast } = useToast();
  if (undoLabel === null) return null;

  function handleUndo(): void {
    undoLastChange();
    showToast({ message: `Undid “${undoLabel}”` });
  }

  const buttonProps = {
    icon: 'undo',
    accessibilityLabel: `Undo, ${undoLabel}`,
    isDisabled,
    onPress: handleUndo,
  } as const;
  return isIconOnly ? <IconButton {...buttonProps} /> : <Button {...buttonProps} label="Undo" variant="outline" />;
}
