import NativePicker from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { floorToMinute, type HourCycle } from '@/lib/time';

export type DateTimePickerProps = {
  /** `date` keeps the clock time of `value`, and `time` keeps its day. */
  mode: 'date' | 'time';
  value: number;
  /** The earliest selectable day in `date` mode. */
  minimum?: number;
  hourCycle: HourCycle;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  /** An inline picker calls this on every change; a dialog calls it once, on OK. */
  onChange(value: number): void;
  /** A dialog was cancelled. */
  onDismiss(): void;
};

export type DateTimePicker = {
  /** An `inline` picker belongs inside a sheet. A `dialog` opens when it mounts and must be unmounted after a callback. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
};

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function Picker({ mode, value, minimum, hourCycle, ...props }: DateTimePickerProps): ReactElement {
  const date = useMemo(() => new Date(value), [value]);
  return (
    <NativePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={date}
      minimumDate={mode === 'date' && minimum !== undefined ? new Date(minimum) : undefined}
      is24Hour={hourCycle === 24}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, selectedDate) => props.onChange(floorToMinute(selectedDate.getTime()))}
      onDismiss={props.onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
