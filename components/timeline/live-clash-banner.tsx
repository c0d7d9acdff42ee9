import type { ReactElement } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { useOpenClashes } from '@/hooks/use-open-clashes';
import { useSheet } from '@/hooks/use-sheet';

import { ClashBanner } from './clash-banner';
import { FixSheet } from './fix-sheet';

/** The next clash of any kind, with its fix. Renders nothing when there is none, and on a helper's copy. */
export function LiveClashBanner({ dinner, plan }: DinnerScreenProps): ReactElement {
  const { clashes } = useOpenClashes(dinner, plan);
  const fixSheet = useSheet();
  const [clash] = [...clashes].sort((a, b) => a.windowStart - b.windowStart);
  return (
    <>
      {clash && <ClashBanner dinner={dinner} plan={plan} clash={clash} onFixEverything={() => fixSheet.open()} />}
      {fixSheet.isVisible && <FixSheet controller={fixSheet} dinner={dinner} />}
    </>
  );
}
