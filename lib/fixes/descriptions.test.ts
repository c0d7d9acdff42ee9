import type { Dinner } from '@/lib/model';
import { resolveAllClashes, type ResolveOptions } from '@/lib/scheduling';
import type { HourCycle } from '@/lib/time';
import { addCustomDish, createMenu, createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { editStep, planDinner } from '@/test/fixtures/plan-steps';
import { describeChanges, describeClash, summarizeClashes } from '.';

function describeFirstClash(dinner: Dinner, hourCycle: HourCycle = 12) {
  const plan = planDinner(dinner);
  return describeClash(plan.clashes[0]!, dinner, plan, hourCycle);
}

function listSummaries(dinner: Dinner, options?: ResolveOptions, hourCycle: HourCycle = 12) {
  return describeChanges(dinner, resolveAllClashes(dinner, OVENS, options).dinner, OVENS, hourCycle).map(
    ({ summary }) => summary
  );
}

describe('describeClash', () => {
  const turkeyAndRolls = createMenu(['whole-turkey', 'dinner-rolls']);

  test('names both dishes and both temperatures', () => {
    expect(describeFirstClash(turkeyAndRolls)).toEqual({
      title: 'Oven clash at 2:50 PM',
      message: 'The rolls need 375°F while the turkey is in at 325°F.',
    });
  });

  test('follows the 24-hour clock', () => {
    expect(describeFirstClash(turkeyAndRolls, 24).title).toBe('Oven clash at 14:50');
  });

  test('explains a clash that only the change of temperature causes', () => {
    expect(describeFirstClash(createMenu(['spiral-ham', 'roasted-asparagus'])).message).toBe(
      'The asparagus needs 425°F and the ham 325°F, and the oven cannot change that fast.'
    );
  });

  test('names the helper whose hands are full', () => {
    const menu = createMenu(['whole-turkey', 'gravy']);
    const assigned = ['whole-turkey.carve', 'gravy.cook'].reduce(
      (dinner, stepId) => editStep(dinner, stepId, { assigneeId: 'sam' }),
      menu
    );
    const dinner = { ...assigned, helpers: [{ id: 'sam', dinnerId: menu.id, displayName: 'Sam' }] };
    expect(describeFirstClash(dinner).message).toBe(
      'Sam would have to make the gravy and carve the turkey at the same time.'
    );
  });

  test('names the pans that do not fit', () => {
    const dinner = addCustomDish(createMenu(['whole-turkey']), 'squash', [
      { durationMin: 60, tempF: 325, rackSlots: 2 },
    ]);
    expect(describeFirstClash(dinner).message).toBe('The turkey and squash will not fit in the main oven together.');
  });

  test('says when a clash is on the day before', () => {
    expect(describeFirstClash(createMenu(['pumpkin-pie', 'cheesecake'])).title).toMatch(/PM the day before$/);
  });
});

test('summarizeClashes counts the clashes and names each kind once', () => {
  expect(summarizeClashes(planDinner(createMenu(['whole-turkey', 'dinner-rolls', 'gravy'])).clashes)).toEqual({
    title: '3 clashes',
    message: 'Dishes need different oven temperatures and hands-on jobs overlap.',
  });
});

describe('describeChanges', () => {
  const thanksgiving = createTemplateDinner('thanksgiving');
  const tenderloin = createMenu(['beef-tenderloin', 'scalloped-potatoes']);

  test('says what moves and why', () => {
    expect(listSummaries(thanksgiving)).toEqual(
      expect.arrayContaining([
        'Mash the potatoes at 3:25 and keep warm, so your hands are free to carve the turkey.',
        'Bake the rolls at 3:15, when the oven can be at 375°F.',
      ])
    );
  });

  test('follows the 24-hour clock', () => {
    expect(listSummaries(thanksgiving, {}, 24)).toContain('Bake the rolls at 15:15, when the oven can be at 375°F.');
  });

  test('leaves out a dish that stays as it is', () => {
    expect(listSummaries(createMenu(['whole-turkey', 'gravy']))).toHaveLength(1);
  });

  test('says how much earlier a roast goes in', () => {
    expect(listSummaries(createMenu(['whole-turkey', 'roast-potatoes']))[0]).toMatch(
      /^Put the turkey in 25 min earlier, at /
    );
  });

  test.each([
    ['alternateTemp', /^Cook the [a-z ]+ at \d+°F for .+, starting at \d/],
    ['reheat', /^Cook the scalloped potatoes early, starting at .+, and reheat them at 350°F from \d/],
    ['makeAhead', /^Make the scalloped potatoes the day before and reheat them at 350°F from \d/],
  ] as const)('leads with the %s remedy', (remedy, pattern) => {
    expect(listSummaries(tenderloin, { allowedRemedies: [remedy] })[0]).toMatch(pattern);
  });
});
