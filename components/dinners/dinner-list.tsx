import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { RowGroupItem } from '@/components/row-group';
import { ScreenList } from '@/components/screen';
import { Section, SectionHeading } from '@/components/section-heading';
import { VStack } from '@/components/stack';
import { UnreadableRecordsBanner } from '@/components/storage/unreadable-records-banner';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { formatYearSuffix, groupDinners } from '@/lib/dinner-list';
import type { Dinner } from '@/lib/model';
import { formatShortDate } from '@/lib/time';

import { DinnerOptions } from './dinner-options';
import { LaterDinnerRow, PastDinnerRow } from './dinner-row';
import { HeroBand } from './hero-band';
import { NextDinnerCard } from './next-dinner-card';

/** Points rendered beyond the viewport. It is small because a mounted row can build a plan. */
const DRAW_DISTANCE = 200;

const SECTIONS = {
  later: { title: 'Later', Row: LaterDinnerRow },
  past: { title: 'Past dinners', Row: PastDinnerRow },
};

type SectionId = keyof typeof SECTIONS;

type ListEntry =
  | { type: 'heading'; key: SectionId }
  | { type: SectionId; key: string; dinner: Dinner; isFirst: boolean; isLast: boolean };

function createEntries(type: SectionId, dinners: Dinner[]): ListEntry[] {
  const rows = dinners.map((dinner, index) => {
    return { type, key: dinner.id, dinner, isFirst: index === 0, isLast: index === dinners.length - 1 };
  });
  return rows.length > 0 ? [{ type: 'heading', key: type }, ...rows] : [];
}

type DinnerListProps = { dinners: Dinner[]; onCreate: () => void };

/** Only the mounted rows of current dinners build a plan. */
export function DinnerList({ dinners, onCreate }: DinnerListProps): ReactElement {
  const now = useNow('minute');
  const optionsSheet = useSheet<Dinner>();
  const { next, later, past } = groupDinners(dinners, now);

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (entry.type === 'heading') return <SectionHeading title={SECTIONS[entry.key].title} style={styles.heading} />;
    const { Row } = SECTIONS[entry.type];
    return (
      <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        <Row dinner={entry.dinner} now={now} onOpenOptions={optionsSheet.open} />
      </RowGroupItem>
    );
  }

  const nextDate = next ? formatShortDate(next.serveAt) + formatYearSuffix(next.serveAt, now) : undefined;
  const header = (
    <VStack gap="gutter">
      <UnreadableRecordsBanner />
      <Section title="Next up" detail={nextDate}>
        {next ? (
          <NextDinnerCard dinner={next} now={now} onOpenOptions={optionsSheet.open} />
        ) : (
          <Card isFlush>
            <HeroBand
              label="Nothing planned"
              title="Plan your next dinner"
              subtitle="Start fresh, or duplicate a favorite."
              onPress={onCreate}
            />
          </Card>
        )}
      </Section>
    </VStack>
  );

  return (
    <>
      <ScreenList
        data={[...createEntries('later', later), ...createEntries('past', past)]}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        drawDistance={DRAW_DISTANCE}
      />
      {optionsSheet.value && <DinnerOptions controller={optionsSheet} dinner={optionsSheet.value} />}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.md } });
