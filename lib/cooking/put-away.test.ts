import { buildPlan } from '../scheduling';
import { createCookingThanksgiving } from '@/test/fixtures/cooking';
import { OVENS } from '@/test/fixtures/menus';
import { getThanksgivingTime as getTime } from '@/test/times';

import { getPutAwayDeadline } from './put-away';

test('the turkey must be put away two hours after it left the oven, not after serving', () => {
  const dinner = createCookingThanksgiving();
  expect(getPutAwayDeadline(dinner, buildPlan(dinner, OVENS))).toMatchObject({
    shortName: 'turkey',
    deadline: getTime(17, 5),
  });
});
