import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/card';
import { LOCATION_ICONS } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { CHROME_MAX_SCALE } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { getDialSetting, type Dinner, type PlanStep } from '@/lib/model';
import { formatDuration, formatTime, getElapsedMin } from '@/lib/time';
import { findDishLabel } from '@/lib/timeline';

type NextStepCardProps = { dinner: Dinner; step: PlanStep; isBlocked: boolean; now: number };

export function NextStepCard({ dinner, step, isBlocked, now }: NextStepCardProps): ReactElement {
  const hourCycle = useHourCycle();
  const isWide = useIsWideLayout();
  const isLarge = !useIsShortLayout() && isWide;
  const showsTile = useWindowDimensions().fontScale <= CHROME_MAX_SCALE;
  const dialTempF = getDialSetting(step);
  const detail = [findDishLabel(dinner, step), dialTempF !== null && `Dial ${dialTempF}°F`].filter(Boolean).join(' · ');
  const timing = isBlocked
    ? 'after the check'
    : `${formatTime(step.plannedStart, hourCycle)} · in ${formatDuration(getElapsedMin(now, step.plannedStart))}`;
  return (
    <Card style={{ paddingVertical: isLarge ? SPACING.lg : SPACING.md }}>
      <HStack accessible gap="md">
        {showsTile && (
          <IconTile
            icon={step.isThermometerCheck ? 'thermometer' : LOCATION_ICONS[step.location]}
            size={isLarge ? 56 : 40}
          />
        )}
        <VStack isFlexible>
          <Overline>{`Next · ${timing}`}</Overline>
          <Text variant={isLarge ? 'heading' : 'bodyLarge'} weight="black">
            {step.title}
          </Text>
          {detail ? (
            <Text variant="bodySmall" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </VStack>
      </HStack>
    </Card>
  );
}
