import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { addCalendarDays, formatDate, getDayStart, getMinuteOfDay, setMinuteOfDay } from '@/lib/time';
import type { DateTimePickerProps } from '@/services/date-time-picker';

const WEEKDAY_LABELS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const CELL_COUNT = 6 * WEEKDAY_LABELS.length;

function getMonthStart(time: number, monthOffset = 0): Date {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1);
}

export function MonthCalendar({ value, minimum, accentColor, onChange }: DateTimePickerProps): ReactElement {
  const [month, setMonth] = useState(() => getMonthStart(value));

  function shiftMonth(monthOffset: number): void {
    setMonth(getMonthStart(month.getTime(), monthOffset));
  }

  function renderDay(day: number): ReactElement | null {
    if (new Date(day).getMonth() !== month.getMonth()) return null;
    const isSelected = day === getDayStart(value);
    const isDisabled = minimum !== undefined && day < getDayStart(minimum);
    return (
      <Pressable
        role="button"
        aria-label={formatDate(day)}
        aria-selected={isSelected}
        disabled={isDisabled}
        style={[styles.circle, isSelected && { backgroundColor: accentColor }, isDisabled && styles.disabled]}
        onPress={() => onChange(setMinuteOfDay(day, getMinuteOfDay(value)))}
      >
        <Text variant="bodyLarge" color={isSelected ? 'canvas' : 'text'} isTabular>
          {new Date(day).getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="bodyLarge" weight="bold" style={styles.month}>
          {month.toLocaleDateString('en-US', { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton icon="back" color="accent" accessibilityLabel="Previous month" onPress={() => shiftMonth(-1)} />
        <IconButton icon="chevronRight" color="accent" accessibilityLabel="Next month" onPress={() => shiftMonth(1)} />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="caption" weight="bold" color="textSecondary" style={styles.weekday}>
            {label}
          </Text>
        ))}
        {Array.from({ length: CELL_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            {renderDay(addCalendarDays(month.getTime(), index - month.getDay()))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', paddingVertical: 6, textAlign: 'center' },
  cell: { width: '14.28%', minHeight: 44, alignItems: 'center' },
  circle: { width: 44, minHeight: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
