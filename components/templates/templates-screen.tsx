import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { HStack } from '@/components/stack';
import { Text } from '@/components/text';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useNow } from '@/hooks/use-now';
import { sortTemplates } from '@/lib/dinner-list';

import { TemplateCard } from './template-card';

export function TemplatesScreen(): ReactElement {
  const templates = sortTemplates(useFeatureGate().isUnlocked, useNow('minute'));

  return (
    <Screen title="Templates" icon="templates">
      <Text color="textSecondary">Whole menus for one cook and one oven. Change anything you like.</Text>
      <HStack gap="gutter" align="stretch" isWrapping>
        {templates.map((template) => (
          <TemplateCard key={template.id} template={template} />
        ))}
      </HStack>
    </Screen>
  );
}
