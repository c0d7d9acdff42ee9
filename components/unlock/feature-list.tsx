import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { VStack } from '@/components/stack';
import type { PaidFeature } from '@/lib/entitlement';

import { FEATURE_COPY, FEATURE_GROUPS } from './feature-copy';

/** `omittedFeature` is the one that the hero above the list already presents. */
export function FeatureList({ omittedFeature }: { omittedFeature?: PaidFeature | null }): ReactElement {
  return (
    <VStack gap="gutter">
      {FEATURE_GROUPS.map(({ title, features }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {features
              .filter((feature) => feature !== omittedFeature)
              .map((feature) => {
                const copy = FEATURE_COPY[feature];
                return <ListRow key={feature} icon={copy.icon} title={copy.title} subtitle={copy.summary} />;
              })}
          </RowGroup>
        </Section>
      ))}
    </VStack>
  );
}
