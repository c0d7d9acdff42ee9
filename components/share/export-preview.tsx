import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { HStack, VStack } from '@/components/stack';
import { Text } from '@/components/text';
import type { PlanExport } from '@/hooks/use-plan-export';

import { PagePreview } from './page-preview';
import { TextPreview } from './text-preview';

type ExportPreviewProps = { planExport: PlanExport };

function describeFormat({ format, pages }: PlanExport): string {
  if (format === 'text') return 'Plain text to paste into a message or a note.';
  if (format === 'pdf')
    return `${pages.length > 1 ? `${pages.length} Letter pages` : 'One Letter page'} for the fridge.`;
  return pages.length > 1
    ? `This plan fills ${pages.length} images. Share each one, or choose PDF to send it all at once.`
    : 'One picture for the family chat.';
}

function PageSelector({ planExport: { pages, pageIndex, status, selectPage } }: ExportPreviewProps): ReactElement {
  return (
    <HStack justify="space-between">
      <IconButton
        icon="back"
        accessibilityLabel="Previous page"
        isDisabled={status === 'busy' || pageIndex === 0}
        onPress={() => selectPage(pageIndex - 1)}
      />
      <Text weight="bold" isTabular aria-live="polite">{`${pageIndex + 1} of ${pages.length}`}</Text>
      <IconButton
        icon="chevronRight"
        accessibilityLabel="Next page"
        isDisabled={status === 'busy' || pageIndex === pages.length - 1}
        onPress={() => selectPage(pageIndex + 1)}
      />
    </HStack>
  );
}

export function ExportPreview({ planExport }: ExportPreviewProps): ReactElement {
  const { format, model, pages, pageIndex, pageRef, text } = planExport;
  const [isZoomed, setIsZoomed] = useState(false);
  const page = pages[pageIndex];
  const description = (
    <VStack isFlexible>
      <Text variant="bodySmall" color="textSecondary">
        {describeFormat(planExport)}
      </Text>
    </VStack>
  );

  if (format === 'text' || !page) {
    return (
      <VStack gap="md">
        <HStack>{description}</HStack>
        <TextPreview text={text} />
      </VStack>
    );
  }
  return (
    <VStack gap="xs">
      <HStack>
        {description}
        <Button
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="plain"
          size="small"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </HStack>
      {pages.length > 1 && <PageSelector planExport={planExport} />}
      <PagePreview model={model} page={page} format={format} pageRef={pageRef} isZoomed={isZoomed} />
    </VStack>
  );
}
