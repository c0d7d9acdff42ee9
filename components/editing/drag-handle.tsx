import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

export const DRAG_ACTIVATION_MS = 200;

type DragHandleProps = { accessibilityLabel: string; onPress: () => void };

/** Holding it drags a row of `SortableRows`. Tapping it offers the same moves without dragging. */
export function DragHandle(pressableProps: DragHandleProps): ReactElement {
  return (
    <Sortable.Handle>
      {/* A press that has a long-press handler does not also fire `onPress` when the drag ends. */}
      <SpringPressable
        {...pressableProps}
        delayLongPress={DRAG_ACTIVATION_MS}
        onLongPress={() => undefined}
        style={styles.handle}
      >
        <Icon name="drag" size={20} color="textSecondary" />
      </SpringPressable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
