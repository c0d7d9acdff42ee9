import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useToast } from '@/hooks/use-toast';
import { useUndo } from '@/hooks/use-undo';

export function UndoButton({ dinnerId }: { dinnerId: string }): ReactElement | null {
  const { undoLabel, undoLastChange } = useUndo(dinnerId);
  const { showToast } = useToast();
  if (undoLabel === null) return null;

  function handleUndo(): void {
    undoLastChange();
    showToast({ message: `Undid “${undoLabel}”` });
  }

  return (
    <Button label="Undo" accessibilityLabel={`Undo, ${undoLabel}`} icon="undo" variant="outline" onPress={handleUndo} />
  );
}
