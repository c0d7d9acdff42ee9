import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { clampToRange } from '@/lib/model';
import { formatCountdown, formatDuration, getElapsedMin, HOUR_MS } from '@/lib/time';

const VIEW_BOX_SIZE = 100;
const TRACK_WIDTH = 6;
const TRACK_RADIUS = (VIEW_BOX_SIZE - TRACK_WIDTH) / 2;
const TRACK_LENGTH = 2 * Math.PI * TRACK_RADIUS;
/** From here on the countdown reads "2 days 4 hr" and does not tick. */
const LONG_COUNTDOWN_MS = 10 * HOUR_MS;

type CountdownRingProps = { start: number; end: number; diameter: number; children: ReactNode };

/** The only part of Cook Mode that renders every second. `children` sit below the time. */
export function CountdownRing({ start, end, diameter, children }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow('second');
  const distanceMs = Math.abs(end - now);
  const distanceText = formatDuration(Math.abs(getElapsedMin(now, end)));
  const isOverdue = now > end;
  const progress = end > start ? clampToRange((now - start) / (end - start), { min: 0, max: 1 }) : 1;
  const text = distanceMs < LONG_COUNTDOWN_MS ? `${isOverdue ? '+' : ''}${formatCountdown(distanceMs)}` : distanceText;
  const fontSize = Math.round(diameter * Math.min(0.24, 1.3 / text.length));
  const circle = { cx: '50', cy: '50', r: TRACK_RADIUS, strokeWidth: TRACK_WIDTH, fill: 'none' };

  return (
    <View style={[styles.ring, { width: diameter, minHeight: diameter }]}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.lg },
  track: { position: 'absolute' },
});
