import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { type IconName, InlineIcon } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primaryBorder', content: 'onPrimary' },
  outline: { fill: 'canvas', border: 'outline', content: 'text' },
  danger: { fill: 'dangerSurface', border: 'danger', content: 'danger' },
  plain: { fill: null, border: null, content: 'accent' },
} as const satisfies Record<string, Record<string, ColorName | null>>;

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.lg, textVariant: 'bodySmall', iconSize: 18 },
  medium: { minHeight: 50, padding: SPACING.gutter, textVariant: 'body', iconSize: 20 },
  large: { minHeight: 64, padding: SPACING.md, textVariant: 'subheading', iconSize: 24 },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is the 64-point size of Cook Mode. */
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Grows to fill its row. */
  isFlexible?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  const { minHeight, padding, textVariant, iconSize } = SIZES[size];
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight, paddingHorizontal: padding },
        fill && { ...RAISED_BORDER, backgroundColor: colors[fill], borderColor: colors[border] },
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={iconSize} color={colors[content]} />}
      {!isLoading && icon && <InlineIcon name={icon} size={iconSize} color={content} />}
      <Text variant={textVariant} weight="bold" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
