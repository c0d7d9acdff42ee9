import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { MAX_INVITE_TEXT_LENGTH } from '@/lib/sharing';
import { openInvite, type OpenResult } from '@/store/sharing/joining';

import { useServices } from './use-services';

export type InviteState = { status: 'idle' | 'opening' } | OpenResult;

type InviteOpener = { state: InviteState; openText(text: string): void; openFile(): Promise<void>; reset(): void };

/** Opens `initialText` at once, as it comes from a tapped link. */
export function useInviteOpener(initialText: string | undefined): InviteOpener {
  const store = useStore();
  const { textFiles } = useServices();
  // An object, so that opening the same text again is a new request.
  const [request, setRequest] = useState(initialText ? { text: initialText } : null);
  const [state, setState] = useState<InviteState>({ status: request ? 'opening' : 'idle' });

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    void openInvite(store, request.text).then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
    };
  }, [store, request]);

  function openText(text: string): void {
    setState({ status: 'opening' });
    setRequest({ text });
  }

  return {
    state,
    openText,
    async openFile() {
      const picked = await textFiles.pickFile(MAX_INVITE_TEXT_LENGTH);
      if (picked.status === 'picked') openText(picked.text);
      else if (picked.status === 'tooLarge') setState({ status: 'failed', reason: 'notAnInvite' });
      else if (picked.status === 'failed') setState({ status: 'failed', reason: 'unreadableFile' });
    },
    reset() {
      setState({ status: 'idle' });
      setRequest(null);
    },
  };
}
