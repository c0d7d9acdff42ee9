import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSampleDinner } from '@/dev/sample-dinners';
import { useDinners } from '@/hooks/use-dinners';
import { pressButton } from '@/test/drivers/controls';
import { settleApp } from '@/test/render-app';
import { renderInShell } from '@/test/render-in-shell';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

import { Text } from '../text';

function DinnerCount() {
  return <Text>Dinners: {useDinners().length}</Text>;
}

function BrokenScreen(): never {
  throw new Error('Render failed');
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

it('leaves a screen that always throws, with the dinners intact', async () => {
  const dinners = [createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT)];
  await renderInShell({ index: DinnerCount, broken: BrokenScreen }, { dinners });
  await settleApp(() => router.push('/broken'));
  expect(screen.getByText('Something boiled over')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('Dinners: 1')).toBeOnTheScreen();
});
