import { screen } from '@testing-library/react-native';

import { extendStep, startCooking } from '@/lib/cooking';
import { getStoredDinner } from '@/test/drivers/app-state';
import { pressButton } from '@/test/drivers/controls';
import { listStepLabels, renderTimeline } from '@/test/drivers/timeline';
import { getStepByTitle } from '@/test/fixtures/cooking';
import { createHelperCopy } from '@/test/fixtures/helpers';
import {
  createLargeDinner,
  createSolvedThanksgiving,
  createTemplateDinner,
  createUnsolvableDinner,
  OVENS,
} from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

const thanksgiving = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');

describe('Fix everything', () => {
  it('clears the free Sunday roast in two taps', async () => {
    await renderTimeline(sundayRoast, { isUnlocked: false });
    await pressButton('Fix everything');
    await pressButton('Confirm');

    expect(screen.getByText('No clashes')).toBeOnTheScreen();
  });

  it('previews each move with its reason', async () => {
    await renderTimeline(thanksgiving);
    await pressButton('Fix everything');

    expect(screen.getByText(/^Mash the potatoes at .* so your hands are free/)).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const app = await renderTimeline(thanksgiving);
    await pressButton('Fix everything');
    await pressButton('Cancel');

    expect(getStoredDinner(app)).toEqual(thanksgiving);
  });

  it.each(['Undo', 'Undo fix'])('is reverted by "%s"', async (buttonName) => {
    const app = await renderTimeline(sundayRoast);
    await pressButton('Fix everything');
    await pressButton('Confirm');
    await pressButton(buttonName);

    expect(getStoredDinner(app)).toEqual(sundayRoast);
  });

  it('leaves started steps in place while cooking', async () => {
    const cooking = startCooking(thanksgiving, OVENS, { now: getTime(9) });
    const app = await renderTimeline(cooking, { now: getTime(12) + 30_000 });
    await pressButton('Fix everything');
    await pressButton('Confirm');

    expect(screen.getByText('No clashes')).toBeOnTheScreen();
    expect(getStepByTitle(getStoredDinner(app), 'Roast the turkey').plannedStart).toBe(getTime(11, 34));
  });

  it('names the dish that does not fit', async () => {
    await renderTimeline(createUnsolvableDinner());
    await pressButton('Fix everything');

    expect(screen.getByText('The brisket does not fit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it('leads from a paid remedy to Unlock', async () => {
    const app = await renderTimeline(createUnsolvableDinner(), { isUnlocked: false });
    await pressButton('Fix everything');
    await pressButton(/^Add another oven.*, locked$/);

    expect(app.getPathname()).toBe('/unlock');
  });
});

describe('single clashes', () => {
  it('shows one banner for a menu with several temperature clashes', async () => {
    await renderTimeline(createTemplateDinner('easter'));

    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  it('offers the other fixes behind the summary', async () => {
    await renderTimeline(createTemplateDinner('easter'));
    await pressButton(/See all$/);

    expect(screen.getByText(/^The asparagus needs 425°F/)).toBeOnTheScreen();
  });

  it('removes the banner on Ignore', async () => {
    await renderTimeline(sundayRoast);
    await pressButton('Ignore');

    expect(screen.queryByText(/^Oven clash/)).toBeNull();
  });

  it('restores an ignored clash', async () => {
    const app = await renderTimeline(sundayRoast);
    await pressButton('Ignore');
    await pressButton('Ignore');
    expect(screen.getByText('2 clashes ignored')).toBeOnTheScreen();
    await pressButton('Review');
    await pressButton(/^Restore: Oven clash/);

    expect(getStoredDinner(app).ignoredClashIds).toHaveLength(1);
  });

  it('applies a fix while cooking', async () => {
    await renderTimeline(startCooking(thanksgiving, OVENS, { now: getTime(9) }), { now: getTime(12) });
    await pressButton('Apply');

    expect(listStepLabels()).toContainEqual(expect.stringContaining('3:15 PM, Bake the rolls'));
  });

  it('shows a helper none', async () => {
    await renderTimeline(createHelperCopy(thanksgiving));

    expect(screen.queryByText(/clash/i)).toBeNull();
  });
});

describe('in Cook Mode', () => {
  it('offers a way out of the clash that an extended roast causes', async () => {
    const cooking = startCooking(createSolvedThanksgiving(), OVENS, { now: getTime(9) });
    const stepId = getStepByTitle(cooking, 'Check the turkey').id;
    const extended = extendStep(cooking, OVENS, { stepId, minutes: 10, now: getTime(15, 1) });
    await renderTimeline(extended, { url: `/dinner/${extended.id}/cook`, now: getTime(15, 3) });
    await pressButton(/^(Apply|Serve at)/);

    expect(screen.getByText(/^(Clash fixed|Dinner is now at)/)).toBeOnTheScreen();
  });
});

describe('a menu of more than 20 dishes', () => {
  it('shows the clash without running the solver', async () => {
    await renderTimeline(createLargeDinner(27));

    expect(screen.getByRole('button', { name: 'Find a fix' })).toBeEnabled();
  });

  it('looks for a fix on request', async () => {
    await renderTimeline(createLargeDinner(27));
    await pressButton('Find a fix');

    expect(screen.getByRole('button', { name: /^(Apply|See options)$/ })).toBeEnabled();
  });
});
