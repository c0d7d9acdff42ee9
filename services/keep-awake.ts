import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from './create-id';

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
};

export const deviceKeepAwake: KeepAwake = {
  acquire() {
    const tag = createId();
    // Both calls reject on Android when the activity is gone, and then there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
