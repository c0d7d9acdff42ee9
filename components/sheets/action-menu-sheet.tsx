import type { ReactElement } from 'react';

import type { SheetController } from '@/hooks/use-sheet';
import type { PaidFeature } from '@/lib/entitlement';

import { PaidRow } from '../editing/paid-row';
import type { ListRowProps } from '../list-row';
import { RowGroup } from '../row-group';
import { Sheet } from './sheet';

export type MenuAction = Pick<ListRowProps, 'icon' | 'subtitle' | 'isDisabled'> & {
  label: string;
  /** Marks the action while this feature is locked. `onPress` is responsible for the gate. */
  feature?: PaidFeature | null;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
};

type ActionMenuSheetProps = { controller: SheetController; title: string; actions: MenuAction[] };

export function ActionMenuSheet({ controller, title, actions }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet controller={controller} title={title}>
      <RowGroup>
        {actions.map(({ label, feature = null, isDestructive, onPress, ...rowProps }) => (
          <PaidRow
            feature={feature}
            key={label}
            title={label}
            tone={isDestructive ? 'danger' : 'neutral'}
            showsChevron={false}
            onPress={() => controller.close(onPress)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
