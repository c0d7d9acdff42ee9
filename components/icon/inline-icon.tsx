import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from './icon';

const MAX_SCALE = 1.6;

/** An icon beside text, which grows with the system text size. */
export function InlineIcon({ size, ...iconProps }: ComponentProps<typeof Icon> & { size: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...iconProps} size={size * Math.min(fontScale, MAX_SCALE)} />;
}
