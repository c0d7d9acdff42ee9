import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { SpringPressable } from './spring-pressable';

type PressProps =
  { onPress: () => void; accessibilityLabel: string } | { onPress?: undefined; accessibilityLabel?: undefined };

type CardProps = PressProps & {
  children: ReactNode;
  /** Removes the padding, for content that reaches the border. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, isFlush, style, onPress, accessibilityLabel }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.outline },
    !isFlush && styles.padded,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <SpringPressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { ...RAISED_BORDER, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
});
