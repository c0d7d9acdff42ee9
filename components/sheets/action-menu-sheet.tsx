import type { ReactElement } from 'react';

import type { SheetController } from '@/hooks/use-sheet';

import { ListRow, type ListRowProps } from '../list-row';
import { RowGroup } from '../row-group';
import { Sheet } from './sheet';

export type MenuAction = Pick<ListRowProps, 'icon' | 'subtitle' | 'trailing' | 'isDisabled'> & {
  label: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
};

type ActionMenuSheetProps = { controller: SheetController; title: string; actions: MenuAction[] };

export function ActionMenuSheet({ controller, title, actions }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet controller={controller} title={title}>
      <RowGroup>
        {actions.map(({ label, isDestructive, onPress, ...rowProps }) => (
          <ListRow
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
