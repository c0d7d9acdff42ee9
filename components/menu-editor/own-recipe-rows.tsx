import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { PaidRow } from '@/components/editing/paid-row';
import { RowGroup } from '@/components/row-group';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { SheetController } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import { findDishLimitRefusal } from '@/lib/editing';
import type { PaidFeature } from '@/lib/entitlement';
import type { Dinner } from '@/lib/model';

type OwnRecipeRowsProps = { controller: SheetController; dinner: Dinner; courseId: string };

export function OwnRecipeRows({ controller, dinner, courseId }: OwnRecipeRowsProps): ReactElement {
  const router = useRouter();
  const { showToast } = useToast();
  const { runIfUnlocked } = useFeatureGate();

  function openEditor(feature: PaidFeature, href: Href): void {
    const refusal = findDishLimitRefusal(dinner);
    controller.close(() => (refusal ? showToast(refusal) : runIfUnlocked(feature, () => router.navigate(href))));
  }

  return (
    <RowGroup>
      <PaidRow
        feature="customDishes"
        icon="edit"
        title="Write your own"
        onPress={() => openEditor('customDishes', `/dinner/${dinner.id}/dish/new?courseId=${courseId}`)}
      />
      <PaidRow
        feature="recipeImport"
        icon="link"
        title="Import a recipe"
        onPress={() => openEditor('recipeImport', `/dinner/${dinner.id}/import?courseId=${courseId}`)}
      />
    </RowGroup>
  );
}
