import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { restartApp, type RunningApp, startApp } from '@/test/start-app';

import { UnreadableRecordsBanner } from './unreadable-records-banner';

const NEWER_RECORD = '{"version":99,"data":{}}';

function renderBanner({ store }: RunningApp) {
  render(
    <Provider store={store}>
      <UnreadableRecordsBanner />
    </Provider>
  );
}

it('counts the dinners and names both causes', async () => {
  renderBanner(await startApp({ records: { 'dinner:a': '{', 'dinner:b': NEWER_RECORD } }));
  expect(screen.getByText('2 dinners couldn’t be opened')).toBeOnTheScreen();
  expect(screen.getByText(/Update Ovenbell.*looks damaged/)).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const app = await startApp({ records: { 'dinner:a': '{' } });
  renderBanner(app);
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  screen.unmount();

  renderBanner(await restartApp(app));
  expect(screen.queryByText(/couldn’t be opened/)).not.toBeOnTheScreen();
});
