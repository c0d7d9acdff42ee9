import { Checkbox } from 'expo-checkbox';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { HStack } from './stack';

type RowProps = Omit<ListRowProps, 'onPress' | 'showsChevron' | 'pressableProps'>;
type ToggleRowProps = RowProps & { value: boolean; onChange: (value: boolean) => void };

/** The row owns the role and the press, so the control inside it only displays the state. */
function StateIndicator({ children, isTopAligned }: { children: ReactNode; isTopAligned?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.indicator, isTopAligned && styles.topAligned]}>
      {children}
    </View>
  );
}

export function CheckboxRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      isStruck={value}
      {...rowProps}
      showsChevron={false}
      onPress={() => onChange(!value)}
      pressableProps={{ role: 'checkbox', 'aria-checked': value }}
      leading={
        <StateIndicator isTopAligned={Boolean(rowProps.children)}>
          {value ? (
            <Checkbox value color={colors.primaryBorder} style={styles.checkbox} />
          ) : (
            <View style={[styles.checkbox, styles.emptyCheckbox, { borderColor: colors.outline }]} />
          )}
        </StateIndicator>
      }
    />
  );
}

export function SwitchRow({ value, onChange, trailing, ...rowProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const offColors = {
    thumbColor: colors.outline,
    trackColor: { false: colors.dashedLine },
    ios_backgroundColor: colors.dashedLine,
  };
  return (
    <ListRow
      {...rowProps}
      showsChevron={false}
      onPress={() => onChange(!value)}
      pressableProps={{ role: 'switch', 'aria-checked': value }}
      trailing={
        <HStack isWrapping justify="flex-end">
          {trailing}
          <StateIndicator>
            <Switch value={value} color={colors.progress} {...(!value && offColors)} />
          </StateIndicator>
        </HStack>
      }
    />
  );
}

type RadioRowProps = RowProps & { isSelected: boolean; onPress: () => void };

export function RadioRow({ isSelected, trailing, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      showsChevron={false}
      pressableProps={{ role: 'radio', 'aria-checked': isSelected }}
      trailing={
        <HStack isWrapping justify="flex-end">
          {trailing}
          <Icon name={isSelected ? 'checkCircle' : 'circle'} color={isSelected ? 'accent' : 'outline'} />
        </HStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  topAligned: { alignSelf: 'flex-start' },
  checkbox: { width: 24, height: 24, borderRadius: 6, overflow: 'hidden' },
  emptyCheckbox: { borderWidth: 2 },
});
