import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_OVEN } from '@/lib/model';
import { pressButton, pressRadio } from '@/test/drivers/controls';
import { confirmAlarmReadiness, listStepLabels, renderTimeline } from '@/test/drivers/timeline';
import { getStepByTitle } from '@/test/fixtures/cooking';
import { createMenu, createSolvedThanksgiving, createTemplateDinner } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

describe('a 16 lb frozen turkey for 4 pm on Thanksgiving', () => {
  it('starts thawing in the fridge four days earlier', async () => {
    await renderTimeline(createTemplateDinner('thanksgiving'));

    expect(screen.getByText('Sunday, Nov 21')).toBeOnTheScreen();
    expect(listStepLabels()[0]).toBe('11:14 AM, Move the turkey to the fridge to thaw, Fridge · 4 days');
  });

  it('has the thermometer check as its last step in the oven', async () => {
    await renderTimeline(createTemplateDinner('thanksgiving'));
    await pressRadio('Oven');

    expect(listStepLabels().filter((label) => label.includes('turkey'))).toEqual([
      expect.stringContaining('11:34 AM, Roast the turkey'),
      expect.stringContaining('3:00 PM, Check the turkey for 165°F'),
      expect.stringContaining('3:05 PM, Take out the turkey'),
    ]);
  });
});

describe('rolls at 375°F that overlap the turkey at 325°F', () => {
  const dinner = createMenu(['whole-turkey', 'dinner-rolls'], 12);

  it('show a clash banner with its fix', async () => {
    await renderTimeline(dinner);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Oven clash at 2:50 PM.*The rolls need 375°F while the turkey is in at 325°F\. Bake them at 3:15 while it rests\./
    );
  });

  it('move into the turkey’s rest with Apply, and stay there after a restart', async () => {
    const app = await renderTimeline(dinner);
    await pressButton('Apply');
    await app.restart(`/dinner/${dinner.id}/timeline`);

    expect(screen.getByText('No clashes')).toBeOnTheScreen();
    expect(listStepLabels()).toEqual(
      expect.arrayContaining([
        expect.stringContaining('3:05 PM, Rest the turkey, Counter · 30 min'),
        expect.stringContaining('3:15 PM, Bake the rolls, Main oven · 20 min'),
      ])
    );
  });
});

it('shows a dial of 325°F for a 350°F step in an oven that runs 25°F hot', async () => {
  const settings = { appliances: [{ ...DEFAULT_OVEN, offsetF: 25 }] };
  await renderTimeline(createMenu(['sweet-potato-casserole']), { settings });
  await pressButton(/Bake the sweet potato casserole.*Dial 325°F$/);

  expect(screen.getByText('The recipe says 350°F, which is 325°F on this dial.')).toBeOnTheScreen();
});

it('rings a critical alarm at a step’s planned start once cooking has started', async () => {
  const dinner = createSolvedThanksgiving();
  const roast = getStepByTitle(dinner, 'Roast the turkey');
  const app = await renderTimeline(dinner, { now: getTime(9) });
  await pressButton('Start cooking');
  await pressButton('I’m on schedule');
  await confirmAlarmReadiness();
  expect(app.getPathname()).toBe(`/dinner/${dinner.id}/cook`);

  const { alarmScheduler } = app.services;
  const expectedAlarm = expect.objectContaining({ stepIds: [roast.id], fireAt: roast.plannedStart, critical: true });
  await waitFor(() => expect(alarmScheduler.getPending()).toContainEqual(expectedAlarm));
  await app.setTime(roast.plannedStart - 1000);
  expect(alarmScheduler.fired).not.toContainEqual(expectedAlarm);
  await app.setTime(roast.plannedStart);
  expect(alarmScheduler.fired).toContainEqual(expectedAlarm);
});
