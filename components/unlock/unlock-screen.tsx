import { useStore } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useGoBack } from '@/hooks/use-go-back';
import type { PaidFeature } from '@/lib/entitlement';
import { settleBlockedAction } from '@/store/entitlement';

import type { Pitch } from './feature-copy';
import { FeatureList } from './feature-list';
import { UnlockHero } from './unlock-hero';
import { UnlockOffer } from './unlock-offer';

const THANK_YOU_PITCH: Pitch = {
  icon: 'check',
  title: 'Thank you',
  headline: 'Everything’s unlocked',
  detail: 'Yours for this dinner and all the rest.',
};

export function UnlockScreen({ feature }: { feature: PaidFeature | null }): ReactElement {
  const store = useStore();
  const { isUnlocked } = useFeatureGate();

  // Settling on unmount covers Continue, the close button and the back gesture, and lets the action navigate.
  useEffect(() => () => settleBlockedAction(store), [store]);

  return isUnlocked ? <UnlockConfirmation /> : <UnlockOffer feature={feature} />;
}

function UnlockConfirmation(): ReactElement {
  const goBack = useGoBack();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(THANK_YOU_PITCH.headline);
  }, []);

  return (
    <Screen title="Ovenbell unlocked" isModal footer={<Button label="Continue" isFlexible onPress={goBack} />}>
      <UnlockHero pitch={THANK_YOU_PITCH} />
      <FeatureList />
    </Screen>
  );
}
