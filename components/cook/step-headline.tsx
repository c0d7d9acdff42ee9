import type { ReactElement } from 'react';

import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

/** A longer title is set smaller, so that the countdown stays on screen. */
const MAX_LARGE_TITLE_LENGTH = 44;

export function StepHeadline({ label, title }: { label: string; title: string }): ReactElement {
  const largeVariant = useIsWideLayout() ? 'displaySmall' : 'title';
  return (
    <VStack gap="xs">
      <Overline align="center">{label}</Overline>
      <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : largeVariant} align="center">
        {title}
      </Text>
    </VStack>
  );
}
