import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { StartTime } from '@/components/editing/start-time';

export function MenuFooter({ dinner, plan }: DinnerScreenProps): ReactElement {
  const router = useRouter();
  const firstStep = plan.steps.find((step) => step.phase === 'servingDay');
  const label = dinner.status === 'draft' ? 'Start cooking' : 'First step';
  return (
    <>
      <StartTime label={label} time={firstStep?.plannedStart ?? dinner.serveAt} serveAt={dinner.serveAt} />
      <Button
        label="See timeline"
        icon="timeline"
        isFlexible
        onPress={() => router.navigate(`/dinner/${dinner.id}/timeline`)}
      />
    </>
  );
}
