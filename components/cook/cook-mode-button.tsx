import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import type { Dinner } from '@/lib/model';

const ACCESSIBILITY_LABEL = 'Back to cooking';

/** For the header of a dinner's other screens. Renders nothing unless the dinner is being cooked. */
export function CookModeButton({ dinner }: { dinner: Dinner }): ReactElement | null {
  const router = useRouter();
  const isCompact = useIsCompactLayout();
  if (dinner.status !== 'cooking') return null;

  function openCookMode(): void {
    router.dismissTo(`/dinner/${dinner.id}/cook`);
  }

  return isCompact ? (
    <IconButton icon="bellRing" color="accent" accessibilityLabel={ACCESSIBILITY_LABEL} onPress={openCookMode} />
  ) : (
    <Button
      label="Cooking"
      icon="bellRing"
      size="small"
      accessibilityLabel={ACCESSIBILITY_LABEL}
      onPress={openCookMode}
    />
  );
}
