import nativeSurfaces from '@/modules/ovenbell-surfaces';

import type { Surfaces } from './surfaces';
import { publishToWidgetKit } from './widget-kit';

export const deviceSurfaces: Surfaces = {
  async publish(snapshot) {
    await Promise.all([nativeSurfaces.saveSnapshot(JSON.stringify(snapshot)), publishToWidgetKit(snapshot)]);
  },
  listCommands: () => nativeSurfaces.listCommands(),
  removeCommands: (commandTexts) => nativeSurfaces.removeCommands(commandTexts),
  subscribeToCommands(onCommand) {
    const subscription = nativeSurfaces.addListener('onCommandQueued', onCommand);
    return () => subscription.remove();
  },
};
