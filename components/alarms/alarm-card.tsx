import { useStore } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useTheme } from '@/hooks/use-theme';
import type { Alarm } from '@/lib/alarms';
import { formatTime } from '@/lib/time';
import { openAlarm } from '@/store/alarms/responses';
import { dismissAlarm } from '@/store/alarms/ringer';

import { Button } from '../button';
import { FadeInView } from '../fade-in-view';
import { IconTile } from '../icon-tile';
import { HStack, VStack } from '../stack';
import { Overline, Text } from '../text';
import { AlarmBody } from './alarm-body';

export function AlarmCard({ alarm }: { alarm: Alarm }): ReactElement {
  const store = useStore();
  const { colors } = useTheme();
  const hourCycle = useHourCycle();

  useEffect(() => AccessibilityInfo.announceForAccessibility(alarm.title), [alarm.title]);

  return (
    <FadeInView
      testID="alarm-card"
      style={[styles.card, { backgroundColor: colors.hero, borderColor: colors.outline }]}
    >
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <HStack gap="md">
          <IconTile icon="bellRing" tone="primary" />
          <VStack isFlexible>
            <Overline color="heroAccent">{formatTime(alarm.fireAt, hourCycle)}</Overline>
            <Text weight="bold" numberOfLines={2}>
              {alarm.heading}
            </Text>
          </VStack>
        </HStack>
        <AlarmBody alarm={alarm} />
      </ScrollView>
      <HStack isWrapping>
        {alarm.kind !== 'test' && (
          <Button
            label={alarm.critical && alarm.kind === 'step' ? 'Show step' : 'Open'}
            variant="outline"
            size="large"
            isFlexible
            onPress={() => openAlarm(store, alarm)}
          />
        )}
        <Button label="Stop" icon="bellOff" size="large" isFlexible onPress={() => dismissAlarm(store, alarm.id)} />
      </HStack>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...RAISED_BORDER,
    flexShrink: 1,
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.md },
});
