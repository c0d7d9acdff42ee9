import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/app-providers';
import { RootStack } from '@/components/navigation/root-stack';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

/** Puts the tabs under any screen that a link opens, so that Android back leads to Dinners. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
