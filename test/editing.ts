import { createCustomDish, createDinnerFromTemplate, createDish } from '@/lib/catalog';
import type { EditResult, StepValues } from '@/lib/editing';
import { createDinner, DEFAULT_OVEN, type Dinner, type Dish, type Step, type TemplateId } from '@/lib/model';

import { THANKSGIVING_SERVE_AT } from './times';

let idCount = 0;

export function createId(): string {
  return `fixture-${++idCount}`;
}

export const STEP_VALUES: StepValues = {
  title: 'Chop the herbs',
  durationMin: 10,
  phase: 'servingDay',
  location: 'counter',
  passive: false,
  pausePoint: false,
};

export function createEmptyDinner(): Dinner {
  return createDinner({ name: 'Family dinner', serveAt: THANKSGIVING_SERVE_AT, createId });
}

export function createTestDinner(templateId: TemplateId): Dinner {
  return createDinnerFromTemplate(templateId, { serveAt: THANKSGIVING_SERVE_AT, ovenId: DEFAULT_OVEN.id, createId });
}

export function createTestDish(catalogKey: string, dinner = createEmptyDinner()): Dish {
  return createDish(catalogKey, { dinner, ovenId: DEFAULT_OVEN.id, createId });
}

export function createEmptyDish(dinner = createEmptyDinner()): Dish {
  return createCustomDish({ name: 'Roast duck' }, { dinner, ovenId: DEFAULT_OVEN.id, createId });
}

export function findStep(dish: Dish, catalogStepKey: string): Step {
  const step = dish.steps.find((candidate) => candidate.catalogStepKey === catalogStepKey);
  if (!step) throw new Error(`${dish.name} has no step with catalogStepKey "${catalogStepKey}"`);
  return step;
}

export function expectEdited<Value>(result: EditResult<Value>): Value {
  if (result.status === 'refused') throw new Error(`The edit was refused: ${result.message}`);
  return result.value;
}
