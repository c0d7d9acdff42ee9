import plur from 'plur';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { RecipeReview } from '@/hooks/use-recipe-review';
import { isStepIncomplete } from '@/lib/recipe-import';

/** Says what still needs the cook's attention. */
export function ReviewSummary({ review: { draft, stepSheet } }: { review: RecipeReview }): ReactElement | null {
  const incompleteSteps = draft.steps.filter(isStepIncomplete);
  const guessCount = draft.steps.filter((step) => step.isTimeGuessed || step.isTempGuessed).length;
  const [firstIncompleteStep] = incompleteSteps;

  if (firstIncompleteStep) {
    const isSingle = incompleteSteps.length === 1;
    return (
      <Banner
        tone="warning"
        title={isSingle ? '1 step needs your help' : `${incompleteSteps.length} steps need your help`}
        message="The recipe leaves out a time or temperature that’s too important to guess."
        actions={[
          { label: isSingle ? 'Fill it in' : 'Fill in the first', onPress: () => stepSheet.open(firstIncompleteStep) },
        ]}
      />
    );
  }
  if (guessCount > 0) {
    const title = `${guessCount} ${plur('step', guessCount)} with a guess`;
    return (
      <Banner
        tone="info"
        title={title}
        message="Where the recipe doesn’t say, the guess is marked. Tap a step to change it."
      />
    );
  }
  if (draft.steps.length === 0) return null;
  return (
    <Banner
      tone="success"
      title="Every step has its time"
      message="Look it over, then confirm to add it to the menu."
    />
  );
}
