import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { addCalendarDays, formatDate, getDayStart, getMinuteOfDay, setMinuteOfDay } from '@/lib/time';
import type { DateTimePickerProps } from '@/services/date-time-picker';

import { PICKER_COLORS } from './picker-colors';

const WEEKDAY_LABELS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const CELL_COUNT = 6 * WEEKDAY_LABELS.length;

function getMonthStart(time: number, monthOffset = 0): Date {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1);
}

export function MonthCalendar({
  value,
  minimum,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = PICKER_COLORS[colorScheme];
  const [month, setMonth] = useState(() => getMonthStart(value));

  function renderArrow(label: string, glyph: string, monthOffset: number): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={label}
        style={styles.circle}
        onPress={() => setMonth(getMonthStart(month.getTime(), monthOffset))}
      >
        <Text style={[styles.arrow, { color: accentColor }]}>{glyph}</Text>
      </Pressable>
    );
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
        <Text style={[styles.day, { color: isSelected ? colors.onAccent : colors.label }]}>
          {new Date(day).getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text style={[styles.month, { color: colors.label }]}>
          {month.toLocaleDateString('en-US', { month: 'long', year: 'numeric' })}
        </Text>
        {renderArrow('Previous month', '‹', -1)}
        {renderArrow('Next month', '›', 1)}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} style={[styles.weekday, { color: colors.secondaryLabel }]}>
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
  month: { flex: 1, fontSize: 17, fontWeight: '600' },
  arrow: { fontSize: 30, lineHeight: 32 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', paddingVertical: 6, textAlign: 'center', fontSize: 12, fontWeight: '600' },
  cell: { width: '14.28%', minHeight: 44, alignItems: 'center' },
  circle: { width: 44, minHeight: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  day: { fontSize: 19 },
  disabled: { opacity: 0.3 },
});
