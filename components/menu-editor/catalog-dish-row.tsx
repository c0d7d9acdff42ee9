import type { ReactElement } from 'react';

import { getRowLabel } from '@/components/editing/paid-row';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { LockBadge } from '@/components/unlock/lock-badge';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { describeDish } from '@/lib/catalog';
import type { PaidFeature } from '@/lib/entitlement';
import { getDishName, type Dish } from '@/lib/model';

/** `added` was added since the sheet opened, and a second tap takes it off again. */
export type CatalogRowState = 'available' | 'added' | 'onMenu';

type CatalogDishRowProps = {
  dish: Dish;
  state: CatalogRowState;
  feature: PaidFeature | null;
  onPress: () => void;
  onDelete?: () => void;
};

export function CatalogDishRow({ dish, state, feature, onPress, onDelete }: CatalogDishRowProps): ReactElement {
  const isAvailable = state === 'available';
  const isLocked = useFeatureGate().isLocked(feature) && isAvailable;
  const title = getDishName(dish);
  const subtitle = state === 'onMenu' ? 'Already on the menu' : describeDish(dish);
  const stateIcon = <Icon name={isAvailable ? 'plusCircle' : 'checkCircle'} color={isAvailable ? 'text' : 'success'} />;
  return (
    <ListRow
      dishIcon={dish.icon}
      tone={state === 'added' ? 'success' : 'neutral'}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={getRowLabel({ title, subtitle }, isLocked)}
      pressableProps={{ role: 'checkbox', 'aria-checked': !isAvailable }}
      showsChevron={false}
      trailing={isLocked ? <LockBadge feature={feature} isCompact /> : stateIcon}
      action={
        onDelete && (
          <IconButton
            icon="trash"
            iconSize={20}
            color="textSecondary"
            accessibilityLabel={`Delete saved dish ${title}`}
            onPress={onDelete}
          />
        )
      }
      onPress={state === 'onMenu' ? undefined : onPress}
    />
  );
}
