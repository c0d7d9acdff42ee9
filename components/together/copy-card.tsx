import type { ReactElement } from 'react';

import type { HostedShareView } from '@/hooks/use-hosted-share';
import { usePlanCopy } from '@/hooks/use-plan-copy';
import { useServices } from '@/hooks/use-services';

import { ShareCard } from './share-card';

type CopyCardProps = { dinnerId: string; copyStatus: HostedShareView['copyStatus'] };

export function CopyCard({ dinnerId, copyStatus }: CopyCardProps): ReactElement {
  const { isLiveSupported } = useServices().planShare;
  const { sendCopy } = usePlanCopy(dinnerId);
  const audience = isLiveSupported ? 'For Android phones, or without iCloud' : 'For any phone with Ovenbell';
  const variant = isLiveSupported ? 'outline' : 'primary';
  return (
    <ShareCard
      icon="copy"
      title="Send a copy"
      subtitle={copyStatus === 'current' ? 'The last copy you sent is up to date' : audience}
      message="A copy doesn’t update by itself, so we’ll remind you to send a new one after a change. Their steps ring on their phone, and still on yours."
      actions={[
        { label: 'Send a link', icon: 'link', variant, onPress: () => sendCopy('link') },
        { label: 'Send a file', icon: 'text', variant: 'outline', onPress: () => sendCopy('file') },
      ]}
    />
  );
}
