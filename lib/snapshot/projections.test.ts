import { createCookingThanksgiving, getStepStart } from '@/test/fixtures/cooking';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { applyLongestNames, createSnapshot } from '@/test/fixtures/surfaces';
import { getThanksgivingTime as getTime } from '@/test/times';
import { WIDGET_COLORS } from '@/widgets/widget-colors';

import { NEXT_URL } from './links';
import { getLiveActivityContent, getWidgetEntries } from './projections';

const cooking = createCookingThanksgiving();

describe('getWidgetEntries', () => {
  it('has one entry for a card that stays current over several frames', () => {
    const titles = getWidgetEntries(createSnapshot([cooking], getTime(15))).map(({ card }) => card.title);
    expect(titles).toEqual(['Check the turkey for 165°F', 'No dinner planned']);
  });
});

describe('getLiveActivityContent', () => {
  it('is null for a draft', () => {
    expect(getLiveActivityContent(createSnapshot([createTemplateDinner('thanksgiving')], getTime(12)))).toBeNull();
  });

  it('goes stale when the next step starts', () => {
    expect(getLiveActivityContent(createSnapshot([cooking], getTime(12)))).toMatchObject({
      card: { title: 'Roast the turkey' },
      staleAt: getStepStart(cooking, 'Knead'),
    });
  });

  it('lists the next three start times for the stale state', () => {
    const content = getLiveActivityContent(createSnapshot([cooking], getTime(12)));
    expect(content?.schedule.map(({ time }) => time)).toEqual(['1:00 PM', '1:15 PM', '1:25 PM']);
  });

  // A quotation mark is escaped twice, because ActivityKit encodes the props' JSON text as a JSON string.
  it.each(['w', '"', '\\', '鶏', '🦃'])('stays under 4 KB at every step with the longest names of %s', (character) => {
    const dinner = applyLongestNames(cooking, () => character);
    const byteCounts = createSnapshot([dinner], getTime(9))
      .frames.slice(1, -1)
      .map(({ startAt }) => {
        const props = JSON.stringify({
          ...getLiveActivityContent(createSnapshot([dinner], startAt)),
          colors: WIDGET_COLORS.dark,
        });
        return Buffer.byteLength(JSON.stringify({ url: NEXT_URL, name: 'CookingActivity', props }));
      });
    expect(Math.min(...byteCounts)).toBeGreaterThan(600);
    expect(Math.max(...byteCounts)).toBeLessThan(4000);
  });
});
