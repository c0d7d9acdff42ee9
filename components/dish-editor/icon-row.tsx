import type { ReactElement } from 'react';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack } from '@/components/stack';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useSheet } from '@/hooks/use-sheet';
import { DISH_ICONS } from '@/lib/model';

const TILE_SIZE = 51;

export function IconRow({ draft: { dish, applyEdit } }: { draft: DishDraft }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ListRow dishIcon={dish.icon} title="Picture" subtitle="Shown on the menu" onPress={() => sheet.open()} />
      <Sheet controller={sheet} title="Picture">
        <HStack isWrapping justify="center" role="radiogroup" aria-label="Picture">
          {DISH_ICONS.map((icon) => (
            <SpringPressable
              key={icon}
              role="radio"
              aria-checked={icon === dish.icon}
              accessibilityLabel={icon}
              onPress={() => sheet.close(() => applyEdit({ ...dish, icon }))}
            >
              <IconTile dishIcon={icon} size={TILE_SIZE} tone={icon === dish.icon ? 'primary' : 'neutral'} />
            </SpringPressable>
          ))}
        </HStack>
      </Sheet>
    </>
  );
}
