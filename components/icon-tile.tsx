import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { DishIcon as DishIconName } from '@/lib/model';

import { DishIcon, Icon, type IconName } from './icon';
import { type Tone, TONE_COLORS } from './tones';

export type IconTileProps = {
  icon?: IconName;
  /** Takes precedence over `icon`. */
  dishIcon?: DishIconName;
  tone?: Tone;
  size?: number;
};

export function IconTile({ icon = 'dinner', dishIcon, tone = 'neutral', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const color = tone === 'neutral' ? 'accent' : content;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      {dishIcon ? (
        <DishIcon name={dishIcon} size={size * 0.6} color={color} />
      ) : (
        <Icon name={icon} size={size * 0.55} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
