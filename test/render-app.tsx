import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Provider } from 'jotai';

import { flushPromises, restartApp, type RunningApp, startApp, type TestSetup } from './start-app';

/** Long enough for the app's transitions and sheet animations. */
const ANIMATION_TIMEOUT_MS = 500;

export type RenderedApp = RunningApp & {
  getPathname(): string;
  /** Moves the app's clock and waits for the screens and subscribers to react. */
  setTime(time: number): Promise<void>;
  /** Closes the app and opens it at `url` on the same storage. */
  restart(url?: string): Promise<RenderedApp>;
};

/** Runs `action` inside `act`, then lets pending promises and animations finish. */
export async function settleApp(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_TIMEOUT_MS);
    await flushPromises();
  });
}

/** Renders the routes of a running instance. expo-router allows one rendered instance at a time. */
export async function showApp(app: RunningApp, url = '/'): Promise<RenderedApp> {
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
  });
  await settleApp();

  return {
    ...app,
    getPathname: router.getPathname,
    setTime: (time) => settleApp(() => app.services.clock.setTime(time)),
    async restart(restartUrl) {
      await settleApp();
      screen.unmount();
      return showApp(await restartApp(app), restartUrl);
    },
  };
}

/** Starts the app with fake services and renders its real routes at `url`. */
export async function renderApp({ url, ...setup }: TestSetup & { url?: string } = {}): Promise<RenderedApp> {
  return showApp(await startApp(setup), url);
}
