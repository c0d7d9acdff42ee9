import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { getMeatKind, getSafeTargetF, MEAT_KINDS, MEAT_TARGETS_F, setMeatKind, type MeatKind } from '@/lib/editing';

import { OptionRow, type Option } from './option-row';

const NO_MEAT_OPTION = { title: 'No raw meat', dishIcon: 'salad' } as const;
const MEAT_OPTIONS: Record<MeatKind, Pick<Option, 'title' | 'dishIcon'>> = {
  poultry: { title: 'Poultry or stuffing', dishIcon: 'chicken' },
  groundMeat: { title: 'Ground meat or sausage', dishIcon: 'sausage' },
  wholeCut: { title: 'Beef, pork, lamb or fish', dishIcon: 'beef' },
};

type MeatOptionRowProps = { kind: MeatKind | null; onSelect: (kind: MeatKind | null) => void };

export function MeatOptionRow({ kind: selectedKind, onSelect }: MeatOptionRowProps): ReactElement {
  const options = [null, ...MEAT_KINDS].map((kind): Option => ({
    ...(kind ? MEAT_OPTIONS[kind] : NO_MEAT_OPTION),
    key: kind ?? 'none',
    subtitle: kind ? `Ends with a check for ${MEAT_TARGETS_F[kind]}°F` : undefined,
    isSelected: kind === selectedKind,
    onSelect: () => onSelect(kind),
  }));
  return <OptionRow title="Meat" icon="thermometer" options={options} />;
}

/** Asks which meat a custom dish holds, which decides its thermometer check. */
export function MeatRow({ draft }: { draft: DishDraft }): ReactElement {
  const { createId } = useServices();
  const confirmSheet = useSheet<MeatKind | null>();
  const currentKind = getMeatKind(draft.dish);
  const storedTargetF = (draft.storedDish && getSafeTargetF(draft.storedDish)) ?? 0;
  const applyKind = (kind: MeatKind | null): void => void draft.applyEdit(setMeatKind(draft.dish, kind, createId));

  function selectKind(kind: MeatKind | null): void {
    const lowersTarget = (kind ? MEAT_TARGETS_F[kind] : 0) < storedTargetF;
    if (lowersTarget) confirmSheet.open(kind);
    else applyKind(kind);
  }

  return (
    <>
      <MeatOptionRow kind={currentKind} onSelect={selectKind} />
      <ConfirmSheet
        controller={confirmSheet}
        title="Was it marked by mistake?"
        message={`${currentKind ? MEAT_OPTIONS[currentKind].title : 'This dish'} is only safe at ${storedTargetF}°F. Change this only if the dish has none.`}
        confirmLabel="It has none"
        cancelLabel="Keep the check"
        isDestructive
        onConfirm={() => applyKind(confirmSheet.value ?? null)}
      />
    </>
  );
}
