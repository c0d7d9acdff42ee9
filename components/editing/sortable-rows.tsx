import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Divider } from '@/components/row-group';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { DRAG_ACTIVATION_MS } from './drag-handle';

const ACTIVE_ROW_SCALE = 1.02;

export type ScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

type SortableRowsProps<Item> = {
  items: Item[];
  /** The screen's scroll view, which follows a row that is dragged to its edge. */
  scrollRef: ScrollRef;
  /** A row is dragged by the `Sortable.Handle` inside it. */
  renderRow: (item: Item) => ReactNode;
  /** Returns whether the order was stored as dropped. If not, the rows return to the order of `items`. */
  onReorder: (ids: string[]) => boolean;
};

/** Draggable rows with dividers, for the inside of a flush `Card`. */
export function SortableRows<Item extends { id: string }>({
  items,
  scrollRef,
  renderRow,
  onReorder,
}: SortableRowsProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The grid keeps a dropped order until its data changes, so only a remount reverts a refused drop.
  const [refusalCount, setRefusalCount] = useState(0);

  return (
    <Sortable.Grid
      key={refusalCount}
      data={items}
      customHandle
      dragActivationDelay={DRAG_ACTIVATION_MS}
      overDrag="vertical"
      scrollableRef={scrollRef}
      enableActiveItemSnap={false}
      activeItemScale={isMotionReduced ? 1 : ACTIVE_ROW_SCALE}
      activeItemShadowOpacity={0}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      hapticsEnabled
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex && !onReorder(data.map((item) => item.id))) setRefusalCount(refusalCount + 1);
      }}
      renderItem={({ item, index }) => (
        <View style={[styles.row, { backgroundColor: colors.card }]}>
          {index > 0 && <Divider isInset />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { borderRadius: RADIUS.card } });
