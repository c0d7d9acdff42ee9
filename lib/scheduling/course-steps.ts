import { SERVE_UP_MIN, type Course, type Dinner, type Dish, type PlanStep } from '../model';
import { MINUTE_MS } from '../time';
import { createPlanStep } from './plan-step';
import { getHold, isHotHold } from './waits';

const PLATE_WARMING_MIN = 10;

function isServedHot(dish: Dish): boolean {
  const lastIndex = dish.steps.length - 1;
  return dish.steps[lastIndex]?.phase === 'servingDay' && isHotHold(getHold(dish, lastIndex));
}

function createCourseStep(
  dinner: Dinner,
  fields: Pick<
    PlanStep,
    'id' | 'kind' | 'courseId' | 'title' | 'instruction' | 'passive' | 'plannedEnd' | 'durationMin'
  >
): PlanStep {
  const durationMs = fields.durationMin * MINUTE_MS;
  const plannedStart = dinner.progress.steps[fields.id]?.actualStart ?? fields.plannedEnd - durationMs;
  return createPlanStep({ ...fields, plannedStart, plannedEnd: plannedStart + durationMs }, dinner.progress);
}

/** Plate warming, if anything is served hot, and the serve-up. A course with no dishes has neither. */
export function buildCourseSteps(course: Course, dinner: Dinner): PlanStep[] {
  const dishes = dinner.dishes.filter((dish) => dish.courseId === course.id);
  if (dishes.length === 0) return [];
  const suffix = dinner.courses.length > 1 ? `: ${course.name}` : '';
  const serveUp = createCourseStep(dinner, {
    id: `${course.id}.serve-up`,
    kind: 'serveUp',
    courseId: course.id,
    title: `Serve up${suffix}`,
    instruction:
      'Fill the serving dishes, turn off the burners and bring out the cold dishes. Leave chilled desserts in the fridge until you want them.',
    passive: false,
    plannedEnd: course.serveAt,
    durationMin: SERVE_UP_MIN,
  });
  if (!dishes.some(isServedHot)) return [serveUp];
  const warmPlates = createCourseStep(dinner, {
    id: `${course.id}.warm-plates`,
    kind: 'warmPlates',
    courseId: course.id,
    title: `Warm the plates${suffix}`,
    instruction: 'Stand them in a sink of hot water, or use a warming drawer. Dry them just before you serve.',
    passive: true,
    plannedEnd: serveUp.plannedStart,
    durationMin: PLATE_WARMING_MIN,
  });
  return [warmPlates, serveUp];
}
