import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Badge } from '@/components/badge';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Icon, LOCATION_ICONS } from '@/components/icon';
import { useScreenPadding } from '@/components/screen';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import type { ColorName } from '@/constants/colors';
import { CHROME_MAX_SCALE, TEXT_VARIANTS } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { isDinnerLive, useStepStatuses } from '@/hooks/use-step-statuses';
import { useTheme } from '@/hooks/use-theme';
import type { PlanStep } from '@/lib/model';
import { countCalendarDays, formatTime, formatWeekday } from '@/lib/time';
import { findAxisY, type LaneLayout, layOutLanes, listServings } from '@/lib/timeline';

import { LaneBlockView } from './lane-block';

const GUTTER_WIDTH = 64;
const HEADER_HEIGHT = 44;
const FOOTER_HEIGHT = 40;

function Rule({ y, color, thickness = 1 }: { y: number; color: ColorName; thickness?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.rule, { top: y - thickness / 2, height: thickness, backgroundColor: colors[color] }]} />;
}

/** The first time on a later day is preceded by its weekday. */
function TimeGutter({
  ticks,
  nowY,
  textScale,
}: Pick<LaneLayout, 'ticks'> & { nowY: number | null; textScale: number }): ReactElement {
  const hourCycle = useHourCycle();
  const top = HEADER_HEIGHT - (TEXT_VARIANTS.caption.lineHeight * textScale) / 2;
  return (
    <View aria-hidden style={{ width: GUTTER_WIDTH * textScale }}>
      {ticks.map(({ time, y }, index) => {
        const isNewDay = countCalendarDays(ticks[index - 1]?.time ?? time, time) > 0;
        return (
          <Text
            key={time}
            variant="caption"
            weight="bold"
            color="textSecondary"
            isTabular
            style={[styles.tick, { top: top + y }]}
          >
            {isNewDay
              ? `${formatWeekday(time).slice(0, 3)}\n${formatTime(time, hourCycle)}`
              : formatTime(time, hourCycle)}
          </Text>
        );
      })}
      {nowY !== null && (
        <View style={[styles.nowBadge, { top: HEADER_HEIGHT + nowY }]}>
          <Badge label="Now" tone="info" />
        </View>
      )}
    </View>
  );
}

type LaneHeadingsProps = Pick<LaneLayout, 'lanes'> & { scrollY: SharedValue<number>; stickyScrollY: number };

/** From `stickyScrollY` on, the headings move with the scroll, so that they stay below the screen's header. */
function LaneHeadings({ lanes, scrollY, stickyScrollY }: LaneHeadingsProps): ReactElement {
  const { colors } = useTheme();
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollY.get() - stickyScrollY) }],
  }));
  return (
    <Animated.View style={[styles.headings, { backgroundColor: colors.canvas }, stickyStyle]}>
      {lanes.map(({ id, name, location, x, width }) => (
        <HStack key={id} gap="xs" style={[styles.heading, { left: x, width }]}>
          <Icon name={LOCATION_ICONS[location]} size={22} />
          <Text
            variant="subheading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_MAX_SCALE}
            style={styles.headingText}
          >
            {name}
          </Text>
        </HStack>
      ))}
    </Animated.View>
  );
}

type LaneGridProps = DinnerScreenProps & {
  steps: PlanStep[];
  startAt: number | undefined;
  /** The offset of the enclosing vertical scroller. */
  scrollY: SharedValue<number>;
  onStepPress: (stepId: string) => void;
};

/** `steps` in side-by-side lanes on a vertical time axis. It scrolls sideways when the lanes do not fit. */
export function LaneGrid({ dinner, plan, steps, startAt, scrollY, onStepPress }: LaneGridProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { paddingLeft, paddingRight, paddingTop } = useScreenPadding();
  const [gridY, setGridY] = useState(paddingTop);
  const statuses = useStepStatuses(dinner, plan);
  const { clashes } = useOpenClashes(dinner, plan);
  const now = useNow('minute');

  const textScale = Math.max(1, Math.min(fontScale, TEXT_VARIANTS.caption.maxScale));
  const availableWidth = windowWidth - paddingLeft - paddingRight - GUTTER_WIDTH * textScale;
  const layout = layOutLanes(dinner, steps, plan.ovenBands, { availableWidth, textScale, startAt });
  const clashStepIds = new Set(clashes.flatMap(({ stepIds }) => stepIds));
  const nowY = isDinnerLive(dinner) ? findAxisY(layout.axis, now) : null;
  const servings = listServings(dinner, steps).filter(({ plannedStart }) => plannedStart >= (startAt ?? -Infinity));

  return (
    <HStack
      align="stretch"
      onLayout={(event) => setGridY(event.nativeEvent.layout.y)}
      style={[styles.grid, { marginRight: -paddingRight }]}
    >
      <TimeGutter ticks={layout.ticks} nowY={nowY} textScale={textScale} />
      <ScrollView horizontal bounces={false} contentContainerStyle={{ paddingRight }}>
        <View style={{ width: Math.max(layout.width, availableWidth) }}>
          <LaneHeadings lanes={layout.lanes} scrollY={scrollY} stickyScrollY={gridY - paddingTop + SPACING.lg} />
          <View style={{ height: layout.height + FOOTER_HEIGHT * textScale }}>
            {layout.ticks.map(({ time, y }) => (
              <Rule key={time} y={y} color="divider" />
            ))}
            {servings.map(({ id, plannedStart }) => (
              <Rule key={id} y={findAxisY(layout.axis, plannedStart) ?? 0} color="accent" thickness={3} />
            ))}
            {layout.blocks.map((block) => (
              <LaneBlockView
                key={block.step.id}
                dinner={dinner}
                block={block}
                status={block.kind === 'dial' ? undefined : statuses.get(block.step.id)}
                hasClash={clashStepIds.has(block.step.id)}
                onPress={onStepPress}
              />
            ))}
            {nowY !== null && <Rule y={nowY} color="info" thickness={2} />}
            {findAxisY(layout.axis, servings.at(-1)?.plannedStart ?? 0) === layout.height && (
              <HStack style={[styles.servedLabel, { top: layout.height + SPACING.sm }]}>
                <Icon name="serve" size={20} color="accent" />
                <Text weight="black" color="accent">
                  {servings.at(-1)?.title}
                </Text>
              </HStack>
            )}
          </View>
        </View>
      </ScrollView>
    </HStack>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
  rule: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  nowBadge: { position: 'absolute', right: 0, marginTop: -13 },
  tick: { position: 'absolute', left: 0 },
  headings: { height: HEADER_HEIGHT, zIndex: 1 },
  heading: { position: 'absolute', top: 0, bottom: SPACING.xs },
  headingText: { flexShrink: 1 },
  servedLabel: { position: 'absolute', left: 0 },
});
