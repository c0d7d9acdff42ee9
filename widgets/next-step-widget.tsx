import { AccessoryWidgetBackground, HStack, Image, Label, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
  textCase,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ColorScheme } from '@/constants/colors';
import type { DisplayCard } from '@/lib/snapshot';

import type { WidgetColors } from './widget-colors';

/** WidgetKit renders its placeholder with no props. */
type NextStepWidgetProps = { card?: DisplayCard; colors?: Record<ColorScheme, WidgetColors> };

/** All five widget families. The restrictions described at `CookingActivity` apply here too. */
export function NextStepWidget(props: NextStepWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.card || !props.colors) {
    return <Label title="Ovenbell" systemImage="bell.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const card = props.card;
  const family = environment.widgetFamily;
  const colors = props.colors[environment.colorScheme ?? 'light'];
  // On the Lock Screen and a tinted Home Screen the system recolors everything, and a fill would hide its text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const link = widgetURL(card.url);

  type ColorName = 'text' | 'textSecondary' | 'accent';
  type Weight = 'bold' | 'black';

  function getForeground(name: ColorName): ReturnType<typeof foregroundStyle> {
    if (isFullColor) return foregroundStyle(colors[name]);
    return foregroundStyle({ type: 'hierarchical', style: name === 'textSecondary' ? 'secondary' : 'primary' });
  }

  function renderText(text: string, size: number, weight: Weight, color: ColorName, lineCount = 1): ReactElement {
    const modifiers = [font({ size, weight }), getForeground(color), lineLimit(lineCount), minimumScaleFactor(0.75)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderOverline(text: string): ReactElement {
    const modifiers = [
      font({ size: 11, weight: 'bold' }),
      getForeground('accent'),
      textCase('uppercase'),
      lineLimit(1),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderSymbol(size: number): ReactElement {
    return <Image systemName={card.symbol} size={size} modifiers={[getForeground('accent')]} />;
  }

  function renderFigure(size: number, text: string | undefined, alignment: 'leading' | 'center'): ReactElement | null {
    if (!card.countdown) return text ? renderText(text, size, 'black', 'accent') : null;
    const interval = { lower: new Date(card.countdown.startAt), upper: new Date(card.countdown.endAt) };
    const modifiers = [
      font({ size, weight: 'black' }),
      monospacedDigit(),
      getForeground('accent'),
      multilineTextAlignment(alignment),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
    return <Text timerInterval={interval} modifiers={modifiers} />;
  }

  const accessoryModifiers = [link, containerBackground('clear', 'widget')];
  const nextLine = card.next && `${card.next.time}: ${card.next.title}`;

  if (family === 'accessoryInline') {
    return <Label title={card.summary} systemImage={card.symbol} modifiers={accessoryModifiers} />;
  }
  if (family === 'accessoryCircular') {
    return (
      <ZStack modifiers={accessoryModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[padding({ horizontal: 6 })]}>
          {renderSymbol(card.countdown || card.shortValue ? 15 : 24)}
          {renderFigure(15, card.shortValue, 'center')}
        </VStack>
      </ZStack>
    );
  }
  if (family === 'accessoryRectangular') {
    const isCooking = card.kind === 'cooking';
    const detailLine = card.dial ? `${card.detail} · ${card.dial}` : card.detail;
    return (
      <VStack alignment="leading" modifiers={accessoryModifiers}>
        <VStack alignment="leading" spacing={1} modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
          {!isCooking && renderOverline(card.label)}
          {renderText(isCooking ? card.title : card.summary, 15, 'black', 'text')}
          {renderText(detailLine, 13, 'bold', 'textSecondary')}
          {isCooking && nextLine && renderText(nextLine, 13, 'bold', 'text')}
        </VStack>
      </VStack>
    );
  }

  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  // Content margins are disabled, because iOS 16 has neither those nor container backgrounds.
  const homeModifiers = [
    padding({ all: 14 }),
    fillSpace,
    background(isFullColor && !environment.widgetContentMargins ? colors.canvas : 'clear'),
    containerBackground(colors.canvas, 'widget'),
    link,
  ];

  if (family === 'systemSmall' && card.kind === 'cooking') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={homeModifiers}>
        <HStack spacing={6}>
          {renderSymbol(17)}
          {renderFigure(22, card.value, 'leading')}
        </HStack>
        {renderText(card.title, 16, 'black', 'text', 2)}
        {renderText(card.detail, 12, 'bold', 'textSecondary')}
        {card.dial && renderText(card.dial, 12, 'black', 'accent')}
        <Spacer minLength={0} />
        {nextLine && renderText(nextLine, 11, 'bold', 'text', card.dial ? 1 : 2)}
      </VStack>
    );
  }

  const figure = renderFigure(28, card.value, 'leading');
  const tile = background(isFullColor ? colors.tile : 'clear', shapes.roundedRectangle({ cornerRadius: 12 }));
  const sidePanel = card.next ? (
    <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 12 }), fillSpace, tile]}>
      {renderText('Next', 12, 'bold', 'textSecondary')}
      {renderText(card.next.time, 17, 'black', 'text')}
      {renderText(card.next.title, 14, 'bold', 'text', 4)}
    </VStack>
  ) : (
    <VStack modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity }), tile]}>{renderSymbol(52)}</VStack>
  );
  return (
    <HStack alignment="top" spacing={12} modifiers={homeModifiers}>
      <VStack alignment="leading" spacing={2} modifiers={[fillSpace]}>
        <HStack spacing={4}>
          {renderSymbol(11)}
          {renderOverline(card.label)}
        </HStack>
        {renderText(card.title, figure ? 17 : 20, 'black', 'text', 2)}
        <Spacer minLength={0} />
        {figure}
        {renderText(card.detail, 12, 'bold', 'textSecondary', figure ? 1 : 2)}
        {card.dial && renderText(card.dial, 12, 'black', 'accent')}
      </VStack>
      {family === 'systemMedium' && sidePanel}
    </HStack>
  );
}
