import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { usePlan } from '@/hooks/use-plan';
import { describeLaterDinner, describePastDinner, getDinnerState } from '@/lib/dinner-list';
import type { Dinner } from '@/lib/model';

import { getDinnerHref } from './dinner-href';

export type DinnerItemProps = { dinner: Dinner; now: number; onOpenOptions: (dinner: Dinner) => void };

export function OptionsButton({ dinner, onOpenOptions }: Omit<DinnerItemProps, 'now'>): ReactElement {
  return (
    <IconButton icon="more" accessibilityLabel={`Options for ${dinner.name}`} onPress={() => onOpenOptions(dinner)} />
  );
}

type DinnerRowProps = Omit<DinnerItemProps, 'now'> & { subtitle: string; isLate?: boolean };

function DinnerRow({ dinner, subtitle, isLate, onOpenOptions }: DinnerRowProps): ReactElement {
  const router = useRouter();
  const mainDish = dinner.dishes.find((dish) => dish.category === 'roast') ?? dinner.dishes[0];
  return (
    <ListRow
      title={dinner.name}
      subtitle={dinner.membership ? `Helping · ${subtitle}` : subtitle}
      dishIcon={mainDish?.icon ?? 'plate'}
      tone={isLate ? 'warning' : 'neutral'}
      onPress={() => router.navigate(getDinnerHref(dinner))}
      action={<OptionsButton dinner={dinner} onOpenOptions={onOpenOptions} />}
    />
  );
}

export function LaterDinnerRow({ now, ...rowProps }: DinnerItemProps): ReactElement | null {
  const { dinner } = rowProps;
  const plan = usePlan(dinner.id);
  const hourCycle = useHourCycle();
  if (!plan) return null;

  const state = getDinnerState(dinner, plan, now);
  const subtitle = describeLaterDinner(dinner, state, { now, hourCycle });
  return <DinnerRow {...rowProps} subtitle={subtitle} isLate={state.kind === 'lateStart'} />;
}

export function PastDinnerRow({ now, ...rowProps }: DinnerItemProps): ReactElement {
  return <DinnerRow {...rowProps} subtitle={describePastDinner(rowProps.dinner, now)} />;
}
