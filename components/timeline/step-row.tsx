import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Note } from '@/components/note';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS } from '@/constants/fonts';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import type { TimelineStatus } from '@/hooks/use-step-statuses';
import { useTheme } from '@/hooks/use-theme';
import type { Dinner, PlanStep } from '@/lib/model';
import { formatDayPeriod, formatShortTime, formatTime } from '@/lib/time';
import { describeSharedSetting, describeStepDetail, type Serving } from '@/lib/timeline';

import { CLASH_BADGE, findKindBadge, STATUS_BADGES } from './step-badges';

const TIME_COLUMN_WIDTH = 48;

function TimeColumn({ time, color }: { time: number; color: ColorName }): ReactElement {
  const hourCycle = useHourCycle();
  const textScale = Math.min(useWindowDimensions().fontScale, TEXT_VARIANTS.body.maxScale);
  return (
    <VStack style={{ minWidth: TIME_COLUMN_WIDTH * textScale }}>
      <Text weight="black" color={color} isTabular>
        {formatShortTime(time, hourCycle)}
      </Text>
      {hourCycle === 12 && (
        <Text variant="caption" weight="bold" color={color === 'text' ? 'textSecondary' : color} style={styles.period}>
          {formatDayPeriod(time, hourCycle)}
        </Text>
      )}
    </VStack>
  );
}

type StepRowProps = {
  dinner: Dinner;
  step: PlanStep;
  status: TimelineStatus | undefined;
  hasClash: boolean;
  showsTip: boolean;
  onPress: (stepId: string) => void;
};

export function StepRow({ dinner, step, status, hasClash, showsTip, onPress }: StepRowProps): ReactElement {
  const hourCycle = useHourCycle();
  const isCompact = useIsCompactLayout();
  const isDone = status === 'done';
  const color = isDone ? 'textSecondary' : 'text';
  const detail = describeStepDetail(dinner, step);
  const sharedSetting = isDone ? null : describeSharedSetting(step);
  const tip = showsTip && !isDone ? step.tip : null;
  const badges = [status && STATUS_BADGES[status], !isDone && findKindBadge(step), hasClash && CLASH_BADGE].flatMap(
    (badge) => badge || []
  );
  const badgeElements = badges.map((badge) => <Badge key={badge.label} {...badge} />);
  const labelParts = [
    formatTime(step.plannedStart, hourCycle),
    step.title,
    detail,
    ...badges.map(({ label }) => label),
  ];

  return (
    <SpringPressable
      accessibilityLabel={[...labelParts, sharedSetting].filter(Boolean).join(', ')}
      onPress={() => onPress(step.id)}
      style={styles.row}
    >
      <HStack align="flex-start">
        {!isCompact && <TimeColumn time={step.plannedStart} color={color} />}
        <VStack isFlexible>
          {isCompact && (
            <HStack isWrapping gap="xs">
              <Text weight="black" color={color} isTabular style={styles.inlineTime}>
                {formatTime(step.plannedStart, hourCycle)}
              </Text>
              {badgeElements}
            </HStack>
          )}
          <Text weight={step.kind === 'wait' ? 'medium' : 'bold'} color={color} isStruck={isDone}>
            {step.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        </VStack>
        {!isCompact && badges.length > 0 && (
          <VStack gap="xs" align="flex-end" style={styles.trailingBadges}>
            {badgeElements}
          </VStack>
        )}
      </HStack>
      {sharedSetting && (
        <Note icon="flame" color="accent">
          {sharedSetting}
        </Note>
      )}
      {tip && <Note>{tip}</Note>}
    </SpringPressable>
  );
}

export function ServingRow({ serving }: { serving: Serving }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, styles.servingRow, { backgroundColor: colors.hero }]}>
      <TimeColumn time={serving.plannedStart} color="heroAccent" />
      <Text variant="bodyLarge" weight="black" style={styles.servingTitle}>
        {serving.title}
      </Text>
      <Icon name="serve" color="heroAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  inlineTime: { flexGrow: 1 },
  trailingBadges: { alignSelf: 'center' },
  period: { marginTop: 2 },
  servingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  servingTitle: { flex: 1 },
});
