import type { ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { CourseSheet } from '@/components/editing/course-sheet';
import { NameSheet } from '@/components/editing/name-sheet';
import { PaidRow } from '@/components/editing/paid-row';
import { EmptyView } from '@/components/empty-view';
import { IconButton } from '@/components/icon-button';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SyncStatus } from '@/components/sharing/sync-status';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useGuestScaling } from '@/hooks/use-guest-scaling';
import { useMenuEdits } from '@/hooks/use-menu-edits';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import { acceptEdit, findCourseLimitRefusal, isMenuEditable, renameDinner, sortCourses } from '@/lib/editing';
import type { Course, Dish } from '@/lib/model';

import { AddDishSheet } from './add-dish-sheet';
import { CourseSection } from './course-section';
import { DinnerActions } from './dinner-actions';
import { DishActionsSheet } from './dish-actions-sheet';
import { HelpersSection } from './helpers-section';
import { LateStartNotice } from './late-start-notice';
import { MenuFooter } from './menu-footer';
import { PlanSummary } from './plan-summary';
import { RoastChoiceBanner } from './roast-choice-banner';
import { ServingCards } from './serving-cards';
import { StatusBanner } from './status-banner';

export function MenuEditorScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const scaling = useGuestScaling(dinner);
  const { showToast } = useToast();
  const { runIfUnlocked } = useFeatureGate();
  const { tryMenuEdit } = useMenuEdits(dinner.id);
  const actionsSheet = useSheet();
  const renameSheet = useSheet();
  const addDishSheet = useSheet<Course>();
  const courseSheet = useSheet<Course | undefined>();
  const dishSheet = useSheet<Dish>();
  const isEditable = isMenuEditable(dinner);
  const hasDishes = dinner.dishes.length > 0;
  const [mainCourse] = dinner.courses;
  const isEmpty = !hasDishes && dinner.courses.length === 1;

  function openNewCourse(): void {
    const refusal = findCourseLimitRefusal(dinner);
    if (refusal) showToast(refusal);
    else runIfUnlocked('courses', () => courseSheet.open(undefined));
  }

  return (
    <Screen
      title={dinner.name}
      scrollRef={scrollRef}
      actions={<IconButton icon="more" accessibilityLabel="Dinner options" onPress={() => actionsSheet.open()} />}
      footer={hasDishes && <MenuFooter dinner={dinner} plan={plan} />}
    >
      <SyncStatus dinner={dinner} />
      <StatusBanner dinner={dinner} />
      <ServingCards dinner={dinner} plan={plan} onGuestCountChange={scaling.setGuestCount} />
      {isEditable && hasDishes && <LateStartNotice dinner={dinner} plan={plan} />}
      {scaling.roastChoices.map((choice) => (
        <RoastChoiceBanner key={choice.dish.id} choice={choice} guests={dinner.guests} scaling={scaling} />
      ))}
      {isEmpty && mainCourse ? (
        <EmptyView
          illustration="emptyMenu"
          title={isEditable ? 'What’s on the menu?' : 'Nothing on the menu'}
          message="Add the roast, then the sides. Ovenbell works out when to start each one."
          actions={
            isEditable ? [{ label: 'Add dish', icon: 'plus', onPress: () => addDishSheet.open(mainCourse) }] : []
          }
        />
      ) : (
        sortCourses(dinner).map((course) => (
          <CourseSection
            key={course.id}
            dinner={dinner}
            course={course}
            scrollRef={scrollRef}
            onAddDish={addDishSheet.open}
            onEditCourse={courseSheet.open}
            onShowDishActions={dishSheet.open}
          />
        ))
      )}
      {isEditable && !isEmpty && (
        <>
          <PlanSummary dinner={dinner} plan={plan} />
          <RowGroup>
            <PaidRow
              feature="courses"
              icon="courses"
              title="Add a course"
              subtitle="With its own serving time"
              onPress={openNewCourse}
            />
          </RowGroup>
          <HelpersSection dinner={dinner} />
        </>
      )}

      <DinnerActions controller={actionsSheet} dinner={dinner} onRename={() => renameSheet.open()} />
      {renameSheet.isVisible && (
        <NameSheet
          controller={renameSheet}
          title="Rename dinner"
          label="Dinner name"
          initialName={dinner.name}
          submitLabel="Save name"
          onSubmit={(name) => tryMenuEdit((current) => acceptEdit(renameDinner(current, name)))}
        />
      )}
      {addDishSheet.isVisible && addDishSheet.value && (
        <AddDishSheet controller={addDishSheet} dinner={dinner} course={addDishSheet.value} />
      )}
      {courseSheet.isVisible && <CourseSheet controller={courseSheet} dinner={dinner} course={courseSheet.value} />}
      {dishSheet.value && (
        <DishActionsSheet controller={dishSheet} dinner={dinner} plan={plan} dish={dishSheet.value} />
      )}
    </Screen>
  );
}
