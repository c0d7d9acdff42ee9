import { ExpoRoot } from 'expo-router';
import { Provider } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { useLaunch } from '@/hooks/use-launch';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

type RootProps = {
  services: Services;
  /** Rendered above the routes, with access to the store. */
  children?: ReactNode;
};

export function Root({ services, children }: RootProps): ReactElement | null {
  const launch = useLaunch(services);
  if (launch.status !== 'ready') return null;

  return (
    <Provider store={launch.store}>
      <ExpoRoot context={routeContext} />
      {children}
    </Provider>
  );
}
