import plur from 'plur';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { ChoiceChips } from '@/components/chip';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { HStack, VStack } from '@/components/stack';
import { Strong, Text } from '@/components/text';
import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RAISED_BORDER, SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { formatWeekday } from '@/lib/time';
import { buildOvenCharts, describeOvenChart, layOutOvenChart, type OvenChart, type OvenUsage } from '@/lib/timeline';

import { OvenChartFigure } from './oven-chart-figure';

function ChartText({ chart }: { chart: OvenChart }): ReactElement {
  return (
    <VStack gap="xs">
      {describeOvenChart(chart, useHourCycle()).map(({ label, text }, index) => (
        <Text key={index} variant="bodySmall">
          <Strong>{`${label}: `}</Strong>
          {text}
        </Text>
      ))}
    </VStack>
  );
}

function ChartPicture({ chart, ovenName }: { chart: OvenChart; ovenName: string }): ReactElement {
  const lines = describeOvenChart(chart, useHourCycle());
  const { width: windowWidth } = useWindowDimensions();
  // The estimate gives the first frame its final height, so the list below does not jump.
  const estimatedWidth =
    Math.min(windowWidth - 2 * SPACING.gutter, MAX_CONTENT_WIDTH) - 2 * (SPACING.lg + RAISED_BORDER.borderWidth);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || estimatedWidth;
  const layout = layOutOvenChart(chart, width);
  return (
    <View
      accessible
      role="img"
      aria-label={`${ovenName} chart. ${lines.map(({ label, text }) => `${label}: ${text}`).join(' ')}`}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <OvenChartFigure layout={layout} width={width} />
      {layout.hiddenRowCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {`And ${layout.hiddenRowCount} more ${plur('dish', layout.hiddenRowCount)}`}
        </Text>
      )}
    </View>
  );
}

function OvenCard({ oven, charts }: OvenUsage): ReactElement | null {
  // The chart's labels cannot grow with the system text size, so large text starts on the text equivalent.
  const [showsText, setShowsText] = useState(useWindowDimensions().fontScale > CHROME_MAX_SCALE);
  const [phase, setPhase] = useState<OvenChart['phase']>();
  const chart =
    charts.find((candidate) => candidate.phase === phase) ??
    charts.find(({ clashes }) => clashes.length > 0) ??
    charts.at(-1);
  if (!chart) return null;

  return (
    <Card style={styles.card}>
      <HStack gap="xs" align="flex-start" style={styles.header}>
        <HStack isFlexible isWrapping justify="space-between" style={styles.titleRow}>
          <HStack style={styles.title}>
            <Icon name="flame" size={20} />
            <Text weight="bold" role="heading" style={styles.shrinking}>
              {oven.name}
            </Text>
          </HStack>
          {charts.length > 1 ? (
            <ChoiceChips
              accessibilityLabel={`${oven.name} day`}
              size="small"
              options={charts.map(({ phase: value, end }) => ({
                value,
                label: formatWeekday(end).slice(0, 3),
                accessibilityLabel: formatWeekday(end),
              }))}
              value={chart.phase}
              onChange={setPhase}
            />
          ) : (
            <Text variant="bodySmall" color="textSecondary">
              {formatWeekday(chart.end)}
            </Text>
          )}
        </HStack>
        <IconButton
          icon={showsText ? 'image' : 'list'}
          iconSize={20}
          color="textSecondary"
          accessibilityLabel={`Show ${oven.name} as ${showsText ? 'a chart' : 'text'}`}
          onPress={() => setShowsText(!showsText)}
        />
      </HStack>
      {showsText ? <ChartText chart={chart} /> : <ChartPicture chart={chart} ovenName={oven.name} />}
    </Card>
  );
}

/** A card for each oven that `plan` uses. */
export function OvenCharts({ dinner, plan }: DinnerScreenProps): ReactElement {
  return (
    <>
      {buildOvenCharts(dinner, plan).map((usage) => (
        <OvenCard key={usage.oven.id} {...usage} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { marginRight: -SPACING.md },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  shrinking: { flexShrink: 1 },
});
