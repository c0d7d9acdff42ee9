import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import { Text } from '@/components/text';
import { version } from '@/package.json';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow icon="bell" title="Ovenbell" subtitle={`Holiday Dinner Planner · version ${version}`} />
        <ListRow
          icon="thermometer"
          title="Meat times are a guide only"
          subtitle="Every oven and every roast is different. Always check with a thermometer before you serve."
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Set in Figtree, © 2022 The Figtree Project Authors, under the SIL Open Font License 1.1.
      </Text>
    </Section>
  );
}
