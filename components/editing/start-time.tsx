import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { countCalendarDays, formatTime, formatWeekday } from '@/lib/time';

type StartTimeProps = { label: string; time: number; serveAt: number };

/** A labelled time for a footer. It names the weekday when that differs from the dinner's. */
export function StartTime({ label, time, serveAt }: StartTimeProps): ReactElement {
  const clockTime = formatTime(time, useHourCycle());
  const isServingDay = countCalendarDays(time, serveAt) === 0;
  return (
    <VStack accessible style={styles.container}>
      <Overline maxFontSizeMultiplier={CHROME_MAX_SCALE}>{label}</Overline>
      <Text variant="subheading" isTabular maxFontSizeMultiplier={CHROME_MAX_SCALE}>
        {isServingDay ? clockTime : `${formatWeekday(time).slice(0, 3)} ${clockTime}`}
      </Text>
    </VStack>
  );
}

// Takes the spare width of the footer, so that a flexible button grows only when it wraps onto its own line.
const styles = StyleSheet.create({ container: { flexGrow: 100 } });
