import type { NewDishOptions } from '@/lib/catalog';
import { DEFAULT_OVEN, type Dinner } from '@/lib/model';

import { useDinnerAppliances } from './use-dinner-appliances';
import { useServices } from './use-services';

/** The options that create a dish for `dinner` in the main oven. */
export function useNewDishOptions(dinner: Dinner): NewDishOptions {
  const { createId } = useServices();
  const [mainOven = DEFAULT_OVEN] = useDinnerAppliances(dinner);
  return { dinner, ovenId: mainOven.id, createId };
}
