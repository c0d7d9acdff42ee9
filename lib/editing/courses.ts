import { produce } from 'immer';

import { MAX_COURSE_COUNT, moveServingTime, type Course, type CreateId, type Dinner } from '../model';
import { addCalendarDays, DAY_MIN, getElapsedMin, getMinuteOfDay, setMinuteOfDay } from '../time';
import { getCourseDishes, getMainCourseId, moveDishToCourse } from './dishes';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';
import { normalizeName } from './names';

type CourseValues = Pick<Course, 'name' | 'serveAt'>;

/** The courses in the order in which they are served. `dinner.courses` itself keeps the main course first. */
export function sortCourses(dinner: Dinner): Course[] {
  return [...dinner.courses].sort((first, second) => first.serveAt - second.serveAt);
}

export function findCourseLimitRefusal(dinner: Dinner): Refusal | null {
  return dinner.courses.length < MAX_COURSE_COUNT
    ? null
    : refuseEdit(`A dinner can have up to ${MAX_COURSE_COUNT} courses. Remove one to add another.`);
}

export function addCourse(dinner: Dinner, { name, serveAt }: CourseValues, createId: CreateId): EditResult<Dinner> {
  const course = { id: createId(), dinnerId: dinner.id, name: normalizeName(name), serveAt };
  return findCourseLimitRefusal(dinner) ?? acceptEdit({ ...dinner, courses: [...dinner.courses, course] });
}

/** A new time for the main course is the dinner's serving time, so every other course moves with it. */
export function updateCourse(dinner: Dinner, courseId: string, { name, serveAt }: CourseValues): Dinner {
  const movedDinner = courseId === getMainCourseId(dinner) ? moveServingTime(dinner, serveAt) : dinner;
  return produce(movedDinner, (draft) => {
    const course = draft.courses.find(({ id }) => id === courseId);
    if (course) Object.assign(course, { name: normalizeName(name), serveAt });
  });
}

/** Moves the course's dishes to the main course, which itself is never removed. */
export function removeCourse(dinner: Dinner, courseId: string): Dinner {
  const mainCourseId = getMainCourseId(dinner);
  if (courseId === mainCourseId) return dinner;
  const movedDinner = getCourseDishes(dinner, courseId).reduce(
    (result, dish) => moveDishToCourse(result, dish.id, mainCourseId),
    dinner
  );
  return { ...movedDinner, courses: dinner.courses.filter((course) => course.id !== courseId) };
}

/** The clock time of `time` on the day that puts it nearest to `serveAt`, so that a course can pass midnight. */
export function getNearestCourseTime(time: number, serveAt: number): number {
  const sameDayTime = setMinuteOfDay(serveAt, getMinuteOfDay(time));
  return addCalendarDays(sameDayTime, Math.round(getElapsedMin(sameDayTime, serveAt) / DAY_MIN));
}
