import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { Note } from '@/components/note';
import { Screen } from '@/components/screen';
import { VStack } from '@/components/stack';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useBillingRequest } from '@/hooks/use-billing-request';
import { type ProductState, useUnlockProduct } from '@/hooks/use-unlock-product';
import { FREE_DISH_COUNT, type PaidFeature } from '@/lib/entitlement';

import { BillingNotice, describeBillingRequest, STORE_UNAVAILABLE_NOTICE } from './billing-notice';
import { FEATURE_COPY, GENERAL_PITCH } from './feature-copy';
import { FeatureList } from './feature-list';
import { UnlockHero } from './unlock-hero';

/** The Unlock screen while the app is locked, led by `feature`. */
export function UnlockOffer({ feature }: { feature: PaidFeature | null }): ReactElement {
  const { productState, reloadProduct } = useUnlockProduct();
  const { request, sendRequest } = useBillingRequest();
  const runningKind = request?.status === 'running' ? request.kind : null;
  const isUnavailable = productState.status === 'unavailable';
  const notice = describeBillingRequest(request) ?? (isUnavailable ? STORE_UNAVAILABLE_NOTICE : null);

  const restoreButton = (
    <Button
      label="Restore"
      accessibilityLabel="Restore purchase"
      variant="plain"
      size="small"
      isLoading={runningKind === 'restore'}
      isDisabled={runningKind !== null}
      onPress={() => sendRequest('restore')}
      style={styles.restoreButton}
    />
  );
  const footer = (
    <VStack isFlexible gap="sm">
      {notice ? (
        <BillingNotice notice={notice} />
      ) : (
        <Text variant="bodySmall" color="textSecondary" align="center">
          Pay once for all of it. No subscription.
        </Text>
      )}
      <Button
        {...describeMainButton(productState)}
        isLoading={productState.status === 'loading' || runningKind === 'purchase'}
        isDisabled={runningKind !== null}
        onPress={isUnavailable ? reloadProduct : () => sendRequest('purchase')}
      />
    </VStack>
  );

  return (
    <Screen title="Unlock Ovenbell" isModal actions={restoreButton} footer={footer}>
      <UnlockHero pitch={feature ? FEATURE_COPY[feature] : GENERAL_PITCH} />
      <FeatureList omittedFeature={feature} />
      <Note icon="bell">
        Always free: menus of up to {FREE_DISH_COUNT} dishes, step alarms, widgets, tips, the Day before list and
        joining someone else’s dinner.
      </Note>
    </Screen>
  );
}

function describeMainButton(productState: ProductState): Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  switch (productState.status) {
    case 'loading':
      return { label: 'Getting the price…' };
    case 'unavailable':
      return { label: 'Try again', icon: 'retry', variant: 'outline' };
    case 'available':
      return { label: `Unlock for ${productState.product.displayPrice}`, icon: 'unlock' };
  }
}

const styles = StyleSheet.create({ restoreButton: { paddingHorizontal: SPACING.xs } });
