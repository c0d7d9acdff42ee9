import { screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Provider } from 'jotai';
import { Text } from 'react-native';

import UnlockRoute from '@/app/unlock';
import { Button } from '@/components/button';
import { LockBadge } from '@/components/unlock/lock-badge';
import { PaidRoute } from '@/components/unlock/paid-route';
import { pressButton } from '@/test/drivers/controls';
import { settleApp } from '@/test/render-app';
import { startApp } from '@/test/start-app';

import { useFeatureGate } from './use-feature-gate';

function GatedScreen({ feature, action }) {
  const { runIfUnlocked } = useFeatureGate();
  return (
    <>
      <Button label="Run" onPress={() => runIfUnlocked(feature, action)} />
      <LockBadge feature={feature} />
    </>
  );
}

async function renderGate({ feature = 'courses', action = jest.fn(), dinner, initialUrl = '/', ...setup } = {}) {
  const { store, services } = await startApp(setup);
  const routes = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => <GatedScreen feature={feature} action={action} />,
    unlock: UnlockRoute,
    paid: () => (
      <PaidRoute feature={feature} dinner={dinner}>
        <Text>Paid content</Text>
      </PaidRoute>
    ),
  };
  const { getPathname } = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await settleApp();
  return { action, services, getPathname };
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

describe('runIfUnlocked', () => {
  it.each([{ feature: null }, { isUnlocked: true }])('runs the action at once with %j', async (setup) => {
    const { action } = await renderGate(setup);
    await pressButtons('Run');
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('opens Unlock instead of running a locked action', async () => {
    const { action, getPathname } = await renderGate();
    await pressButtons('Run');
    expect(getPathname()).toBe('/unlock');
    expect(action).not.toHaveBeenCalled();
  });

  it.each(['Continue', 'Back'])('runs the action once after a purchase and %s', async (buttonName) => {
    const { action } = await renderGate();
    await pressButtons('Run', /^Unlock for/, buttonName);
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('lets the continued action navigate', async () => {
    const { getPathname } = await renderGate({ action: () => router.push('/paid') });
    await pressButtons('Run', /^Unlock for/, 'Continue');
    expect(getPathname()).toBe('/paid');
  });

  it('discards the action when Unlock is closed without a purchase', async () => {
    const { action } = await renderGate();
    await pressButtons('Run', 'Back');
    await settleApp(() => router.push('/unlock'));
    await pressButtons(/^Unlock for/, 'Continue');
    expect(action).not.toHaveBeenCalled();
  });
});

describe('LockBadge', () => {
  it('labels a locked feature', async () => {
    await renderGate();
    expect(screen.getByText('Unlock')).toBeOnTheScreen();
  });

  it('disappears after a purchase', async () => {
    const { services } = await renderGate();
    await settleApp(services.billing.completePurchase);
    expect(screen.queryByText('Unlock')).toBeNull();
  });
});

describe('PaidRoute', () => {
  it('shows the offer in place of locked content', async () => {
    await renderGate({ initialUrl: '/paid' });
    expect(screen.getByText('Unlock Ovenbell')).toBeOnTheScreen();
    expect(screen.queryByText('Paid content')).toBeNull();
  });

  it('shows the content after a purchase', async () => {
    await renderGate({ initialUrl: '/paid' });
    await pressButtons(/^Unlock for/);
    expect(screen.getByText('Paid content')).toBeOnTheScreen();
  });

  it('shows the content of a helper’s copy', async () => {
    await renderGate({ initialUrl: '/paid', dinner: { membership: { helperId: 'helper' } } });
    expect(screen.getByText('Paid content')).toBeOnTheScreen();
  });
});
