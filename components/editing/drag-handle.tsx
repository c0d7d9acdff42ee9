import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { IconButton } from '@/components/icon-button';

type DragHandleProps = { accessibilityLabel: string; onPress: () => void };

/** Holding it drags a row of `SortableRows`. Tapping it offers the same moves without dragging. */
export function DragHandle(buttonProps: DragHandleProps): ReactElement {
  return (
    <Sortable.Handle>
      <IconButton icon="drag" iconSize={20} color="textSecondary" {...buttonProps} />
    </Sortable.Handle>
  );
}
