import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { ServingTimeRow } from '@/components/dinners/serving-time-row';
import { ListRow } from '@/components/list-row';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { Note } from '@/components/note';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section-heading';
import { VStack } from '@/components/stack';
import { OvenCharts } from '@/components/timeline/oven-charts';
import { StepList } from '@/components/timeline/step-list';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { describeDish, TEMPLATES, type Template } from '@/lib/catalog';
import { buildTemplatePreview, getTemplateServeAt } from '@/lib/dinner-list';
import { getDishName } from '@/lib/model';

import { ApplyTemplateButton } from './apply-template-button';
import { LateTemplateBanner } from './late-template-banner';
import { TemplateSummary } from './template-summary';

function TemplatePreview({ template }: { template: Template }): ReactElement {
  const { clock } = useServices();
  const { appliances } = useSettings();
  const { isUnlocked } = useFeatureGate();
  const [serveAt, setServeAt] = useState(() => getTemplateServeAt(template.id, appliances, clock.now()));
  const { dinner, plan } = buildTemplatePreview(template.id, { serveAt, appliances, isUnlocked });

  const header = (
    <VStack gap="gutter">
      <Card isFlush>
        <TemplateSummary template={template} />
      </Card>
      <ServingTimeRow serveAt={serveAt} onChange={setServeAt} />
      <LateTemplateBanner dinner={dinner} plan={plan} />
      <Section title="On the menu">
        <RowGroup>
          {dinner.dishes.map((dish) => (
            <ListRow key={dish.id} title={getDishName(dish)} subtitle={describeDish(dish)} dishIcon={dish.icon} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Timeline">
        <Note icon="sparkles">
          Shown with its oven clashes sorted out. On your own timeline, tap “Fix everything” to do the same.
        </Note>
        <OvenCharts dinner={dinner} plan={plan} />
      </Section>
    </VStack>
  );

  return (
    <Screen
      title="Menu preview"
      backHref="/templates"
      hasCustomBody
      footer={<ApplyTemplateButton template={template} serveAt={serveAt} />}
    >
      <StepList dinner={dinner} plan={plan} isReadOnly header={header} />
    </Screen>
  );
}

export function TemplatePreviewScreen({ templateId }: { templateId: string }): ReactElement {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    return <MissingScreen title="We don’t have that menu" message="The link may be out of date." />;
  }
  return <TemplatePreview key={template.id} template={template} />;
}
