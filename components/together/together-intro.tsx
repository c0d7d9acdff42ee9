import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

export function TogetherIntro(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <HStack gap="md">
      <VStack gap="xs" isFlexible>
        <Text variant="heading" role="heading">
          Share the work
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          Each helper’s steps ring on their own phone. Joining is free.
        </Text>
      </VStack>
      {!isCompact && <Illustration name="together" width={128} />}
    </HStack>
  );
}
