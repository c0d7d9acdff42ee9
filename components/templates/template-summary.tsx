import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { TemplateCover } from '@/components/illustrations';
import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import { LockBadge } from '@/components/unlock/lock-badge';
import { RAISED_BORDER, SPACING } from '@/constants/layout';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useTheme } from '@/hooks/use-theme';
import type { Template } from '@/lib/catalog';
import { describeMenuSize } from '@/lib/dinner-list';
import { getTemplateFeature } from '@/lib/entitlement';

type TemplateSummaryProps = { template: Template; dateText?: string };

/** The cover, name and description, for a flush `Card`. */
export function TemplateSummary({ template, dateText }: TemplateSummaryProps): ReactElement {
  const { colors } = useTheme();
  const { isUnlocked } = useFeatureGate();
  const feature = getTemplateFeature(template.id);
  const sizeText = describeMenuSize(template.guests, template.dishKeys.length);

  return (
    <View>
      <TemplateCover templateId={template.id} height={128} />
      <VStack gap="xs" style={[styles.body, { borderColor: colors.outline }]}>
        <HStack justify="space-between" isWrapping>
          <Text variant="heading">{template.name}</Text>
          <LockBadge feature={feature} />
          {!isUnlocked && !feature && <Badge label="Free" icon="check" tone="success" />}
        </HStack>
        <Overline>{dateText ? `${dateText} · ${sizeText}` : sizeText}</Overline>
        <Text variant="bodySmall" color="textSecondary">
          {template.description}
        </Text>
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: RAISED_BORDER.borderWidth },
});
