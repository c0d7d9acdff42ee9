import { screen } from '@testing-library/react-native';

import { startCooking } from '@/lib/cooking';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import { listStepLabels, renderTimeline, TABLET_SIZE } from '@/test/drivers/timeline';
import { getStepByTitle } from '@/test/fixtures/cooking';
import { addHelperSam, createHelperCopy } from '@/test/fixtures/helpers';
import { createMenu, createSolvedThanksgiving, OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

const dinner = createSolvedThanksgiving();
const roast = getStepByTitle(dinner, 'Roast the turkey');

describe('the step list', () => {
  it('says what to do when the menu is empty', async () => {
    const emptyDinner = createMenu([]);
    const app = await renderTimeline(emptyDinner);
    await pressButton('Go to the menu');

    expect(app.getPathname()).toBe(`/dinner/${emptyDinner.id}`);
  });

  it('adds the shared setting to a step’s own', async () => {
    await renderTimeline(dinner);

    expect(listStepLabels()).toContainEqual(
      expect.stringMatching(/Bake the dressing.*350°F, Shared oven: keep the dial at 325°F$/)
    );
  });

  it.each([true, false])('follows the tips setting when it is %p', async (showsTips) => {
    await renderTimeline(dinner, { settings: { showsTips } });

    expect(screen.queryByText(roast.tip!) !== null).toBe(showsTips);
  });

  it('filters by appliance', async () => {
    await renderTimeline(dinner);
    await pressRadio('Stovetop');

    expect(listStepLabels()).toContainEqual(expect.stringContaining('Boil the potatoes'));
    expect(listStepLabels()).not.toContainEqual(expect.stringContaining('Roast the turkey'));
  });

  it('filters by person', async () => {
    await renderTimeline(addHelperSam(dinner));
    await pressRadio('Sam');

    expect(listStepLabels()).toContainEqual(expect.stringContaining('Make the gravy'));
    expect(listStepLabels().filter((label) => !label.includes('· Sam'))).toEqual([]);
  });

  it('opens a step’s method and leads to its dish', async () => {
    const app = await renderTimeline(dinner);
    await pressButton(/Roast the turkey/);
    expect(screen.getByText(roast.instruction!)).toBeOnTheScreen();
    await pressButton('Edit dish');

    expect(app.getPathname()).toBe(`/dinner/${dinner.id}/dish/${roast.dishId}`);
  });

  it('offers the oven chart as text', async () => {
    await renderTimeline(dinner);
    await pressButton('Show Main oven as text');

    expect(screen.getByText(/^Rolls: 375°F from 3:15 PM to 3:35 PM\.$/)).toBeOnTheScreen();
  });
});

describe('while cooking', () => {
  const cooking = startCooking(dinner, OVENS, { now: getTime(9) });

  it('marks a step as current when its time comes', async () => {
    const app = await renderTimeline(cooking, { now: getTime(11) });
    await app.setTime(getTime(12, 30));

    expect(listStepLabels()[0]).toMatch(/Roast the turkey.*, Now, /);
  });

  it('shows the finished steps on request', async () => {
    await renderTimeline(cooking, { now: getTime(12, 30) });
    await pressButton(/^Show \d+ finished steps$/);

    expect(listStepLabels()).toContainEqual(expect.stringMatching(/thaw.*, Done$/));
  });
});

describe('a helper’s copy', () => {
  it('starts on the helper’s own steps', async () => {
    await renderTimeline(createHelperCopy(dinner), { isUnlocked: false });

    expect(listStepLabels()).toContainEqual(expect.stringContaining('Make the gravy'));
    expect(listStepLabels()).not.toContainEqual(expect.stringContaining('Roast the turkey'));
  });

  it('has no way to edit a dish', async () => {
    await renderTimeline(createHelperCopy(dinner));
    await pressButton(/Make the gravy/);

    expect(screen.queryByRole('button', { name: 'Edit dish' })).toBeNull();
  });
});

describe('the header', () => {
  it.each([
    [true, `/dinner/${dinner.id}/shopping`],
    [false, '/unlock'],
  ])('with isUnlocked %p, leads from Shopping to %s', async (isUnlocked, expectedPathname) => {
    const app = await renderTimeline(dinner, { isUnlocked });
    await pressButton(/^Shopping list/);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('on a tablet', () => {
  it('shows the serving day in appliance lanes', async () => {
    await renderTimeline(dinner, { windowSize: TABLET_SIZE });

    expect(screen.getByRole('heading', { name: 'Stovetop' })).toBeOnTheScreen();
    expect(listStepLabels()[0]).toMatch(/^11:14 AM, Prepare the turkey/);
  });

  it('switches the lanes to the day before', async () => {
    await renderTimeline(dinner, { windowSize: TABLET_SIZE });
    await pressRadio('Wed, Nov 24');

    expect(listStepLabels()).toContainEqual(expect.stringContaining('Bake the pumpkin pie'));
  });

  it('keeps the list within reach', async () => {
    await renderTimeline(dinner, { windowSize: TABLET_SIZE });
    await pressRadio('List');

    expect(screen.getByText('Sunday, Nov 21')).toBeOnTheScreen();
  });
});
