import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Provider } from 'jotai';
import type { ComponentType } from 'react';

import { AppProviders } from '@/components/navigation/app-providers';
import { CrashScreen } from '@/components/navigation/crash-screen';

import { settleApp } from './render-app';
import { startApp, type TestSetup } from './start-app';

function ShellLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/** Renders `routes`, keyed by file name, inside the app's providers, to test shared components apart from a feature. */
export async function renderInShell(
  routes: Record<string, ComponentType>,
  { url = '/', ...setup }: TestSetup & { url?: string } = {}
) {
  const app = await startApp(setup);
  const { getPathname } = renderRouter(
    { _layout: { default: ShellLayout, ErrorBoundary: CrashScreen }, ...routes },
    { initialUrl: url, wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider> }
  );
  await settleApp();
  return { ...app, getPathname };
}
