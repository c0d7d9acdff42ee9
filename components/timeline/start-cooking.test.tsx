import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startCooking } from '@/lib/cooking';
import { moveServingTime } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';
import { addCalendarDays } from '@/lib/time';
import { getStoredDinner } from '@/test/drivers/app-state';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import { confirmAlarmReadiness, listStepLabels, renderTimeline } from '@/test/drivers/timeline';
import { createSolvedThanksgiving, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { settleApp } from '@/test/render-app';
import { getThanksgivingTime as getTime } from '@/test/times';

const thanksgiving = createTemplateDinner('thanksgiving');
const sundayRoast = createTemplateDinner('sunday-roast');
const EVE_AT_5_PM = addCalendarDays(getTime(17), -1);

describe('a plan that starts in the past', () => {
  it('shows the warning in place of the clashes', async () => {
    await renderTimeline(sundayRoast, { now: getTime(13) });

    expect(screen.getByText('“Prepare the chicken” was due today at 12:47 PM.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Fix everything' })).toBeNull();
  });

  it('moves only the serving time on Push back', async () => {
    const app = await renderTimeline(sundayRoast, { now: getTime(13) });
    await pressButton('Push back');
    await pressButton('Use this plan');

    expect(getStoredDinner(app)).toEqual(moveServingTime(sundayRoast, getTime(16, 15)));
  });

  it('replans a forgotten thaw in cold water', async () => {
    await renderTimeline(thanksgiving, { now: EVE_AT_5_PM });
    await pressButton('Forgot to thaw');
    await pressButton('Use this plan');

    expect(screen.queryByText('This plan starts in the past')).toBeNull();
    expect(listStepLabels()).toContainEqual(expect.stringMatching(/change the .*water/i));
  });

  it('replans a forgotten thaw to roast from frozen', async () => {
    const app = await renderTimeline(thanksgiving, { now: EVE_AT_5_PM });
    await pressButton('Forgot to thaw');
    await pressRadio(/^Roast from frozen/);
    await pressButton('Use this plan');

    expect(getStoredDinner(app)).toMatchObject({
      serveAt: thanksgiving.serveAt,
      dishes: expect.arrayContaining([expect.objectContaining({ thawMethod: 'none' })]),
    });
  });

  it('drops the warning once the thaw and the day-before work are confirmed', async () => {
    await renderTimeline(createSolvedThanksgiving(), { now: getTime(9) });
    await pressButton('It went in on time');
    await pressButton('Already done');

    expect(screen.getByText('No clashes')).toBeOnTheScreen();
  });

  it('offers only Push back once the serving time has passed', async () => {
    await renderTimeline(sundayRoast, { now: getTime(20) });

    expect(screen.getByRole('button', { name: 'Push back' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I’m on schedule' })).toBeNull();
  });
});

describe('Start cooking', () => {
  it('fixes the remaining clashes on the way to Cook Mode', async () => {
    const app = await renderTimeline(sundayRoast, { now: getTime(9) });
    await pressButton('Start cooking');
    await pressButton('Fix and continue');
    await confirmAlarmReadiness();

    expect(app.getPathname()).toBe(`/dinner/${sundayRoast.id}/cook`);
    expect(buildPlan(getStoredDinner(app), OVENS).clashes).toEqual([]);
  });

  it('starts with the clashes in place on Keep as is', async () => {
    const app = await renderTimeline(sundayRoast, { now: getTime(9) });
    await pressButton('Start cooking');
    await pressButton('Keep as is');
    await confirmAlarmReadiness();

    const started = getStoredDinner(app);
    expect(started.status).toBe('cooking');
    expect(buildPlan(started, OVENS).clashes).toEqual(buildPlan(sundayRoast, OVENS).clashes);
  });

  it('stays a draft when the last sheet is closed', async () => {
    const app = await renderTimeline(createSolvedThanksgiving());
    await pressButton('Start cooking');
    await pressButton('Close');

    expect(getStoredDinner(app).status).toBe('draft');
  });

  it('goes on to the clashes after a late start is pushed back', async () => {
    await renderTimeline(sundayRoast, { now: getTime(13) });
    await pressButton('Start cooking');
    await pressRadio(/^Push dinner back/);
    await pressButton('Use this plan');

    expect(screen.getByText('Fix the clashes first?')).toBeOnTheScreen();
  });

  it('begins from a link with start=1', async () => {
    await renderTimeline(createSolvedThanksgiving(), { url: `/dinner/${thanksgiving.id}/timeline?start=1` });

    expect(screen.getByText('Will you hear your alarms?')).toBeOnTheScreen();
  });

  it('begins again each time an open Timeline receives start=1', async () => {
    await renderTimeline(createSolvedThanksgiving());
    const openLink = () => settleApp(() => router.dismissTo(`/dinner/${thanksgiving.id}/timeline?start=1`));
    await openLink();
    await pressButton('Close');
    expect(screen.queryByText('Will you hear your alarms?')).toBeNull();
    await openLink();

    expect(screen.getByText('Will you hear your alarms?')).toBeOnTheScreen();
  });

  it('opens Cook Mode from that link when the dinner is already cooking', async () => {
    const cooking = startCooking(sundayRoast, OVENS, { now: getTime(9) });
    const app = await renderTimeline(cooking, { url: `/dinner/${cooking.id}/timeline?start=1`, now: getTime(10) });

    expect(app.getPathname()).toBe(`/dinner/${cooking.id}/cook`);
  });
});
