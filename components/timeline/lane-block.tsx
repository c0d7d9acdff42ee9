import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { getOvenBandColor, type Palette } from '@/constants/colors';
import { RADIUS, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { TimelineStatus } from '@/hooks/use-step-statuses';
import { useTheme } from '@/hooks/use-theme';
import { type Dinner, getDialSetting, type PlanStep } from '@/lib/model';
import { formatDuration, formatShortTime, formatTime, type HourCycle } from '@/lib/time';
import { describeSharedSetting, describeStepDetail, findAssigneeName, type LaneBlock } from '@/lib/timeline';

import { CLASH_BADGE, findKindBadge, STATUS_BADGES } from './step-badges';

/** The space around a block, half of it on each side. */
const BLOCK_GAP = 3;
const DETAIL_PART_WIDTH = 54;

const DIAL_ICONS: Partial<Record<PlanStep['kind'], IconName>> = { turnUp: 'arrowUp', turnDown: 'arrowDown' };

function getFill(step: PlanStep, isDone: boolean, colors: Palette): string {
  if (isDone) return colors.canvas;
  if (step.tempF !== null) return getOvenBandColor(step.tempF);
  if (!step.passive) return colors.tile;
  return step.location === 'stovetop' && step.kind !== 'wait' ? colors.card : colors.canvas;
}

/** The start time, followed by as much as the block's width allows: the dial setting, the assignee, the duration. */
function describeBlock(dinner: Dinner, { step, width }: LaneBlock, hasClash: boolean, hourCycle: HourCycle): string {
  // A clash is about the step's own setting; otherwise the cook needs the shared one.
  const setting = hasClash ? step.dialTempF : getDialSetting(step);
  const dialSetting = step.isThermometerCheck ? null : setting;
  const parts = [
    formatShortTime(step.plannedStart, hourCycle),
    dialSetting !== null && `${dialSetting}°`,
    findAssigneeName(dinner, step),
    formatDuration(step.durationMin),
  ].filter(Boolean);
  const partCount = Math.max(dialSetting === null ? 1 : 2, Math.floor(width / DETAIL_PART_WIDTH));
  return parts.slice(0, partCount).join(width < 2 * DETAIL_PART_WIDTH ? ' ' : ' · ');
}

type LaneBlockViewProps = {
  dinner: Dinner;
  block: LaneBlock;
  status: TimelineStatus | undefined;
  hasClash: boolean;
  onPress: (stepId: string) => void;
};

export function LaneBlockView({ dinner, block, status, hasClash, onPress }: LaneBlockViewProps): ReactElement {
  const { colors } = useTheme();
  const hourCycle = useHourCycle();
  const { step, title, kind, titleLineCount } = block;
  const isDial = kind === 'dial';
  const isDone = status === 'done';
  const isHeated = step.tempF !== null && !isDone;
  const isIdle = kind === 'idle' || step.kind === 'wait' || step.isRest;
  const color = isHeated ? 'onPrimary' : isDone ? 'textSecondary' : 'text';
  const kindBadge = findKindBadge(step);
  const badges = [hasClash && CLASH_BADGE, status && STATUS_BADGES[status], kindBadge].flatMap((badge) => badge || []);
  const icon = badges.find(({ tone }) => tone !== 'heat')?.icon;
  const labelParts = [formatTime(step.plannedStart, hourCycle), step.title, describeStepDetail(dinner, step)];

  return (
    <SpringPressable
      accessibilityLabel={[...labelParts, ...badges.map(({ label }) => label), describeSharedSetting(step)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(step.id)}
      style={[
        styles.block,
        {
          left: block.x,
          top: block.y + BLOCK_GAP / 2,
          width: block.width - BLOCK_GAP,
          height: block.height - BLOCK_GAP,
        },
        { backgroundColor: getFill(step, isDone, colors), borderColor: isDone ? colors.dashedLine : colors.outline },
        isIdle && styles.idle,
        isDial && styles.dial,
        hasClash && [styles.clash, { borderColor: colors.danger }],
      ]}
    >
      {isDial ? (
        <VStack align="center">
          <Icon name={DIAL_ICONS[step.kind] ?? 'power'} size={14} color={color} />
          <Text variant="caption" weight="black" color={color} numberOfLines={1}>{`${step.dialTempF}°`}</Text>
        </VStack>
      ) : (
        <>
          <Text variant="caption" weight="bold" color={color} numberOfLines={titleLineCount}>
            {title}
          </Text>
          <HStack gap="xs">
            {icon && <Icon name={icon} size={12} color={color} />}
            <Text variant="caption" color={isHeated ? color : 'textSecondary'} numberOfLines={1} style={styles.detail}>
              {describeBlock(dinner, block, hasClash, hourCycle)}
            </Text>
          </HStack>
        </>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    ...RAISED_BORDER,
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 4,
    paddingTop: 5,
    borderRadius: RADIUS.card,
  },
  idle: { borderStyle: 'dashed', borderBottomWidth: 1 },
  dial: { paddingHorizontal: 0, paddingTop: SPACING.xs, borderWidth: 0, borderBottomWidth: 0 },
  clash: { borderWidth: 2.5, borderBottomWidth: 2.5, paddingHorizontal: 2.5, paddingTop: 3.5 },
  detail: { flexShrink: 1 },
});
