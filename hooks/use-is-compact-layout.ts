import { useWindowDimensions } from 'react-native';

const COMPACT_LAYOUT_MAX_WIDTH = 340;

/** Whether a small phone or a large text scale leaves too little room for side-by-side controls. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= COMPACT_LAYOUT_MAX_WIDTH;
}
