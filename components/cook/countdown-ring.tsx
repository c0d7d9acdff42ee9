import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/icon';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { RADIUS, RAISED_BORDER } from '@/constants/layout';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { clampToRange } from '@/lib/model';
import { formatCountdown, formatDuration, getElapsedMin, HOUR_MS } from '@/lib/time';

const VIEW_BOX_SIZE = 100;
const TRACK_WIDTH = 6;
const TRACK_RADIUS = (VIEW_BOX_SIZE - TRACK_WIDTH) / 2;
const TRACK_LENGTH = 2 * Math.PI * TRACK_RADIUS;
const MIN_CAPTION_SIZE = 12;
/** From here on the countdown reads "2 days 4 hr" and does not tick. */
const LONG_COUNTDOWN_MS = 10 * HOUR_MS;

type CountdownRingProps = { start: number; end: number; caption: string; dialTempF?: number | null };

/** The only part of Cook Mode that renders every second. Its text is sized by the ring, which grows with the text scale. */
export function CountdownRing({ start, end, caption, dialTempF }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const { ringDiameter: diameter } = useCookLayout();
  const now = useNow('second');
  const distanceMs = Math.abs(end - now);
  const distanceText = formatDuration(Math.abs(getElapsedMin(now, end)));
  const isOverdue = now > end;
  const progress = end > start ? clampToRange((now - start) / (end - start), { min: 0, max: 1 }) : 1;
  const text = distanceMs < LONG_COUNTDOWN_MS ? `${isOverdue ? '+' : ''}${formatCountdown(distanceMs)}` : distanceText;
  const fontSize = Math.round(diameter * Math.min(0.24, 1.3 / text.length));
  const captionSize = Math.max(MIN_CAPTION_SIZE, Math.round(diameter * 0.064));
  const captionStyle = { fontSize: captionSize, lineHeight: captionSize * 1.4 };
  const circle = { cx: '50', cy: '50', r: TRACK_RADIUS, strokeWidth: TRACK_WIDTH, fill: 'none' };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter, gap: diameter * 0.02 }]}>
      <Svg
        aria-hidden
        width={diameter}
        height={diameter}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={styles.track}
      >
        <Circle {...circle} stroke={colors.divider} />
        <Circle
          {...circle}
          stroke={isOverdue ? colors.danger : colors.progress}
          strokeDasharray={[progress * TRACK_LENGTH, TRACK_LENGTH]}
          strokeLinecap="round"
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <Text
        role="timer"
        accessibilityLabel={`${distanceText} ${isOverdue ? 'overdue' : 'left'}`}
        variant="display"
        color={isOverdue ? 'danger' : 'text'}
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {text}
      </Text>
      <Text color="textSecondary" align="center" maxFontSizeMultiplier={1} style={[captionStyle, styles.caption]}>
        {caption}
      </Text>
      {typeof dialTempF === 'number' && (
        <HStack
          gap="xs"
          style={[
            styles.dial,
            { backgroundColor: colors.heat, borderColor: colors.heatBorder, paddingHorizontal: captionSize * 0.7 },
          ]}
        >
          <Icon name="flame" size={captionSize} color="onPrimary" />
          <Text weight="black" color="onPrimary" maxFontSizeMultiplier={1} style={captionStyle}>
            {`Dial ${dialTempF}°F`}
          </Text>
        </HStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  caption: { maxWidth: '78%' },
  dial: { ...RAISED_BORDER, borderRadius: RADIUS.pill, paddingVertical: 2 },
  track: { position: 'absolute' },
});
