import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { useCreateDinner } from '@/hooks/use-create-dinner';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import type { Template } from '@/lib/catalog';
import { getTemplateFeature } from '@/lib/entitlement';

type ApplyTemplateButtonProps = Pick<ButtonProps, 'size'> & { template: Template; serveAt: number };

export function ApplyTemplateButton({ template, serveAt, size }: ApplyTemplateButtonProps): ReactElement {
  const { applyTemplate } = useCreateDinner();
  const isLocked = useFeatureGate().isLocked(getTemplateFeature(template.id));
  const label = isLocked ? 'Unlock to use' : 'Use this menu';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${template.name}`}
      icon={isLocked ? 'lock' : 'plus'}
      size={size}
      isFlexible
      onPress={() => applyTemplate(template.id, serveAt)}
    />
  );
}
