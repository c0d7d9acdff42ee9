import { createSystemClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: 10_400 }));
afterEach(() => jest.useRealTimers());

it('ticks at the start of each second', () => {
  const clock = createSystemClock();
  const tickTimes: number[] = [];
  clock.subscribe(() => tickTimes.push(clock.now()));
  jest.advanceTimersByTime(2000);
  expect(tickTimes).toEqual([11_000, 12_000]);
});

it('runs one timer for all subscribers', () => {
  const clock = createSystemClock();
  clock.subscribe(() => {});
  clock.subscribe(() => {});
  expect(jest.getTimerCount()).toBe(1);
});

it('stops its timer when the last subscriber leaves during a tick', () => {
  const unsubscribe = createSystemClock().subscribe(() => unsubscribe());
  jest.advanceTimersByTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});
