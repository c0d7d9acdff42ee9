import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/motion';

/** Fades its children in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeInView(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} {...viewProps} />;
}
