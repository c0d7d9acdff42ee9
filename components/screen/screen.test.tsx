import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useToast } from '@/hooks/use-toast';
import { useUnsavedEditsGuard } from '@/hooks/use-unsaved-edits-guard';
import { updateSettings } from '@/store/settings-actions';
import { pressButton } from '@/test/drivers/controls';
import { settleApp } from '@/test/render-app';
import { renderInShell } from '@/test/render-in-shell';

import { Button } from '../button';
import { DiscardEditsSheet } from '../sheets';
import { Screen } from '.';

function Home() {
  return (
    <Screen title="Home" icon="dinner">
      {null}
    </Screen>
  );
}

async function pushDetail(Detail) {
  const app = await renderInShell({ index: Home, detail: Detail });
  await settleApp(() => router.push('/detail'));
  return app;
}

it('goes back to backHref when there is no history', async () => {
  const Detail = () => (
    <Screen title="Detail" backHref="/parent">
      {null}
    </Screen>
  );
  const app = await renderInShell({ index: Home, parent: Home, detail: Detail }, { url: '/detail' });

  await pressButton('Back');

  expect(app.getPathname()).toBe('/parent');
});

it('shows a failed write until a retry succeeds', async () => {
  const { services, store } = await renderInShell({ index: Home });
  services.storage.isFailing = true;
  await settleApp(() => updateSettings(store, { showsTips: false }));
  expect(screen.getByText('Your latest changes aren’t saved yet')).toBeVisible();

  services.storage.isFailing = false;
  await pressButton('Try again');

  expect(screen.queryByText('Your latest changes aren’t saved yet')).toBeNull();
});

describe('toast', () => {
  async function showToastAndGoBack(onUndo) {
    await pushDetail(function Detail() {
      const { showToast } = useToast();
      return (
        <Screen title="Detail">
          <Button label="Remove" onPress={() => showToast({ message: 'Removed', onUndo })} />
        </Screen>
      );
    });
    await pressButton('Remove');
    await pressButton('Back');
  }

  it('offers Undo on the next screen', async () => {
    const onUndo = jest.fn();
    await showToastAndGoBack(onUndo);

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('disappears after its timeout', async () => {
    await showToastAndGoBack(undefined);
    expect(screen.getByText('Removed')).toBeOnTheScreen();

    await settleApp(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Removed')).toBeNull();
  });
});

describe('with unsaved edits', () => {
  function Editor() {
    const guard = useUnsavedEditsGuard(true);
    return (
      <Screen title="Editor">
        <Button label="Save" onPress={() => guard.leaveScreen(router.back)} />
        <DiscardEditsSheet guard={guard} />
      </Screen>
    );
  }

  it.each([
    { buttonNames: ['Back', 'Keep editing'], expectedPathname: '/detail' },
    { buttonNames: ['Back', 'Discard'], expectedPathname: '/' },
    { buttonNames: ['Save'], expectedPathname: '/' },
  ])('is at $expectedPathname after $buttonNames', async ({ buttonNames, expectedPathname }) => {
    const app = await pushDetail(Editor);

    for (const name of buttonNames) await pressButton(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});
