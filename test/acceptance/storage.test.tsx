import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleDinner } from '@/dev/sample-dinners';
import { pressButton } from '@/test/drivers/controls';

import { renderApp, settleApp } from '../render-app';
import { THANKSGIVING_SERVE_AT } from '../times';

const dinner = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const url = `/dinner/${dinner.id}/shopping`;
const FAILURE_TITLE = 'Your latest changes aren’t saved yet';

async function renderWithFailedWrite() {
  const app = await renderApp({ url, dinners: [dinner], isUnlocked: true });
  app.services.storage.isFailing = true;
  await settleApp(() => fireEvent.press(screen.getAllByRole('checkbox')[0]!));
  return app;
}

it('shows a failed write', async () => {
  await renderWithFailedWrite();
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

it('stores the edit after Try again', async () => {
  const app = await renderWithFailedWrite();
  app.services.storage.isFailing = false;
  await pressButton('Try again');
  expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();

  await app.restart(url);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});
