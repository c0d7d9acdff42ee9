import { getLiveActivityContent, getWidgetEntries } from '@/lib/snapshot';
import { createCookingThanksgiving } from '@/test/fixtures/cooking';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { createSnapshot } from '@/test/fixtures/surfaces';
import { listModifiers, listNodes, listTexts, renderLayout } from '@/test/render-layout';
import { DEFAULT_NOW, getThanksgivingTime as getTime } from '@/test/times';

import { CookingActivity } from './cooking-activity';
import { NextStepWidget } from './next-step-widget';
import { WIDGET_COLORS } from './widget-colors';

// The widget extension replaces these modules too. `renderLayout` supplies the views.
jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-modules-core', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));

const cooking = createCookingThanksgiving();
const draft = createTemplateDinner('thanksgiving');
const ROAST_TIMER = `timer:${getTime(15)}`;

describe('the Live Activity', () => {
  function renderActivity(publishedAt: number, environment = {}, renderedAt = publishedAt) {
    const props = { ...getLiveActivityContent(createSnapshot([cooking], publishedAt)), colors: WIDGET_COLORS.dark };
    return renderLayout(CookingActivity, props, environment, renderedAt);
  }

  it('shows the step, countdown, dial and next step on the Lock Screen', () => {
    expect(listTexts(renderActivity(getTime(12)).banner)).toEqual([
      'Now · Whole turkey',
      'Roast the turkey',
      'Check at 3:00 PM',
      'Dial 325°F',
      ROAST_TIMER,
      'Next · 1:00 PM',
      expect.stringContaining('Knead'),
    ]);
  });

  it('shows the same in the expanded island', () => {
    const { expandedTrailing, expandedBottom } = renderActivity(getTime(12));
    expect(listTexts([expandedTrailing, expandedBottom])).toEqual(
      expect.arrayContaining([ROAST_TIMER, 'Roast the turkey', 'Dial 325°F', 'Next · 1:00 PM'])
    );
  });

  it('shows a symbol and the countdown in the compact and minimal island', () => {
    const { compactLeading, compactTrailing, minimal } = renderActivity(getTime(12));
    expect(listNodes([compactLeading, minimal]).map(({ props }) => props.systemName)).toEqual([
      'flame.fill',
      'flame.fill',
    ]);
    expect(listTexts(compactTrailing)).toEqual([ROAST_TIMER]);
  });

  it('shows the target of a due check in place of a countdown', () => {
    const { banner, compactTrailing } = renderActivity(getTime(15));
    expect(listTexts(banner)).toContain('165°F');
    expect(listTexts(compactTrailing)).toEqual(['165°']);
  });

  it.each([
    ['the system marks it stale', { isStale: true }, getTime(12)],
    ['it is drawn after its stale date', {}, getTime(13)],
  ])('shows no step as current in any region when %s', (_, environment, renderedAt) => {
    const texts = listTexts(Object.values(renderActivity(getTime(12), environment, renderedAt)));
    expect(texts.join('\n')).not.toMatch(/Roast the turkey|Now ·|timer:|Dial/);
    expect(texts).toEqual(expect.arrayContaining(['1:00 PM', '1:15 PM', '1:25 PM', 'Tap to see what’s due now']));
  });

  it('puts no padding on a Text, which the extension would apply twice', () => {
    const texts = listNodes(Object.values(renderActivity(getTime(12)))).filter(({ type }) => type === 'Text');
    expect(listModifiers(texts, 'padding')).toEqual([]);
  });
});

describe.each(['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline', 'accessoryCircular'])(
  'the %s widget',
  (widgetFamily) => {
    const entries = [createSnapshot([draft], DEFAULT_NOW), createSnapshot([cooking], getTime(9))].flatMap(
      getWidgetEntries
    );

    function renderWidget(card: object | undefined, environment = {}) {
      return renderLayout(NextStepWidget, { card, colors: WIDGET_COLORS }, { widgetFamily, ...environment });
    }

    it('opens the card’s screen and has a container background, for every entry', () => {
      for (const { card } of entries) {
        const widget = renderWidget(card);
        expect(listModifiers(widget, 'widgetURL')).toMatchObject([{ url: card.url }]);
        expect(listModifiers(widget, 'containerBackground')).toHaveLength(1);
        expect(listTexts(widget).join()).not.toContain('undefined');
      }
    });

    it('shows when the next dinner starts', () => {
      expect(listTexts(renderWidget(entries[0]?.card)).join(' ')).toContain('Nov 25');
    });

    it('shows the step or its countdown while cooking', () => {
      const { card } = entries.find((entry) => entry.card.title === 'Roast the turkey')!;
      expect(listTexts(renderWidget(card))).toContain(widgetFamily === 'accessoryCircular' ? ROAST_TIMER : card.title);
    });

    it('uses no fixed text color when the system tints it', () => {
      const widget = renderWidget(entries[0]?.card, { widgetRenderingMode: 'accented' });
      expect(JSON.stringify(listModifiers(widget, 'foregroundStyle'))).not.toContain('#');
    });

    it('has a placeholder', () => {
      expect(listTexts(renderLayout(NextStepWidget, {}, { widgetFamily }))).toEqual(['Ovenbell']);
    });
  }
);

it('the Home widget uses the dark palette in dark mode', () => {
  const [entry] = getWidgetEntries(createSnapshot([], DEFAULT_NOW));
  const environment = { widgetFamily: 'systemSmall', colorScheme: 'dark' };
  const widget = renderLayout(NextStepWidget, { card: entry?.card, colors: WIDGET_COLORS }, environment);
  expect(listModifiers(widget, 'containerBackground')).toMatchObject([{ style: { color: WIDGET_COLORS.dark.canvas } }]);
});
