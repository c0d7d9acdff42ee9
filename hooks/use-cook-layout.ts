import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';
import { clampToRange } from '@/lib/model';

import { useIsCompactLayout } from './use-is-compact-layout';
import { useIsShortLayout } from './use-is-short-layout';
import { useIsWideLayout } from './use-is-wide-layout';

const RING_DIAMETER_RANGE = { min: 150, max: 420 };
const RING_SCALE_RANGE = { min: 1, max: 1.3 };
/** The header, a footer of one row and the body's padding. */
const SHORT_CHROME_HEIGHT = 180;

type CookLayout = {
  /** The step and its details are side by side. */
  hasTwoPanes: boolean;
  /** The footer has room only for Done and Undo. */
  hasSmallFooter: boolean;
  ringDiameter: number;
};

export function useCookLayout(): CookLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const isCompact = useIsCompactLayout();

  function getRingDiameter(): number {
    if (isShort) return height - insets.top - insets.bottom - SHORT_CHROME_HEIGHT;
    if (isWide) return Math.min(height * 0.48, width / 2 - 2 * SPACING.xl);
    return height * 0.26 * clampToRange(fontScale, RING_SCALE_RANGE);
  }

  return {
    hasTwoPanes: isWide || isShort,
    hasSmallFooter: isCompact || (isShort && width / fontScale < WIDE_LAYOUT_MIN_WIDTH),
    ringDiameter: Math.round(clampToRange(getRingDiameter(), RING_DIAMETER_RANGE)),
  };
}
