import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './use-services';

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
