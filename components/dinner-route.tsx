import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useDinner } from '@/hooks/use-dinner';
import { usePlan } from '@/hooks/use-plan';
import type { Dinner, Plan } from '@/lib/model';

import { MissingScreen } from './navigation/missing-screen';

export type DinnerScreenProps = { dinner: Dinner; plan: Plan };

/** Renders `screen` for the route's `dinnerId`, or says that the dinner is gone. */
export function DinnerRoute({ screen: DinnerScreen }: { screen: ComponentType<DinnerScreenProps> }): ReactElement {
  const { dinnerId } = useLocalSearchParams<{ dinnerId: string }>();
  const dinner = useDinner(dinnerId);
  const plan = usePlan(dinnerId);
  if (!dinner || !plan) {
    return (
      <MissingScreen
        title="This dinner was deleted"
        message="It’s gone from this device, and none of its alarms will ring."
      />
    );
  }
  return <DinnerScreen key={dinner.id} dinner={dinner} plan={plan} />;
}
