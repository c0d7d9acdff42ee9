import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useDuplicateDinner } from '@/hooks/use-duplicate-dinner';
import type { Dinner } from '@/lib/model';

/** Says why some or all of the menu cannot be changed. Renders nothing for the cook's own draft. */
export function StatusBanner({ dinner }: { dinner: Dinner }): ReactElement | null {
  const router = useRouter();
  const duplicateDinner = useDuplicateDinner();

  if (dinner.membership) {
    return (
      <Banner
        tone="info"
        icon="users"
        title="You’re helping with this dinner"
        message="Only the host can change the menu."
      />
    );
  }
  if (dinner.status === 'done') {
    return (
      <Banner
        tone="success"
        title="This dinner has been served"
        message="Make a copy to change the menu and cook it again."
        actions={[{ label: 'Cook it again', icon: 'copy', onPress: () => duplicateDinner(dinner) }]}
      />
    );
  }
  if (dinner.status !== 'cooking') return null;
  return (
    <Banner
      tone="info"
      icon="flame"
      title="You’re cooking this dinner"
      message="Steps that have started stay put. You can still change the rest."
      actions={[{ label: 'Open Cook Mode', onPress: () => router.navigate(`/dinner/${dinner.id}/cook`) }]}
    />
  );
}
