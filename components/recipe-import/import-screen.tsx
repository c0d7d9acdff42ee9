import { useState, type ReactElement } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { DiscardEditsSheet } from '@/components/sheets';
import { PaidRoute } from '@/components/unlock/paid-route';
import { useRecipeSource } from '@/hooks/use-recipe-source';
import { useUnsavedEditsGuard } from '@/hooks/use-unsaved-edits-guard';
import { isMenuEditable } from '@/lib/editing';
import type { Dinner } from '@/lib/model';
import type { RecipeDraft } from '@/lib/recipe-import';

import { ReviewView } from './review-view';
import { SourceView } from './source-view';

function ImportFlow({ dinner }: { dinner: Dinner }): ReactElement {
  const [draft, setDraft] = useState<RecipeDraft | null>(null);
  const source = useRecipeSource(dinner.guests, setDraft);
  const guard = useUnsavedEditsGuard(draft !== null || source.inputs.text.trim() !== '');
  return (
    <>
      {draft ? (
        <ReviewView dinner={dinner} initialDraft={draft} guard={guard} onStartOver={() => setDraft(null)} />
      ) : (
        <SourceView source={source} backHref={`/dinner/${dinner.id}`} />
      )}
      <DiscardEditsSheet guard={guard} />
    </>
  );
}

export function ImportScreen({ dinner }: DinnerScreenProps): ReactElement {
  if (!isMenuEditable(dinner)) {
    const message = dinner.membership ? 'Only the host can add dishes to this dinner.' : 'This dinner has been served.';
    return (
      <Screen title="Import a recipe" backHref={`/dinner/${dinner.id}`}>
        <EmptyView illustration="recipe" title="The menu can’t be changed" message={message} />
      </Screen>
    );
  }
  return (
    <PaidRoute feature="recipeImport">
      <ImportFlow dinner={dinner} />
    </PaidRoute>
  );
}
