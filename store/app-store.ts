import { atom, type createStore } from 'jotai';

import type { Services } from '@/services/services';

export type AppStore = ReturnType<typeof createStore>;

/** Set once, by `openStore`. */
export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get): Services => {
  const services = get(providedServicesAtom);
  if (!services) throw new Error('servicesAtom was read from a store that openStore did not create.');
  return services;
});
