import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { hasDishStarted, hasWaits, revertFixes } from '@/lib/editing';

/** Says what clash fixes changed in the dish and offers the way back. Renders nothing if they changed nothing. */
export function FixBanner({ draft: { dish, startedStepIds, applyEdit } }: { draft: DishDraft }): ReactElement | null {
  const sentences = [
    dish.reheat && 'It’s cooked earlier in the day, chilled and reheated.',
    dish.alternateTempF !== undefined && `It goes in the oven at ${dish.alternateTempF}°F, with its time adjusted.`,
    !dish.reheat && hasWaits(dish) && 'It’s timed around the other dishes.',
  ].filter(Boolean);
  if (sentences.length === 0 || hasDishStarted(dish, startedStepIds)) return null;

  return (
    <Banner
      tone="info"
      icon="sparkles"
      title="Changed to clear a clash"
      message={sentences.join(' ')}
      actions={[
        {
          label: 'Go back to the recipe',
          icon: 'undo',
          variant: 'outline',
          onPress: () => applyEdit(revertFixes(dish), 'Back to the recipe. The clash may return.'),
        },
      ]}
    />
  );
}
