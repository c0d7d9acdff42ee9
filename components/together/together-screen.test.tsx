import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '@/test/drivers/controls';
import { COOKING_START, HOST_DINNER, pollPhones, setOnline, startHostAndHelper } from '@/test/drivers/sharing';
import { renderApp, settleApp, showApp } from '@/test/render-app';

const url = `/dinner/${HOST_DINNER.id}/together`;
const HOST_SETUP = { url, now: COOKING_START, dinners: [HOST_DINNER], isUnlocked: true };

async function assignGravyToSam() {
  await pressButton('Gravy, Maya');
  await pressRadio('Sam');
}

it('shows a free user the unlock offer instead', async () => {
  await renderApp({ ...HOST_SETUP, isUnlocked: false });
  expect(screen.getByText('Unlock Ovenbell')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create an invite' })).toBeNull();
});

it('offers only a copy where live sharing is unsupported', async () => {
  const app = await renderApp({ ...HOST_SETUP, planShare: { isLiveSupported: false } });
  await pressButton('Send a file');
  expect(app.services.textFiles.sharedFiles).toHaveLength(1);
  expect(screen.queryByText(/live/i)).toBeNull();
});

it.each([
  ['noAccount', 'Sign in to iCloud'],
  ['storageFull', 'Your iCloud is full'],
] as const)('explains an invite that fails as %s', async (reason, title) => {
  await renderApp({ ...HOST_SETUP, planShare: { failure: { status: 'failed', reason } } });
  await pressButton('Create an invite');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('prompts for an update after a change, until one is sent', async () => {
  await renderApp(HOST_SETUP);
  await pressButton('Send a link');
  expect(screen.queryByRole('button', { name: 'Send an update' })).toBeNull();
  await assignGravyToSam();
  await pressButton('Send an update');
  await pressButton(/^As a link/);
  expect(screen.queryByRole('button', { name: 'Send an update' })).toBeNull();
});

it('names a helper whose phone lacks the latest change, until it syncs', async () => {
  const { host, helper } = await startHostAndHelper();
  await setOnline(helper, false);
  await showApp(host, url);
  await assignGravyToSam();
  expect(screen.getByText('Waiting for Maya')).toBeOnTheScreen();

  await settleApp(() => setOnline(helper, true));
  await settleApp(() => pollPhones(host));
  expect(screen.queryByText('Waiting for Maya')).toBeNull();
});
