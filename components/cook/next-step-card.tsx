import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { LOCATION_ICONS } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { getDialSetting, type PlanStep } from '@/lib/model';
import { formatDuration, formatTime, getElapsedMin } from '@/lib/time';

type NextStepCardProps = { step: PlanStep; isBlocked: boolean; now: number };

export function NextStepCard({ step, isBlocked, now }: NextStepCardProps): ReactElement {
  const hourCycle = useHourCycle();
  const isWaitingForCheck = isBlocked && step.plannedStart <= now;
  const dialTempF = getDialSetting(step);
  const details = [step.kind === 'wait' && step.dishName, dialTempF === null ? null : `Dial ${dialTempF}°F`].filter(
    Boolean
  );
  return (
    <Card style={{ paddingVertical: SPACING.md }}>
      <HStack accessible gap="md">
        <IconTile icon={step.isThermometerCheck ? 'thermometer' : LOCATION_ICONS[step.location]} />
        <VStack isFlexible>
          <Overline>
            Next ·{' '}
            {isWaitingForCheck
              ? 'after the check'
              : `${formatTime(step.plannedStart, hourCycle)} · in ${formatDuration(getElapsedMin(now, step.plannedStart))}`}
          </Overline>
          <Text variant="bodyLarge" weight="black">
            {step.title}
          </Text>
          {details.length > 0 && (
            <Text variant="bodySmall" color="textSecondary">
              {details.join(' · ')}
            </Text>
          )}
        </VStack>
      </HStack>
    </Card>
  );
}
