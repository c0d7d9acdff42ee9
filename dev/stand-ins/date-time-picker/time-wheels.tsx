import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { getMinuteOfDay, HOUR_MIN, setMinuteOfDay } from '@/lib/time';
import type { DateTimePickerProps } from '@/services/date-time-picker';

// Seven rows are as tall as the calendar, so the sheet keeps its height when the mode changes.
const ROW_HEIGHT = 48;
const ROW_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const MINUTE_INTERVAL = 5;

type WheelRow = { text: string; minuteOfDay: number };

/** `getRow` returns the row at an offset from the selected one, or `null` past the end of the wheel. */
type Wheel = { name: string; getRow(offset: number): WheelRow | null };

function wrapValue(value: number, count: number): number {
  return (value + count) % count;
}

function getWheels({ value, hourCycle }: DateTimePickerProps): Wheel[] {
  const hour = Math.floor(getMinuteOfDay(value) / HOUR_MIN);
  const minute = getMinuteOfDay(value) % HOUR_MIN;

  const hourWheel: Wheel = {
    name: 'Hour',
    getRow(offset) {
      const rowHour = wrapValue(hour + offset, 24);
      const text = hourCycle === 24 ? String(rowHour).padStart(2, '0') : String(rowHour % 12 || 12);
      return { text, minuteOfDay: rowHour * HOUR_MIN + minute };
    },
  };
  const minuteWheel: Wheel = {
    name: 'Minute',
    getRow(offset) {
      const intervalIndex = (offset > 0 ? Math.floor : Math.ceil)(minute / MINUTE_INTERVAL) + offset;
      const rowMinute = offset === 0 ? minute : wrapValue(intervalIndex * MINUTE_INTERVAL, HOUR_MIN);
      return { text: String(rowMinute).padStart(2, '0'), minuteOfDay: hour * HOUR_MIN + rowMinute };
    },
  };
  const periodWheel: Wheel = {
    name: 'Period',
    getRow(offset) {
      const rowHour = hour + offset * 12;
      if (rowHour < 0 || rowHour >= 24) return null;
      return { text: rowHour < 12 ? 'AM' : 'PM', minuteOfDay: rowHour * HOUR_MIN + minute };
    },
  };
  return hourCycle === 24 ? [hourWheel, minuteWheel] : [hourWheel, minuteWheel, periodWheel];
}

/** Clicking a row turns its wheel to that row. */
export function TimeWheels(props: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();

  function renderRow(wheel: Wheel, offset: number): ReactElement {
    const row = wheel.getRow(offset);
    if (!row) return <View key={offset} style={styles.row} />;
    return (
      <Pressable
        key={offset}
        role="button"
        aria-label={`${wheel.name} ${row.text}`}
        aria-selected={offset === 0}
        style={styles.row}
        onPress={() => props.onChange(setMinuteOfDay(props.value, row.minuteOfDay))}
      >
        <Text
          variant="subheading"
          weight={offset === 0 ? 'bold' : 'medium'}
          isTabular
          style={{ opacity: 1 / (1 + Math.abs(offset)) }}
        >
          {row.text}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.wheels}>
      <View style={[styles.selection, { backgroundColor: colors.divider }]} />
      {getWheels(props).map((wheel) => (
        <View key={wheel.name}>{ROW_OFFSETS.map((offset) => renderRow(wheel, offset))}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center', width: '100%', maxWidth: 380, alignSelf: 'center' },
  selection: { position: 'absolute', left: 0, right: 0, top: 3 * ROW_HEIGHT, height: ROW_HEIGHT, borderRadius: 10 },
  row: { width: 72, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
