import plur from 'plur';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Note } from '@/components/note';
import { ProgressBar } from '@/components/progress-bar';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import type { Dinner } from '@/lib/model';
import type { ShoppingItem } from '@/lib/shopping';

export function ShoppingSummary({ dinner, items }: { dinner: Dinner; items: ShoppingItem[] }): ReactElement {
  const checkedCount = items.filter((item) => item.isChecked).length;
  const isComplete = checkedCount === items.length;
  return (
    <VStack gap="md">
      <Card>
        <VStack gap="md">
          <HStack gap="md">
            <IconTile icon={isComplete ? 'checkCircle' : 'basket'} tone={isComplete ? 'success' : undefined} />
            <VStack isFlexible>
              <Text variant="heading">{isComplete ? 'All bought' : `${items.length - checkedCount} left to buy`}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {`${dinner.name} for ${dinner.guests} ${plur('guest', dinner.guests)}`}
              </Text>
            </VStack>
          </HStack>
          <ProgressBar
            progress={checkedCount / items.length}
            accessibilityLabel={`${checkedCount} of ${items.length} checked off`}
          />
        </VStack>
      </Card>
      {dinner.membership && <Note icon="users">Only the host can check things off this list.</Note>}
    </VStack>
  );
}
