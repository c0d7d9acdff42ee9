import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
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

function getMinimumDate({ mode, minimum }: DateTimePickerProps): Date | undefined {
  return mode === 'date' && minimum !== undefined ? new Date(minimum) : undefined;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(props.value)}
      minimumDate={getMinimumDate(props)}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(floorToMinute(date.getTime()))}
    />
  );
}

// The library's component reopens the dialog whenever a callback prop changes, which discards the user's selection.
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(props.value),
      minimumDate: getMinimumDate(props),
      is24Hour: props.hourCycle === 24,
      onValueChange: (_event, date) => props.onChange(floorToMinute(date.getTime())),
      onDismiss: props.onDismiss,
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
