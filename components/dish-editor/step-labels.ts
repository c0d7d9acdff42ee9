import type { StepLocation, StepPhase } from '@/lib/model';

export const LOCATION_LABELS: Record<StepLocation, string> = {
  counter: 'Counter',
  stovetop: 'Stovetop',
  oven: 'Oven',
  fridge: 'Fridge',
  airFryer: 'Air fryer',
  microwave: 'Microwave',
};

export const PHASE_LABELS: Record<StepPhase, string> = {
  thaw: 'Days ahead',
  dayBefore: 'The day before',
  servingDay: 'On the day',
};
