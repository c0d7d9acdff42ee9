import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { type IconName, InlineIcon } from './icon';
import { SpringPressable } from './spring-pressable';
import { HStack } from './stack';
import { Text } from './text';

type ChipSize = 'small' | 'medium';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. A selected chip shows a check mark in place of `icon`. */
  isSelected?: boolean;
  icon?: IconName;
  /** Both sizes have a 44-point target. */
  size?: ChipSize;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  icon,
  size = 'medium',
  accessibilityLabel = label,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const visibleIcon = isSelected ? 'check' : icon;
  const unselectedColors = {
    small: { backgroundColor: colors.tile, borderColor: colors.tile },
    medium: { backgroundColor: colors.canvas, borderColor: colors.outline },
  };
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          styles[size],
          isSelected ? { backgroundColor: colors.primary, borderColor: colors.primaryBorder } : unselectedColors[size],
        ]}
      >
        {visibleIcon && <InlineIcon name={visibleIcon} size={size === 'small' ? 14 : 18} color={contentColor} />}
        <Text variant="bodySmall" weight="bold" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

export type ChoiceOption<Value> = Pick<ChipProps, 'label' | 'icon' | 'isDisabled' | 'accessibilityLabel'> & {
  value: Value;
};

type ChoiceChipsProps<Value> = {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  size?: ChipSize;
};

/** A radio group that wraps onto further lines. */
export function ChoiceChips<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  size,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <HStack isWrapping role="radiogroup" aria-label={accessibilityLabel} style={size === 'small' && styles.smallGroup}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={optionValue}
          size={size}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...RAISED_BORDER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  small: { paddingHorizontal: SPACING.md },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  smallGroup: { rowGap: 0 },
  label: { flexShrink: 1 },
});
