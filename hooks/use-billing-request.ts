import { useStore } from 'jotai';
import { useState } from 'react';

import type { BillingResult } from '@/services/billing/billing';
import { requestEntitlement } from '@/store/entitlement';

export type BillingRequestKind = 'purchase' | 'restore';
export type BillingRequest = { kind: BillingRequestKind; status: 'running' | BillingResult['status'] };

type BillingRequestState = {
  /** The latest request, or `null` before the first. */
  request: BillingRequest | null;
  sendRequest(kind: BillingRequestKind): Promise<void>;
};

export function useBillingRequest(): BillingRequestState {
  const store = useStore();
  const [request, setRequest] = useState<BillingRequest | null>(null);

  async function sendRequest(kind: BillingRequestKind): Promise<void> {
    if (request?.status === 'running') return;
    setRequest({ kind, status: 'running' });
    const { status } = await requestEntitlement(store, kind);
    setRequest({ kind, status });
  }

  return { request, sendRequest };
}
