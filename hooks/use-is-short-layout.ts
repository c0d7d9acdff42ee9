import { useWindowDimensions } from 'react-native';

const SHORT_LAYOUT_MAX_HEIGHT = 500;

/** Whether the window has little height to spare, as on a phone in landscape. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}
