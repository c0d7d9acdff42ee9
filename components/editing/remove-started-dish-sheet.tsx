import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets';
import type { SheetController } from '@/hooks/use-sheet';
import { getDishName, type Dish } from '@/lib/model';

type RemoveStartedDishSheetProps = { controller: SheetController; dish: Dish; onConfirm: () => void };

export function RemoveStartedDishSheet({ controller, dish, onConfirm }: RemoveStartedDishSheetProps): ReactElement {
  return (
    <ConfirmSheet
      controller={controller}
      title={`Remove ${getDishName(dish)}?`}
      message="It has already started. Its alarms stop, so if it’s in the oven or on the stove, take it off the heat now."
      confirmLabel="Remove"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
