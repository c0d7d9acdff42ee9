import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { ActionMenuSheet } from '@/components/sheets';
import { usePlanCopy } from '@/hooks/use-plan-copy';
import { useSheet } from '@/hooks/use-sheet';

/** Prompts the host after a change that a sent copy lacks. */
export function CopyUpdateBanner({ dinnerId }: { dinnerId: string }): ReactElement {
  const { sendCopy, forgetCopy } = usePlanCopy(dinnerId);
  const formatSheet = useSheet();
  return (
    <>
      <Banner
        tone="warning"
        icon="copy"
        title="Your helpers’ copy is out of date"
        message="The plan has changed since you sent it, and their alarms haven’t."
        actions={[{ label: 'Send an update', icon: 'share', onPress: () => formatSheet.open() }]}
      />
      <ActionMenuSheet
        controller={formatSheet}
        title="Send an update"
        actions={[
          {
            label: 'As a link',
            subtitle: 'For email and most chat apps',
            icon: 'link',
            onPress: () => sendCopy('link'),
          },
          {
            label: 'As a file',
            subtitle: 'If a long link gets cut off',
            icon: 'text',
            onPress: () => sendCopy('file'),
          },
          { label: 'Stop reminding me', subtitle: 'No one is using the copy', icon: 'bellOff', onPress: forgetCopy },
        ]}
      />
    </>
  );
}
