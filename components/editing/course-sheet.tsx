import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { DateTimeSheet } from '@/components/sheets';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useServices } from '@/hooks/use-services';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import {
  acceptEdit,
  addCourse,
  getMainCourseId,
  getNearestCourseTime,
  removeCourse,
  updateCourse,
  type EditResult,
} from '@/lib/editing';
import type { Course, Dinner } from '@/lib/model';
import { formatDuration, formatTime, getElapsedMin, HOUR_MS } from '@/lib/time';

import { NameSheet } from './name-sheet';

type CourseSheetProps = {
  controller: SheetController;
  dinner: Dinner;
  /** Absent for a new course. */
  course?: Course;
  onAdded?: (course: Course) => void;
};

function describeCourseTime(serveAt: number, dinner: Dinner): string {
  const offsetMin = getElapsedMin(dinner.serveAt, serveAt);
  if (offsetMin === 0) return 'With the main course';
  return `${formatDuration(Math.abs(offsetMin))} ${offsetMin < 0 ? 'before' : 'after'} the main course`;
}

/** Appetizers come first, then dessert. */
function suggestCourse({ courses, serveAt }: Dinner): Pick<Course, 'name' | 'serveAt'> {
  if (courses.every((course) => course.serveAt >= serveAt)) return { name: 'Appetizers', serveAt: serveAt - HOUR_MS };
  const lastServeAt = Math.max(...courses.map((course) => course.serveAt));
  return { name: lastServeAt === serveAt ? 'Dessert' : '', serveAt: lastServeAt + HOUR_MS };
}

/** Mount it only while `controller.isVisible`. */
export function CourseSheet({ controller, dinner, course, onAdded }: CourseSheetProps): ReactElement {
  const { createId } = useServices();
  const { editMenu, tryMenuEdit } = useMenuEdits(dinner.id);
  const hourCycle = useHourCycle();
  const timeSheet = useSheet();
  const [initialValues] = useState(course ?? suggestCourse(dinner));
  const [serveAt, setServeAt] = useState(initialValues.serveAt);
  const isMainCourse = course?.id === getMainCourseId(dinner);

  function saveCourse(name: string): EditResult<Dinner> {
    if (course) return tryMenuEdit((current) => acceptEdit(updateCourse(current, course.id, { name, serveAt })));
    const result = tryMenuEdit((current) => addCourse(current, { name, serveAt }, createId));
    const addedCourse = result.status === 'edited' && result.value.courses.at(-1);
    if (addedCourse) onAdded?.(addedCourse);
    return result;
  }

  function handleRemove({ id, name }: Course): void {
    controller.close(() =>
      editMenu((current) => removeCourse(current, id), `Removed ${name}. Its dishes are in the main course.`)
    );
  }

  return (
    <NameSheet
      controller={controller}
      title={course ? 'Edit course' : 'Add a course'}
      label="Course name"
      initialName={initialValues.name}
      placeholder="Such as “Soup”"
      submitLabel={course ? 'Save course' : 'Add course'}
      isDirty={serveAt !== initialValues.serveAt}
      onSubmit={saveCourse}
    >
      {!isMainCourse && (
        <RowGroup>
          <ListRow
            icon="clock"
            title={`Serve at ${formatTime(serveAt, hourCycle)}`}
            subtitle={describeCourseTime(serveAt, dinner)}
            onPress={() => timeSheet.open()}
          />
        </RowGroup>
      )}
      {course && !isMainCourse && (
        <Button label="Remove course" icon="trash" variant="danger" size="small" onPress={() => handleRemove(course)} />
      )}
      <DateTimeSheet
        controller={timeSheet}
        title="Serve this course at"
        mode="time"
        value={serveAt}
        onConfirm={(time) => setServeAt(getNearestCourseTime(time, dinner.serveAt))}
      />
    </NameSheet>
  );
}
