import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  shapes,
  textCase,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveActivityContent } from '@/lib/snapshot';

import type { WidgetColors } from './widget-colors';

/** The colors are the dark ones in both appearances, because the Dynamic Island is always black. */
export type CookingActivityProps = LiveActivityContent & { colors: WidgetColors };

/**
 * Babel turns this function into a string that the widget extension evaluates, so it can use only its parameters and
 * the imports from `@expo/ui`. The extension applies a `Text`'s modifiers twice, so padding belongs on stacks.
 */
export function CookingActivity(props: CookingActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { card, colors, schedule, staleAt } = props;
  const fullWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
  const interval = card.countdown && { lower: new Date(card.countdown.startAt), upper: new Date(card.countdown.endAt) };

  function renderText(
    text: string,
    size: number,
    color: string,
    weight: 'bold' | 'black' = 'bold',
    lineCount = 1
  ): ReactElement {
    const modifiers = [font({ size, weight }), foregroundStyle(color), lineLimit(lineCount), minimumScaleFactor(0.8)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderOverline(text: string): ReactElement {
    const textFont = font({ size: 11, weight: 'bold' });
    return (
      <Text modifiers={[textFont, foregroundStyle(colors.accent), textCase('uppercase'), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderBanner(content: ReactElement, inset: number): ReactElement {
    return (
      <VStack modifiers={[fullWidth, padding({ all: inset }), activityBackgroundTint(colors.canvas)]}>{content}</VStack>
    );
  }

  // A suspended app cannot send the next card, so a stale activity lists clock times and calls no step current.
  if (environment.isStale || Date.now() >= staleAt) {
    const bell = <Image systemName="bell.fill" size={15} color={colors.accent} />;
    const renderSchedule = (rowCount: number): ReactElement => (
      <VStack alignment="leading" spacing={5} modifiers={[fullWidth]}>
        {renderOverline('Ovenbell · On the plan')}
        {schedule.slice(0, rowCount).map((step) => (
          <HStack key={step.startAt} spacing={8}>
            {renderText(step.time, 15, colors.accent, 'black')}
            {renderText(step.title, 15, colors.text)}
          </HStack>
        ))}
        {renderText('Tap to see what’s due now', 13, colors.textSecondary)}
      </VStack>
    );
    return {
      banner: renderBanner(renderSchedule(3), 14),
      bannerSmall: renderBanner(renderSchedule(1), 8),
      compactLeading: bell,
      compactTrailing: renderText('Open', 14, colors.accent, 'black'),
      minimal: bell,
      expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{renderSchedule(3)}</VStack>,
    };
  }

  function renderSymbol(size: number): ReactElement {
    return <Image systemName={card.symbol} size={size} color={colors.accent} />;
  }

  /** A timer takes all the width that it is offered, so it needs a frame. */
  function renderFigure(size: number, text: string | undefined): ReactElement | null {
    if (!interval) return text ? renderText(text, size, colors.accent, 'black') : null;
    const hasHours = interval.upper.getTime() - interval.lower.getTime() >= 3_600_000;
    const modifiers = [
      font({ size, weight: 'black' }),
      monospacedDigit(),
      foregroundStyle(colors.accent),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.7),
      frame({ width: size * (hasHours ? 4.2 : 3.2), alignment: 'trailing' }),
    ];
    return <Text timerInterval={interval} modifiers={modifiers} />;
  }

  const progressModifiers = [progressViewStyle('linear'), tint(colors.progress), labelsHidden()];
  const dialBadge = card.dial && (
    <HStack modifiers={[padding({ horizontal: 8, vertical: 2 }), background(colors.heat, shapes.capsule())]}>
      {renderText(card.dial, 12, colors.onPrimary, 'black')}
    </HStack>
  );
  const detailRow = (
    <HStack spacing={8}>
      {renderText(card.detail, 13, colors.textSecondary)}
      {dialBadge}
    </HStack>
  );
  const nextRow = card.next && (
    <HStack spacing={8}>
      {renderOverline(`Next · ${card.next.time}`)}
      {renderText(card.next.title, 14, colors.text)}
    </HStack>
  );

  return {
    banner: renderBanner(
      <VStack alignment="leading" spacing={8} modifiers={[fullWidth]}>
        <HStack spacing={8}>
          <VStack alignment="leading" spacing={2}>
            <HStack spacing={4}>
              {renderSymbol(11)}
              {renderOverline(card.label)}
            </HStack>
            {renderText(card.title, 20, colors.text, 'black', 2)}
            {detailRow}
          </VStack>
          <Spacer minLength={0} />
          {renderFigure(26, card.value)}
        </HStack>
        {interval && <ProgressView timerInterval={interval} countsDown={false} modifiers={progressModifiers} />}
        {nextRow}
      </VStack>,
      14
    ),
    bannerSmall: renderBanner(
      <VStack alignment="leading" spacing={2} modifiers={[fullWidth]}>
        <HStack>
          {renderSymbol(15)}
          <Spacer />
          {renderFigure(18, card.value)}
        </HStack>
        {renderText(card.title, 15, colors.text, 'black')}
        {renderText(card.detail, 12, colors.textSecondary)}
      </VStack>,
      8
    ),
    compactLeading: renderSymbol(15),
    compactTrailing: renderFigure(14, card.shortValue),
    minimal: renderSymbol(15),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{renderSymbol(24)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderFigure(22, card.value)}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={4} modifiers={[fullWidth, padding({ horizontal: 8 })]}>
        {renderText(card.title, 20, colors.text, 'black')}
        {detailRow}
        {nextRow}
      </VStack>
    ),
  };
}
