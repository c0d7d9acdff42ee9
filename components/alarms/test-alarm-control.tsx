import type { ReactElement } from 'react';

import { useTestAlarm } from '@/hooks/use-test-alarm';

import { Button } from '../button';
import { VStack } from '../stack';
import { Text } from '../text';

export function TestAlarmControl(): ReactElement {
  const { remainingSeconds, startTest, cancelTest } = useTestAlarm();
  const isPending = remainingSeconds > 0;
  return (
    <VStack gap="sm">
      <Button
        variant="outline"
        icon={isPending ? 'close' : 'bellRing'}
        label={isPending ? `Ringing in ${remainingSeconds} sec` : 'Ring a test alarm'}
        accessibilityLabel={isPending ? 'Cancel the test alarm' : undefined}
        onPress={isPending ? cancelTest : startTest}
      />
      <Text variant="bodySmall" color="textSecondary" align="center" aria-live="polite">
        {isPending ? 'Set your phone down as you will while cooking.' : 'You’ll have a few seconds to lock your phone.'}
      </Text>
    </VStack>
  );
}
