import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { LockBadge } from '@/components/unlock/lock-badge';
import { SPACING } from '@/constants/layout';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import type { Dinner } from '@/lib/model';

/** Shopping and Share. A helper's copy holds only part of the ingredients, so it has no shopping list. */
export function HeaderActions({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  const { isLocked, runIfUnlocked } = useFeatureGate();
  return (
    <>
      {!dinner.membership && (
        <View>
          <IconButton
            icon="basket"
            accessibilityLabel={isLocked('shoppingList') ? 'Shopping list, locked' : 'Shopping list'}
            onPress={() => runIfUnlocked('shoppingList', () => router.navigate(`/dinner/${dinner.id}/shopping`))}
          />
          <View style={styles.lock}>
            <LockBadge feature="shoppingList" isCompact />
          </View>
        </View>
      )}
      <IconButton
        icon="share"
        accessibilityLabel="Share"
        onPress={() => router.navigate(`/dinner/${dinner.id}/share`)}
      />
    </>
  );
}

function getCookLabel({ status, membership }: Dinner): string {
  if (status === 'cooking') return 'Back to cooking';
  return membership ? 'Open Cook Mode' : 'Start cooking';
}

type MainActionsProps = { dinner: Dinner; isInHeader: boolean; onCook: () => void };

/** Day before, and the way into Cook Mode. */
export function MainActions({ dinner, isInHeader, onCook }: MainActionsProps): ReactElement {
  const router = useRouter();
  const showsIcons = !useIsCompactLayout();
  const buttonProps = { size: isInHeader || !showsIcons ? 'small' : 'medium', isFlexible: !isInHeader } as const;
  return (
    <>
      <Button
        {...buttonProps}
        label="Day before"
        icon={showsIcons ? 'moon' : undefined}
        variant="outline"
        style={styles.button}
        onPress={() => router.navigate(`/dinner/${dinner.id}/day-before`)}
      />
      <Button
        {...buttonProps}
        label={getCookLabel(dinner)}
        icon={showsIcons ? 'play' : undefined}
        style={styles.button}
        onPress={onCook}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: 3, right: -3, pointerEvents: 'none' },
  button: { paddingHorizontal: SPACING.lg },
});
