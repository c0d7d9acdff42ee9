import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/icon';
import { useTheme } from '@/hooks/use-theme';

/** Wider than any card, which crops it: a tablet shows more of the table. x = 0 is the center. */
const WIDTH = 680;
const HEIGHT = 124;
const ICON_SIZE = 34;

/** A laid table, with `icon` on the serving bell at its center. */
export function TableIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  const line = { strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={0} cy={110} r={98} fill={colors.heroPattern} />
        <G {...line} fill="none" stroke={colors.heroAccent}>
          {/* Ringing marks and steam */}
          <Path d="M-36 38l-9-7M-25 29l-5-10M36 38l9-7M25 29l5-10" />
          <Path d="M-119 74q-5-6 0-11t0-11M-105 74q-5-6 0-11t0-11M105 64q-5-6 0-11t0-11M119 64q-5-6 0-11t0-11" />
        </G>
        <G {...line} fill={colors.canvas} stroke={colors.text}>
          {/* Serving bell */}
          <Circle cx={0} cy={38} r={7} fill={colors.primary} />
          <Path d="M-58 112v-10a58 58 0 0 1 116 0v10z" fill={colors.primary} />
          <Path d="M-68 112h136q-2 11-14 11h-108q-12 0-14-11z" />
          {/* Pie */}
          <Path d="M-142 103q8-21 30-21t30 21z" fill={colors.tile} />
          <Path d="M-122 92l-2 4M-112 90v5M-102 92l2 4" />
          <Path d="M-142 109h60l-6 14h-48z" />
          <Rect x={-146} y={102} width={68} height={7} rx={3.5} />
          {/* Covered pot */}
          <Path d="M106 79v-6h12v6M86 98h-7v7h7M138 98h7v7h-7" fill="none" />
          <Path d="M86 90h52v25q0 8-8 8h-36q-8 0-8-8z" fill={colors.tile} />
          <Path d="M83 90q6-11 29-11t29 11z" />
          {/* Candles */}
          {[-196, 196].map((x) => (
            <G key={x} transform={`translate(${x} 0)`}>
              <Path d="M0 38q12 16 0 18q-12-2 0-18z" fill={colors.heat} />
              <Rect x={-5} y={62} width={10} height={46} rx={2} />
              <Path d="M-10 108h20l-6 8l10 7h-28l10-7z" fill={colors.tile} />
            </G>
          ))}
          {/* Bowls of rolls */}
          {[-270, 270].map((x) => (
            <G key={x} transform={`translate(${x} 0)`}>
              <Path
                d="M-13 96a13 13 0 0 1 26 0zM-27 100a13 13 0 0 1 26 0zM1 100a13 13 0 0 1 26 0z"
                fill={colors.tile}
              />
              <Path d="M-33 100h66q-3 23-23 23h-20q-20 0-23-23z" />
            </G>
          ))}
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', height: HEIGHT },
  icon: { position: 'absolute', top: 66, alignSelf: 'center' },
});
