import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { VStack } from '@/components/stack';
import { Overline } from '@/components/text';
import { LockBadge } from '@/components/unlock/lock-badge';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useFixActions } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import type { ValueSheetController } from '@/hooks/use-sheet';
import { getRemedyFeature, type PaidFeature } from '@/lib/entitlement';
import { describeHelp, type Help } from '@/lib/fixes';
import type { Dinner } from '@/lib/model';

type HelpAction = { icon: IconName; feature: PaidFeature | null; run: () => void };

type FixHelpProps = { helps: Help[]; dinner: Dinner; controller: ValueSheetController<void> };

/** What would remove the clashes that the solver leaves. Each row leads to where that is done. */
export function FixHelp({ helps, dinner, controller }: FixHelpProps): ReactElement | null {
  const router = useRouter();
  const hourCycle = useHourCycle();
  const { isLocked, runIfUnlocked } = useFeatureGate();
  const { serveLater } = useFixActions(dinner);
  if (helps.length === 0) return null;

  function openMenuEditor(): void {
    router.dismissTo(`/dinner/${dinner.id}`);
  }

  function getHelpAction(help: Help): HelpAction {
    switch (help.kind) {
      case 'laterServing':
        return { icon: 'pushBack', feature: null, run: () => serveLater(help.serveAt) };
      case 'helper':
        return { icon: 'addUser', feature: 'helpers', run: openMenuEditor };
      case 'extraOven':
        return { icon: 'flame', feature: 'extraOvens', run: () => router.navigate('/settings') };
      case 'dropDishes':
        return { icon: 'minusCircle', feature: null, run: openMenuEditor };
      case 'paidRemedy':
        return { icon: 'moon', feature: getRemedyFeature(help.remedy), run: () => controller.open() };
      case 'fixEverything':
        return { icon: 'sparkles', feature: null, run: () => controller.open() };
    }
  }

  return (
    <VStack gap="sm">
      <Overline role="heading">What would help</Overline>
      <RowGroup>
        {helps.map((help) => {
          const title = describeHelp(help, dinner, hourCycle).replace(/\.$/, '');
          const { icon, feature, run } = getHelpAction(help);
          return (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              accessibilityLabel={isLocked(feature) ? `${title}, locked` : title}
              trailing={isLocked(feature) && <LockBadge feature={feature} isCompact />}
              onPress={() => controller.close(() => runIfUnlocked(feature, run))}
            />
          );
        })}
      </RowGroup>
    </VStack>
  );
}
