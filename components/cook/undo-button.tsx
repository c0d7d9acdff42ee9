import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useUndo } from '@/hooks/use-undo';

export function UndoButton({ dinnerId }: { dinnerId: string }): ReactElement | null {
  const { undoLabel, undoLastChange } = useUndo(dinnerId);
  if (undoLabel === null) return null;
  return (
    <Button
      label="Undo"
      accessibilityLabel={`Undo, ${undoLabel}`}
      icon="undo"
      variant="outline"
      onPress={undoLastChange}
    />
  );
}
