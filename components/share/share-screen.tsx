import { useRouter } from 'expo-router';
import plur from 'plur';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceChips, type ChoiceOption } from '@/components/chip';
import { CookModeButton } from '@/components/cook/cook-mode-button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { EmptyView } from '@/components/empty-view';
import { Screen } from '@/components/screen';
import { VStack } from '@/components/stack';
import { type ExportFormat, type PlanExport, usePlanExport } from '@/hooks/use-plan-export';
import type { Dinner } from '@/lib/model';

import { CookTogetherRow } from './cook-together-row';
import { ExportPreview } from './export-preview';

const FORMAT_OPTIONS: ChoiceOption<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF', icon: 'pdf' },
  { value: 'image', label: 'Image', icon: 'image' },
  { value: 'text', label: 'Text', icon: 'text' },
];

const FORMAT_NOUNS: Record<ExportFormat, string> = { pdf: 'PDF', image: 'image', text: 'text' };

function ShareFooter({ planExport }: { planExport: PlanExport }): ReactElement {
  const { format, status, pages, pageIndex, sharePlan } = planExport;
  const pageSuffix = format === 'image' && pages.length > 1 ? ` ${pageIndex + 1} of ${pages.length}` : '';
  return (
    <VStack isFlexible gap="sm">
      {status === 'failed' && (
        <Banner
          tone="danger"
          title={`Couldn’t share the ${FORMAT_NOUNS[format]}`}
          message="Try again, or choose another format."
        />
      )}
      <Button
        label={`Share ${FORMAT_NOUNS[format]}${pageSuffix}`}
        icon="share"
        isLoading={status === 'busy'}
        onPress={sharePlan}
      />
    </VStack>
  );
}

function OpenClashesBanner({ dinnerId, clashCount }: { dinnerId: string; clashCount: number }): ReactElement {
  const router = useRouter();
  return (
    <Banner
      tone="warning"
      title={`${clashCount} ${plur('clash', clashCount)} still to fix`}
      message="Fixing a clash changes the times."
      actions={[
        {
          label: 'Open the timeline',
          variant: 'outline',
          onPress: () => router.dismissTo(`/dinner/${dinnerId}/timeline`),
        },
      ]}
    />
  );
}

function EmptyShare({ dinner }: { dinner: Dinner }): ReactElement {
  const router = useRouter();
  const menuAction = { label: 'Open the menu', onPress: () => router.dismissTo(`/dinner/${dinner.id}`) };
  return (
    <Screen title="Share" backHref={`/dinner/${dinner.id}`}>
      <EmptyView
        illustration="timeline"
        title="Nothing to share yet"
        message={
          dinner.membership
            ? 'The plan fills in as the host adds dishes.'
            : 'Add a dish, and you’ll have a plan to print or send.'
        }
        actions={dinner.membership ? [] : [menuAction]}
      />
    </Screen>
  );
}

export function ShareScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const planExport = usePlanExport(dinner, plan);
  if (plan.steps.length === 0) return <EmptyShare dinner={dinner} />;
  const { format, status, model, selectFormat } = planExport;
  return (
    <Screen
      title="Share"
      backHref={`/dinner/${dinner.id}/timeline`}
      actions={<CookModeButton dinner={dinner} />}
      footer={<ShareFooter planExport={planExport} />}
    >
      {model.clashCount > 0 && <OpenClashesBanner dinnerId={dinner.id} clashCount={model.clashCount} />}
      {!dinner.membership && <CookTogetherRow dinnerId={dinner.id} />}
      <VStack gap="sm">
        <ChoiceChips
          accessibilityLabel="Format"
          options={FORMAT_OPTIONS.map((option) => ({ ...option, isDisabled: status === 'busy' }))}
          value={format}
          onChange={selectFormat}
        />
        <ExportPreview planExport={planExport} />
      </VStack>
    </Screen>
  );
}
