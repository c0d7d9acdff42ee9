import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/drivers/controls';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { renderApp, settleApp } from '@/test/render-app';
import { getThanksgivingTime } from '@/test/times';

const dinner = createTemplateDinner('thanksgiving');
const url = `/dinner/${dinner.id}/day-before`;
const THAW_JOB = { name: /^Move the turkey/ };

test('jobs are listed under the thaw day and the day before', async () => {
  await renderApp({ url, dinners: [dinner] });
  expect(screen.getByRole('heading', { name: 'Sunday, Nov 21' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Wednesday, Nov 24' })).toBeOnTheScreen();
});

test('a ticked job stays ticked after a restart', async () => {
  const app = await renderApp({ url, dinners: [dinner] });
  await settleApp(() => fireEvent.press(screen.getByRole('checkbox', THAW_JOB)));
  await app.restart(url);
  expect(screen.getByRole('checkbox', THAW_JOB)).toBeChecked();
});

test('the picked time moves the Day before reminder', async () => {
  const app = await renderApp({ url, dinners: [dinner] });
  const reminderAt = new Date(2027, 10, 24, 10, 30).getTime();
  await pressButton(/^Remind me at/);
  await settleApp(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', reminderAt));
  if (app.services.dateTimePicker.presentation !== 'dialog') {
    await pressButton('Done');
  }
  const reminder = app.services.alarmScheduler.getPending().find((alarm) => alarm.kind === 'dayBefore');
  expect(reminder.fireAt).toBe(reminderAt);
});

test('the reminder is no longer offered on the serving day', async () => {
  await renderApp({ url, dinners: [dinner], now: getThanksgivingTime(9) });
  expect(screen.queryByRole('button', { name: /^Remind me at/ })).toBeNull();
});

test('a screen reader hears the instruction of a job', async () => {
  await renderApp({ url, dinners: [dinner] });
  expect(screen.getByLabelText(/^Move the turkey.*rimmed tray/)).toBeOnTheScreen();
});

test('a dinner with no advance work says so', async () => {
  await renderApp({ url, dinners: [{ ...dinner, dishes: [] }] });
  expect(screen.getByText('Nothing to do ahead')).toBeOnTheScreen();
});
