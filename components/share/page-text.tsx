import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/text';

type PageTextProps = TextProps & { fontSize: number; lineHeight: number };

/** Text of an exported page. It ignores the system text size, so that the page is the same on every phone. */
export function PageText({ fontSize, lineHeight, style, ...textProps }: PageTextProps): ReactElement {
  return <Text allowFontScaling={false} style={[{ fontSize, lineHeight }, style]} {...textProps} />;
}
