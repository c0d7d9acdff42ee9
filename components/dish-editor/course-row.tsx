import type { ReactElement } from 'react';

import { CourseSheet } from '@/components/editing/course-sheet';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useSheet } from '@/hooks/use-sheet';
import { sortCourses } from '@/lib/editing';
import type { Dinner } from '@/lib/model';
import { clearWaits } from '@/lib/scheduling';
import { formatTime } from '@/lib/time';

import { OptionRow, type Option } from './option-row';

export function CourseRow({ dinner, draft }: { dinner: Dinner; draft: DishDraft }): ReactElement {
  const courseSheet = useSheet();
  const hourCycle = useHourCycle();
  const moveToCourse = (courseId: string): void => void draft.applyEdit({ ...clearWaits(draft.dish), courseId });

  const courseOptions = sortCourses(dinner).map(({ id, name, serveAt }): Option => ({
    key: id,
    title: name,
    subtitle: `Served at ${formatTime(serveAt, hourCycle)}`,
    icon: 'courses',
    isSelected: id === draft.dish.courseId,
    onSelect: () => moveToCourse(id),
  }));

  return (
    <>
      <OptionRow
        title="Course"
        icon="courses"
        feature="courses"
        options={[
          ...courseOptions,
          { key: 'new', title: 'Add a course', icon: 'plus', onSelect: () => courseSheet.open() },
        ]}
      />
      {courseSheet.isVisible && (
        <CourseSheet controller={courseSheet} dinner={dinner} onAdded={({ id }) => moveToCourse(id)} />
      )}
    </>
  );
}
