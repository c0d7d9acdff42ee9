import { useRouter } from 'expo-router';
import plur from 'plur';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { AddButton } from '@/components/editing/add-button';
import { DragHandle } from '@/components/editing/drag-handle';
import { SortableRows, type ScrollRef } from '@/components/editing/sortable-rows';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Divider } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { useDinnerAppliances } from '@/hooks/use-dinner-appliances';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { describeDish } from '@/lib/catalog';
import { getCourseDishes, getDishAssignment, isMenuEditable, reorderDishes } from '@/lib/editing';
import { getAddDishFeature } from '@/lib/entitlement';
import { getDishName, type Appliance, type Course, type Dinner, type Dish } from '@/lib/model';
import { getPlannedDurationMin, getStepAppliance } from '@/lib/scheduling';
import { formatTime } from '@/lib/time';

type CourseSectionProps = {
  dinner: Dinner;
  course: Course;
  scrollRef: ScrollRef;
  onAddDish: (course: Course) => void;
  onEditCourse: (course: Course) => void;
  onShowDishActions: (dish: Dish) => void;
};

/** Uses the times that the timeline shows, which a convection oven shortens. */
function describeDishRow(dish: Dish, { helpers }: Dinner, appliances: Appliance[]): string {
  const steps = dish.steps.map((step) => ({
    ...step,
    durationMin: getPlannedDurationMin(step, getStepAppliance(step, dish, appliances)),
  }));
  const assignment = getDishAssignment(dish);
  const person =
    assignment.kind === 'shared' ? 'shared' : helpers.find(({ id }) => id === assignment.helperId)?.displayName;
  return [describeDish({ ...dish, steps }), person].filter(Boolean).join(' · ');
}

export function CourseSection({
  dinner,
  course,
  scrollRef,
  onAddDish,
  onEditCourse,
  onShowDishActions,
}: CourseSectionProps): ReactElement {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const appliances = useDinnerAppliances(dinner);
  const { editMenu } = useMenuEdits(dinner.id);
  const isAddLocked = useFeatureGate().isLocked(getAddDishFeature(dinner));
  const isEditable = isMenuEditable(dinner);
  const hasCourses = dinner.courses.length > 1;
  const dishes = getCourseDishes(dinner, course.id);

  function handleReorder(dishIds: string[]): boolean {
    editMenu((current) => reorderDishes(current, dishIds));
    return true;
  }

  const addButton = (
    <AddButton
      label="Add dish"
      accessibilityLabel={`Add dish${hasCourses ? ` to ${course.name}` : ''}${isAddLocked ? ', locked' : ''}`}
      icon={isAddLocked ? 'lock' : 'plus'}
      onPress={() => onAddDish(course)}
    />
  );

  return (
    <Section title={course.name} action={isEditable && addButton}>
      <Card isFlush>
        {hasCourses && (
          <ListRow
            icon="clock"
            tone="primary"
            title={`Served at ${formatTime(course.serveAt, hourCycle)}`}
            subtitle={dishes.length > 0 ? `${dishes.length} ${plur('dish', dishes.length)}` : 'No dishes yet'}
            accessibilityLabel={`Edit ${course.name}, served at ${formatTime(course.serveAt, hourCycle)}`}
            trailing={isEditable && <Icon name="edit" size={20} color="textSecondary" />}
            showsChevron={false}
            onPress={isEditable ? () => onEditCourse(course) : undefined}
          />
        )}
        {hasCourses && dishes.length > 0 && <Divider isInset />}
        <SortableRows
          items={dishes}
          scrollRef={scrollRef}
          onReorder={handleReorder}
          renderRow={(dish) => (
            <ListRow
              dishIcon={dish.icon}
              title={getDishName(dish)}
              subtitle={describeDishRow(dish, dinner, appliances)}
              onPress={() => router.navigate(`/dinner/${dinner.id}/dish/${dish.id}`)}
              action={
                isEditable && (
                  <DragHandle
                    accessibilityLabel={`Move or remove ${getDishName(dish)}`}
                    onPress={() => onShowDishActions(dish)}
                  />
                )
              }
            />
          )}
        />
      </Card>
    </Section>
  );
}
