import { screen } from '@testing-library/react-native';

import { createCookingThanksgiving } from '@/test/fixtures/cooking';
import { renderApp } from '@/test/render-app';
import { getThanksgivingTime as getTime } from '@/test/times';

test('a tick of the countdown does not render the screen around it', async () => {
  const dinner = createCookingThanksgiving();
  const app = await renderApp({
    url: `/dinner/${dinner.id}/cook`,
    dinners: [dinner],
    now: getTime(12),
    isUnlocked: true,
  });
  const headingProps = screen.getByRole('heading', { name: 'Roast the turkey' }).props;

  await app.setTime(getTime(12) + 1000);

  expect(screen.getByText('2:59:59')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Roast the turkey' }).props).toBe(headingProps);
});
