import { moveDishesOffAppliance } from '@/lib/editing';
import { omitAppliance, upsertAppliance } from '@/lib/kitchen';
import type { Appliance } from '@/lib/model';

import { useSettings } from './use-settings';
import { useToast } from './use-toast';
import { useUpdateSettings } from './use-update-settings';

type ApplianceActions = {
  saveAppliance(appliance: Appliance): void;
  /** Moves the appliance's dishes in every own dinner. */
  deleteAppliance(appliance: Appliance): void;
};

export function useApplianceActions(): ApplianceActions {
  const { appliances } = useSettings();
  const updateSettings = useUpdateSettings();
  const { showToast } = useToast();

  return {
    saveAppliance: (appliance) => void updateSettings({ appliances: upsertAppliance(appliances, appliance) }),
    deleteAppliance(appliance) {
      const remainingAppliances = omitAppliance(appliances, appliance);
      const result = updateSettings(
        { appliances: remainingAppliances },
        (dinner) => moveDishesOffAppliance(dinner, appliance, remainingAppliances).dinner
      );
      if (result.status === 'saved') showToast({ message: `Deleted ${appliance.name}` });
    },
  };
}
