import type { ReactElement } from 'react';

import { PaidRow } from '@/components/editing/paid-row';
import type { ListRowProps } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheets';
import { RadioRow } from '@/components/toggle-rows';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useSheet } from '@/hooks/use-sheet';
import type { PaidFeature } from '@/lib/entitlement';

export type Option = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'dishIcon'> & {
  key: string;
  /** Absent on an option that adds something instead of choosing. */
  isSelected?: boolean;
  feature?: PaidFeature | null;
  /** Runs after the sheet has closed, and after a purchase if `feature` is locked. */
  onSelect: () => void;
};

type OptionRowProps = Pick<ListRowProps, 'title' | 'icon' | 'dishIcon'> & {
  /** Defaults to the title of the selected option. */
  value?: string;
  options: Option[];
  /** Locks the whole choice. */
  feature?: PaidFeature | null;
};

/** A row that shows the current choice and opens the others in a sheet. */
export function OptionRow({ value, options, feature = null, ...rowProps }: OptionRowProps): ReactElement {
  const sheet = useSheet();
  const { isLocked, runIfUnlocked } = useFeatureGate();

  function renderOption({
    key,
    isSelected,
    feature: optionFeature = null,
    onSelect,
    ...optionProps
  }: Option): ReactElement {
    if (isSelected) return <RadioRow key={key} {...optionProps} isSelected onPress={() => sheet.close()} />;
    const selectOption = (): void => sheet.close(() => runIfUnlocked(optionFeature, onSelect));
    if (isSelected === undefined || isLocked(optionFeature)) {
      return <PaidRow key={key} {...optionProps} feature={optionFeature} onPress={selectOption} />;
    }
    return <RadioRow key={key} {...optionProps} isSelected={false} onPress={selectOption} />;
  }

  return (
    <>
      <PaidRow
        {...rowProps}
        feature={feature}
        subtitle={value ?? options.find((option) => option.isSelected)?.title}
        onPress={() => runIfUnlocked(feature, () => sheet.open())}
      />
      <Sheet controller={sheet} title={rowProps.title}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    </>
  );
}
