import { createSampleDinner } from '@/dev/sample-dinners';
import { getThanksgivingTime as getTime } from '@/test/times';

import { getStartCookingPath } from './dinner-window';

const lunch = createSampleDinner('sunday-roast', getTime(12));
const supper = createSampleDinner('thanksgiving', getTime(18));

describe('getStartCookingPath', () => {
  it('opens the start flow of the earliest dinner', () => {
    expect(getStartCookingPath([supper, lunch], getTime(9))).toBe(`/dinner/${lunch.id}/timeline?start=1`);
  });

  it('skips a dinner that has been served, even if it is still in Cook Mode', () => {
    expect(getStartCookingPath([{ ...lunch, status: 'cooking' }, supper], getTime(13))).toContain(supper.id);
  });

  it('opens the menu of a dinner without dishes', () => {
    expect(getStartCookingPath([{ ...lunch, dishes: [] }], getTime(9))).toBe(`/dinner/${lunch.id}`);
  });

  it('opens Dinners when nothing is planned', () => {
    expect(getStartCookingPath([lunch], getTime(13))).toBe('/');
  });
});
