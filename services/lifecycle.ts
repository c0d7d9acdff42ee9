import { AppState } from 'react-native';

import type { Unsubscribe } from './listeners';

export type Lifecycle = {
  /** Whether the app is in the foreground. */
  isActive(): boolean;
  /** Calls `onResume` each time the app returns to the foreground, but not at launch. */
  subscribeToResume(onResume: () => void): Unsubscribe;
};

export const appLifecycle: Lifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribeToResume(onResume) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onResume();
    });
    return () => subscription.remove();
  },
};
