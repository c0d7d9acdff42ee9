import { useEffect, useState } from 'react';

import type { ProductResult } from '@/services/billing/billing';

import { useServices } from './use-services';

export type ProductState = { status: 'loading' } | ProductResult;

/** Loads the store's price for the unlock. */
export function useUnlockProduct(): { productState: ProductState; reloadProduct(): void } {
  const { billing } = useServices();
  const [productState, setProductState] = useState<ProductState>({ status: 'loading' });
  const isLoading = productState.status === 'loading';

  useEffect(() => {
    if (isLoading) void billing.getProduct().then(setProductState);
  }, [billing, isLoading]);

  return { productState, reloadProduct: () => setProductState({ status: 'loading' }) };
}
