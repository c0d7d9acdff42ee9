import type { ReactElement, ReactNode } from 'react';

import { HStack, VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import type { ColorName } from '@/constants/colors';
import { CHROME_MAX_SCALE, type TextVariant } from '@/constants/fonts';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

const TITLE_VARIANTS: TextVariant[] = ['displaySmall', 'title', 'heading', 'subheading'];
/** A longer title is set one size smaller, so that the gauge stays on screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

type StepStageProps = { label: string; labelColor?: ColorName; title: string; children: ReactNode };

/** The part of Cook Mode that is read from a distance: a headline and its gauge, side by side in a short window. */
export function StepStage({ label, labelColor, title, children }: StepStageProps): ReactElement {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const isCompact = useIsCompactLayout();
  const largestIndex = isShort || isCompact ? 2 : isWide ? 0 : 1;
  const align = isShort ? 'left' : 'center';
  const scaleLimit = isShort ? { maxFontSizeMultiplier: CHROME_MAX_SCALE } : {};
  const headline = (
    <VStack gap="xs" isFlexible={isShort}>
      <Overline align={align} color={labelColor} {...scaleLimit}>
        {label}
      </Overline>
      <Text
        role="heading"
        variant={TITLE_VARIANTS[largestIndex + (title.length > MAX_LARGE_TITLE_LENGTH ? 1 : 0)]}
        align={align}
        {...scaleLimit}
      >
        {title}
      </Text>
    </VStack>
  );

  return isShort ? (
    <HStack gap="lg">
      {children}
      {headline}
    </HStack>
  ) : (
    <VStack gap={isWide ? 'xl' : 'md'}>
      {headline}
      {children}
    </VStack>
  );
}
