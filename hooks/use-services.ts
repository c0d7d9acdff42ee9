import { useStore } from 'jotai';

import type { Services } from '@/services/services';
import { servicesAtom } from '@/store/app-store';

export function useServices(): Services {
  return useStore().get(servicesAtom);
}
