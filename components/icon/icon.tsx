import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { Glyph, type IconName } from './glyph';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** An SF Symbol on iOS and a Lucide icon elsewhere. Screen readers skip it, so the control around it needs a label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} color={colors[color]} />
    </View>
  );
}
