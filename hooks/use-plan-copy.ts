import { useStore } from 'jotai';

import { forgetCopy, sendCopy, type CopyFormat } from '@/store/sharing/hosting';

import { useToast } from './use-toast';

const FAILURE_MESSAGES = {
  failed: 'Couldn’t send the copy. Try again.',
  tooLarge: 'This plan is too large to send. Remove a few dishes or steps.',
};

type PlanCopy = { sendCopy(format: CopyFormat): Promise<void>; forgetCopy(): void };

export function usePlanCopy(dinnerId: string): PlanCopy {
  const store = useStore();
  const { showToast } = useToast();
  return {
    async sendCopy(format) {
      const { status } = await sendCopy(store, dinnerId, format);
      if (status !== 'presented') showToast({ message: FAILURE_MESSAGES[status] });
    },
    forgetCopy: () => forgetCopy(store, dinnerId),
  };
}
