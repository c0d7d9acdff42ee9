import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenPadding } from '@/components/screen';
import { HStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { useCookLayout } from '@/hooks/use-cook-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';

type CookPanesProps = {
  /** Leads the scrolling content. */
  notice: ReactNode;
  stage: ReactNode;
  details: ReactNode;
  /** When it changes, the content scrolls back to the top. */
  scrollResetKey: string;
};

/** The body of Cook Mode: one column on a phone, and otherwise `stage` beside `details`, each scrolling alone. */
export function CookPanes({ notice, stage, details, scrollResetKey }: CookPanesProps): ReactElement {
  const { paddingLeft, paddingRight, paddingTop } = useScreenPadding();
  const { hasTwoPanes } = useCookLayout();
  const isShort = useIsShortLayout();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [scrollResetKey]);

  return (
    <HStack isFlexible align="stretch" gap="xl">
      {hasTwoPanes && (
        <ScrollView
          style={isShort ? styles.shortStagePane : styles.pane}
          contentContainerStyle={[styles.stage, { paddingLeft, paddingTop }]}
        >
          {stage}
        </ScrollView>
      )}
      <ScrollView
        ref={scrollRef}
        style={styles.pane}
        contentContainerStyle={[
          styles.details,
          { paddingLeft: hasTwoPanes ? 0 : paddingLeft, paddingRight, paddingTop },
        ]}
      >
        {notice}
        {!hasTwoPanes && stage}
        {details}
      </ScrollView>
    </HStack>
  );
}

const styles = StyleSheet.create({
  pane: { flexBasis: 0, flexGrow: 1 },
  shortStagePane: { flexBasis: 0, flexGrow: 1.4 },
  stage: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.lg },
  details: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.lg },
});
