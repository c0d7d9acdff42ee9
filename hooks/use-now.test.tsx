import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { startApp } from '@/test/start-app';
import { DEFAULT_NOW } from '@/test/times';

import { useNow } from './use-now';

async function renderNow(resolution: 'second' | 'minute') {
  const { store, services } = await startApp();
  const renderedTimes: number[] = [];
  renderHook(() => renderedTimes.push(useNow(resolution)), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { renderedTimes, advanceClock: (durationMs: number) => act(() => services.clock.advance(durationMs)) };
}

it('renders every second at second resolution', async () => {
  const { renderedTimes, advanceClock } = await renderNow('second');
  advanceClock(SECOND_MS);
  expect(renderedTimes).toEqual([DEFAULT_NOW, DEFAULT_NOW + SECOND_MS]);
});

it('renders only when the minute changes at minute resolution', async () => {
  const { renderedTimes, advanceClock } = await renderNow('minute');
  advanceClock(59 * SECOND_MS);
  advanceClock(2 * SECOND_MS);
  expect(renderedTimes).toEqual([DEFAULT_NOW, DEFAULT_NOW + MINUTE_MS]);
});
