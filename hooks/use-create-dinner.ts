import { useNavigation, useRouter } from 'expo-router';

import { createDinnerFromTemplate } from '@/lib/catalog';
import { getMainOvenId } from '@/lib/dinner-list';
import { getTemplateFeature } from '@/lib/entitlement';
import { createDinner, type Dinner, type TemplateId } from '@/lib/model';

import { useDinnerActions } from './use-dinner-actions';
import { useFeatureGate } from './use-feature-gate';
import { useServices } from './use-services';
import { useSettings } from './use-settings';

type DinnerCreation = {
  createBlankDinner(name: string, serveAt: number): void;
  /** Opens Unlock first if the template is locked. */
  applyTemplate(templateId: TemplateId, serveAt: number): void;
};

/** Each function stores a new dinner and opens its Menu Editor, from which Back leads to Dinners. */
export function useCreateDinner(): DinnerCreation {
  const router = useRouter();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { appliances } = useSettings();
  const { addDinner } = useDinnerActions();
  const { runIfUnlocked } = useFeatureGate();

  function openNewDinner(dinner: Dinner): void {
    // A second tap during the screen transition must not store a second dinner.
    if (!navigation.isFocused() || addDinner(dinner).status === 'refused') return;
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
    router.push(`/dinner/${dinner.id}`);
  }

  return {
    createBlankDinner: (name, serveAt) => openNewDinner(createDinner({ name, serveAt, createId })),
    applyTemplate: (templateId, serveAt) =>
      runIfUnlocked(getTemplateFeature(templateId), () =>
        openNewDinner(createDinnerFromTemplate(templateId, { serveAt, ovenId: getMainOvenId(appliances), createId }))
      ),
  };
}
