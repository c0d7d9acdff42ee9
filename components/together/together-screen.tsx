import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { CookModeButton } from '@/components/cook/cook-mode-button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { HelpersSection } from '@/components/menu-editor/helpers-section';
import { Note } from '@/components/note';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section-heading';
import { CopyUpdateBanner } from '@/components/sharing/copy-update-banner';
import { SyncStatus } from '@/components/sharing/sync-status';
import { PaidRoute } from '@/components/unlock/paid-route';
import { useHostedShare } from '@/hooks/use-hosted-share';
import { useServices } from '@/hooks/use-services';
import type { Dinner } from '@/lib/model';

import { AssignmentsSection } from './assignments-section';
import { CopyCard } from './copy-card';
import { LiveCard } from './live-card';
import { TogetherIntro } from './together-intro';

function HelperView({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  return (
    <>
      <SyncStatus dinner={dinner} />
      <EmptyView
        illustration="together"
        title="You’re a helper here"
        message="Only the host can invite people and hand out steps."
        actions={[{ label: 'See my steps', onPress: () => router.replace(`/dinner/${dinner.id}/timeline`) }]}
      />
    </>
  );
}

function HostView({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  const { isLiveSupported } = useServices().planShare;
  const share = useHostedShare(dinner);
  const hasHelpers = dinner.helpers.length > 0;

  if (dinner.dishes.length === 0 && !share.live) {
    return (
      <EmptyView
        illustration="emptyMenu"
        title="Nothing to share yet"
        message="Add a few dishes, then come back to hand some of them to your helpers."
        actions={[{ label: 'Go to the menu', onPress: () => router.dismissTo(`/dinner/${dinner.id}`) }]}
      />
    );
  }
  return (
    <>
      {share.copyStatus === 'outdated' ? <CopyUpdateBanner dinnerId={dinner.id} /> : <TogetherIntro />}
      <HelpersSection dinner={dinner} />
      {hasHelpers || share.live ? (
        <Section title="Invite them">
          {isLiveSupported && <LiveCard dinner={dinner} share={share} />}
          <CopyCard dinnerId={dinner.id} copyStatus={share.copyStatus} />
        </Section>
      ) : (
        <Note>Start by adding your helpers. Then you can hand out dishes and invite them.</Note>
      )}
      {hasHelpers && dinner.dishes.length > 0 && dinner.status !== 'done' && <AssignmentsSection dinner={dinner} />}
    </>
  );
}

export function TogetherScreen({ dinner }: DinnerScreenProps): ReactElement {
  return (
    <PaidRoute feature="cookTogether" dinner={dinner}>
      <Screen title="Cook together" backHref={`/dinner/${dinner.id}`} actions={<CookModeButton dinner={dinner} />}>
        {dinner.membership ? <HelperView dinner={dinner} /> : <HostView dinner={dinner} />}
      </Screen>
    </PaidRoute>
  );
}
