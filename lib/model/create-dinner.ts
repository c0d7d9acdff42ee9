import type { CreateId, Dinner } from './dinner';
import { EMPTY_PROGRESS } from './progress';

export const DEFAULT_GUEST_COUNT = 6;

type NewDinnerOptions = { name: string; serveAt: number; guests?: number; createId: CreateId };

/** Creates a draft with a main course and no dishes. */
export function createDinner({ name, serveAt, guests = DEFAULT_GUEST_COUNT, createId }: NewDinnerOptions): Dinner {
  const id = createId();
  return {
    id,
    name,
    serveAt,
    guests,
    status: 'draft',
    courses: [{ id: createId(), dinnerId: id, name: 'Main course', serveAt }],
    dishes: [],
    helpers: [],
    progress: EMPTY_PROGRESS,
    ignoredClashIds: [],
    shoppingChecks: {},
  };
}
