import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Section } from '@/components/section-heading';
import { HStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { useCookActions } from '@/hooks/use-cook-actions';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import { useToast } from '@/hooks/use-toast';
import { isCheckDue } from '@/lib/cooking';
import type { Dinner, PlanStep } from '@/lib/model';

const EXTENSIONS_MIN = [5, 10, 15];

type ExtensionButtonsProps = { dinner: Dinner; check: PlanStep; now: number };

/** More time for a thermometer check. A helper is sent to the host, who alone changes the plan. */
export function ExtensionButtons({ dinner, check, now }: ExtensionButtonsProps): ReactElement {
  const { addTime } = useCookActions(dinner.id);
  const { showToast } = useToast();
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();
  if (dinner.membership) return <Note icon="info">Not there yet? Keep cooking, and ask your host to add time.</Note>;

  function extendCheck(minutes: number): void {
    addTime(check, minutes);
    showToast({ message: `Added ${minutes} min. Check again at the alarm.` });
  }

  return (
    <Section title={isCheckDue(check, now) ? 'Not there yet?' : 'Need even longer?'}>
      <HStack isWrapping>
        {EXTENSIONS_MIN.map((minutes) => (
          <Button
            key={minutes}
            label={`+${minutes} min`}
            variant="outline"
            size={isCompact || isShort ? 'medium' : 'large'}
            isFlexible
            style={styles.button}
            onPress={() => extendCheck(minutes)}
          />
        ))}
      </HStack>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.sm } });
