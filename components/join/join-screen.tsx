import { useRouter } from 'expo-router';
import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';

import { useInviteOpener } from '@/hooks/use-invite-opener';
import { useToast } from '@/hooks/use-toast';
import type { Helper } from '@/lib/model';
import { getJoinedDinnerId } from '@/lib/sharing';
import { joinDinner } from '@/store/sharing/joining';

import { HelperPicker } from './helper-picker';
import { InviteForm } from './invite-form';
import { JoinedView } from './joined-view';

/** The live invite or the copy that opened the app, if any. */
type JoinScreenProps = { inviteUrl?: string; copyLink?: string };

export function JoinScreen({ inviteUrl, copyLink }: JoinScreenProps): ReactElement {
  const store = useStore();
  const router = useRouter();
  const { showToast } = useToast();
  const { state, openText, openFile, reset } = useInviteOpener(copyLink ?? inviteUrl);
  // Only a live invite can succeed on a second try.
  const [text, setText] = useState(inviteUrl ?? '');
  const [joinedHelper, setJoinedHelper] = useState<Helper>();

  if (state.status !== 'opened') {
    return (
      <InviteForm
        state={state}
        text={text}
        onChangeText={setText}
        onSubmit={() => openText(text)}
        onOpenFile={openFile}
      />
    );
  }

  const dinnerId = getJoinedDinnerId(state.plan.dinner.id);
  if (joinedHelper) return <JoinedView dinnerId={dinnerId} helper={joinedHelper} />;

  const joinAsHelper = (helper: Helper): void => {
    if (joinDinner(store, state, helper.id).status === 'refused') return;
    if (helper.id !== state.currentHelperId) return setJoinedHelper(helper);
    router.dismissTo(`/dinner/${dinnerId}/timeline`);
    showToast({ message: 'Your plan and alarms are up to date.' });
  };
  return <HelperPicker invite={state} onJoin={joinAsHelper} onCancel={reset} />;
}
