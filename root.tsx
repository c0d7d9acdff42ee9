import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { LaunchFailureScreen } from '@/components/storage/launch-failure-screen';
import { useLaunch } from '@/hooks/use-launch';
import type { Services } from '@/services/services';

// `useAppFonts` hides the splash screen once the first screen can be drawn.
void preventAutoHideAsync();

const routeContext = require.context('./app');

type RootProps = {
  services: Services;
  /** Rendered above the routes, with access to the store. */
  children?: ReactNode;
};

export function Root({ services, children }: RootProps): ReactElement | null {
  const launch = useLaunch(services);
  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') return <LaunchFailureScreen onRetry={launch.retryLaunch} />;

  return (
    <Provider store={launch.store}>
      <ExpoRoot context={routeContext} />
      {children}
    </Provider>
  );
}
