import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { buildPlan } from '@/lib/scheduling';
import { createTemplateDinner, OVENS } from '@/test/fixtures/menus';
import { startApp } from '@/test/start-app';
import { getThanksgivingTime } from '@/test/times';

import { useSolverResult } from './use-solver-result';

const plan = buildPlan(createTemplateDinner('sunday-roast'), OVENS);
const firstStart = Math.min(...plan.steps.map((step) => step.plannedStart));

async function renderSolverHook() {
  jest.useFakeTimers();
  const { store, services } = await startApp({ now: getThanksgivingTime(9) });
  const solve = jest.fn(() => ({ result: 'solved', plans: [plan] }));
  renderHook(() => useSolverResult(solve), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  function setTime(time: number) {
    act(() => services.clock.setTime(time));
    act(() => jest.advanceTimersByTime(100));
  }

  return { solve, setTime };
}

test('the first render does not run the solver', async () => {
  const { solve } = await renderSolverHook();
  expect(solve).not.toHaveBeenCalled();
});

test('the result is kept while no step starts', async () => {
  const { solve, setTime } = await renderSolverHook();
  setTime(getThanksgivingTime(9));
  setTime(firstStart - 60_000);
  expect(solve).toHaveBeenCalledTimes(1);
});

test('the solver runs again once a step has started', async () => {
  const { solve, setTime } = await renderSolverHook();
  setTime(getThanksgivingTime(9));
  setTime(firstStart);
  expect(solve).toHaveBeenCalledTimes(2);
});
