import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './card';

/** A dashed line. `isInset` aligns its ends with the content of a row. */
export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={isInset && styles.insetDivider}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.dashedLine} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

/** One card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

type RowGroupItemProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row's share of a `RowGroup`, for virtualized lists, whose rows have no common parent. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card, borderColor: colors.outline },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  insetDivider: { marginHorizontal: SPACING.lg },
  item: { borderLeftWidth: RAISED_BORDER.borderWidth, borderRightWidth: RAISED_BORDER.borderWidth, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: RAISED_BORDER.borderWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomWidth: RAISED_BORDER.borderBottomWidth,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
