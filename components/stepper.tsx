import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { clampToRange, type Range } from '@/lib/model';

import { IconButton } from './icon-button';
import { HStack } from './stack';
import { Text } from './text';

type StepperProps = {
  /** Completes the button labels "Decrease …" and "Increase …", such as "guests". */
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  step?: number;
  isDisabled?: boolean;
};

export function Stepper({ label, value, range, onChange, step = 1, isDisabled = false }: StepperProps): ReactElement {
  return (
    <HStack gap="xs" justify="space-between">
      <IconButton
        icon="minusCircle"
        iconSize={32}
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={isDisabled || value <= range.min}
        onPress={() => onChange(clampToRange(value - step, range))}
      />
      <Text variant="heading" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plusCircle"
        iconSize={32}
        accessibilityLabel={`Increase ${label}`}
        isDisabled={isDisabled || value >= range.max}
        onPress={() => onChange(clampToRange(value + step, range))}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
