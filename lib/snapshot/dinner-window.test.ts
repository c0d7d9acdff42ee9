import { createSampleDinner } from '@/dev/sample-dinners';
import { getThanksgivingTime as at } from '@/test/times';

import { getStartCookingPath } from './dinner-window';

const lunch = createSampleDinner('sunday-roast', at(12));
const supper = createSampleDinner('thanksgiving', at(18));

describe('getStartCookingPath', () => {
  it('opens the start flow of the earliest dinner', () => {
    expect(getStartCookingPath([supper, lunch], at(9))).toBe(`/dinner/${lunch.id}/timeline?start=1`);
  });

  it('skips a dinner that has been served, even if it is still in Cook Mode', () => {
    expect(getStartCookingPath([{ ...lunch, status: 'cooking' }, supper], at(13))).toContain(supper.id);
  });

  it('opens the menu of a dinner without dishes', () => {
    expect(getStartCookingPath([{ ...lunch, dishes: [] }], at(9))).toBe(`/dinner/${lunch.id}`);
  });

  it('opens Dinners when nothing is planned', () => {
    expect(getStartCookingPath([lunch], at(13))).toBe('/');
  });
});
