import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { IconName } from '@/components/icon';
import { Note } from '@/components/note';
import type { ColorName } from '@/constants/colors';
import type { BillingRequest } from '@/hooks/use-billing-request';

type Notice = { icon: IconName; color: ColorName; message: string };

const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

export const STORE_UNAVAILABLE_NOTICE: Notice = {
  icon: 'offline',
  color: 'warning',
  message: `Can’t reach ${STORE_NAME}. Check your connection and that you’re signed in.`,
};

/** Returns `null` while there is no result to report. */
export function describeBillingRequest(request: BillingRequest | null): Notice | null {
  if (!request) return null;
  const isRestore = request.kind === 'restore';
  switch (request.status) {
    case 'running':
      return null;
    case 'purchased':
      return { icon: 'checkCircle', color: 'success', message: 'Your purchase is restored.' };
    case 'pending':
      return {
        icon: 'hourglass',
        color: 'info',
        message: 'Your payment is waiting for approval. Ovenbell unlocks by itself once it goes through.',
      };
    case 'cancelled':
      return {
        icon: 'info',
        color: 'text',
        message: isRestore ? 'Restore canceled.' : 'Purchase canceled. You weren’t charged.',
      };
    case 'notPurchased':
      return {
        icon: 'search',
        color: 'text',
        message: `No purchase found. Check that ${STORE_NAME} is signed in to the account you bought with.`,
      };
    case 'error':
      return {
        icon: 'alert',
        color: 'danger',
        message: isRestore
          ? `Couldn’t check with ${STORE_NAME}. Check your connection and try again.`
          : 'The purchase didn’t finish. Try again, or tap Restore if you were charged.',
      };
  }
}

export function BillingNotice({ notice: { icon, color, message } }: { notice: Notice }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Note icon={icon} color={color}>
      {message}
    </Note>
  );
}
