import type { ReactElement } from 'react';

import { RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/toggle-rows';

type KeepDishSwitchProps = { hasSavedNamesake: boolean; value: boolean; onChange: (value: boolean) => void };

export function KeepDishSwitch({ hasSavedNamesake, ...switchProps }: KeepDishSwitchProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow
        {...switchProps}
        icon="bookmark"
        title={hasSavedNamesake ? 'Replace your saved copy' : 'Keep for other dinners'}
        subtitle={hasSavedNamesake ? 'You’ve saved a dish of this name' : 'Find it under Add dish'}
      />
    </RowGroup>
  );
}
