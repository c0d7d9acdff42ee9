import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SpringPressable } from '@/components/spring-pressable';
import { HStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import type { Template } from '@/lib/catalog';
import { getTemplateServeAt } from '@/lib/dinner-list';
import { formatShortDate } from '@/lib/time';

import { ApplyTemplateButton } from './apply-template-button';
import { TemplateSummary } from './template-summary';

export function TemplateCard({ template }: { template: Template }): ReactElement {
  const router = useRouter();
  const serveAt = getTemplateServeAt(template.id, useSettings().appliances, useNow('minute'));
  const dateText = formatShortDate(serveAt);
  const openPreview = (): void => router.navigate(`/template/${template.id}`);

  return (
    <Card isFlush style={styles.card}>
      <SpringPressable
        accessibilityLabel={`${template.name}, ${dateText}, ${template.description}`}
        onPress={openPreview}
      >
        <TemplateSummary template={template} dateText={dateText} />
      </SpringPressable>
      <HStack isWrapping style={styles.actions}>
        <Button
          label="Preview"
          accessibilityLabel={`Preview ${template.name}`}
          variant="outline"
          size="small"
          isFlexible
          onPress={openPreview}
        />
        <ApplyTemplateButton template={template} serveAt={serveAt} size="small" />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The basis puts two cards on a row of a tablet and one on a row of a phone.
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280, justifyContent: 'space-between' },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
