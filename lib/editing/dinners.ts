import { getNextServeAt, getTemplate } from '../catalog';
import { EMPTY_PROGRESS, MAX_NAME_LENGTH, moveServingTime, type Appliance, type CreateId, type Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { addCalendarDays, countCalendarDays, getMinuteOfDay, setMinuteOfDay } from '../time';
import { copyDish } from './dishes';
import { normalizeName } from './names';

const WEEK_DAYS = 7;
const COPY_SUFFIX = ' (copy)';

type DuplicateOptions = { now: number; appliances: Appliance[]; createId: CreateId };

export function renameDinner(dinner: Dinner, name: string): Dinner {
  return { ...dinner, name: normalizeName(name) };
}

/** Keeps the clock time: on the next holiday for a holiday menu, otherwise on the first later week with time to cook. */
function getDuplicateServeAt(dinner: Dinner, { now, appliances }: DuplicateOptions): number {
  const leadMs = dinner.serveAt - (buildPlan(dinner, appliances).steps[0]?.plannedStart ?? dinner.serveAt);
  const earliestServeAt = now + leadMs;
  if (dinner.templateId && getTemplate(dinner.templateId).getHolidayDate) {
    return setMinuteOfDay(getNextServeAt(dinner.templateId, earliestServeAt), getMinuteOfDay(dinner.serveAt));
  }
  const weekCount = Math.max(1, Math.floor(countCalendarDays(dinner.serveAt, earliestServeAt) / WEEK_DAYS) + 1);
  return addCalendarDays(dinner.serveAt, weekCount * WEEK_DAYS);
}

function getCopyName(name: string): string {
  return name.endsWith(COPY_SUFFIX) || name.length + COPY_SUFFIX.length > MAX_NAME_LENGTH ? name : name + COPY_SUFFIX;
}

/** Copies the menu into a future draft that shares no id, progress, shopping checks or invite with `dinner`. */
export function duplicateDinner(dinner: Dinner, options: DuplicateOptions): Dinner {
  const { createId } = options;
  const dinnerId = createId();
  const newIds = new Map([...dinner.courses, ...dinner.helpers].map(({ id }) => [id, createId()]));
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  const copy: Dinner = {
    id: dinnerId,
    name: getCopyName(dinner.name),
    serveAt: dinner.serveAt,
    guests: dinner.guests,
    templateId: dinner.templateId,
    reminderMinuteOfDay: dinner.reminderMinuteOfDay,
    status: 'draft',
    courses: dinner.courses.map((course) => ({ ...course, id: getNewId(course.id), dinnerId })),
    helpers: dinner.helpers.map(({ id, displayName }) => ({ id: getNewId(id), dinnerId, displayName })),
    dishes: dinner.dishes.map((dish) => {
      const steps = dish.steps.map((step) => ({ ...step, assigneeId: step.assigneeId && getNewId(step.assigneeId) }));
      return copyDish({ ...dish, dinnerId, courseId: getNewId(dish.courseId), steps }, createId(), createId);
    }),
    progress: EMPTY_PROGRESS,
    ignoredClashIds: [],
    shoppingChecks: {},
  };
  return moveServingTime(copy, getDuplicateServeAt(copy, options));
}
