import { useStore } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useHourCycle } from '@/hooks/use-hour-cycle';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { addCalendarDays, formatShortDate, formatTime, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { AppStore } from '@/store/app-store';
import { dinnersAtom, saveDinner } from '@/store/dinners';
import { getPlanAtom } from '@/store/plans';

import { createSampleDinners } from './sample-dinners';
import type { AdjustableClock } from './stand-ins/clock';

/** Follows the dinners that are cooking, or every dinner when none is. */
function getNextStepStart(store: AppStore, now: number): number {
  const dinners = store.get(dinnersAtom);
  const cookingDinners = dinners.filter((dinner) => dinner.status === 'cooking');
  const starts = (cookingDinners.length > 0 ? cookingDinners : dinners)
    .flatMap((dinner) => store.get(getPlanAtom(dinner.id))?.steps ?? [])
    .map((step) => step.plannedStart)
    .filter((start) => start > now);
  return starts.length > 0 ? Math.min(...starts) : now;
}

function DevControls({ clock }: { clock: AdjustableClock }): ReactElement {
  const store = useStore();
  const now = useNow('minute');
  const hourCycle = useHourCycle();
  const actions: Record<string, () => void> = {
    '+1 min': () => clock.advance(MINUTE_MS),
    '+15 min': () => clock.advance(15 * MINUTE_MS),
    '+1 hr': () => clock.advance(HOUR_MS),
    '+1 day': () => clock.setTime(addCalendarDays(clock.now(), 1)),
    'Next step': () => clock.setTime(getNextStepStart(store, clock.now())),
    'Real time': () => clock.setTime(Date.now()),
    'Add samples': () => createSampleDinners(clock.now()).forEach((dinner) => saveDinner(store, dinner)),
  };

  return (
    <View style={styles.panel}>
      <Text style={[styles.text, styles.time]}>{`${formatShortDate(now)}, ${formatTime(now, hourCycle)}`}</Text>
      {Object.entries(actions).map(([label, onPress]) => (
        <Pressable key={label} role="button" style={styles.button} onPress={onPress}>
          <Text style={styles.text}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** A tab at the screen's edge that opens the dev controls. It also publishes `globalThis.ovenbell`. */
export function DevPanel({ clock, isHidden }: { clock: AdjustableClock; isHidden: boolean }): ReactElement | null {
  const store = useStore();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    globalThis.ovenbell = { clock, services, store };
  }, [clock, services, store]);

  if (isHidden) return null;
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        style={styles.tab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.text}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && <DevControls clock={clock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '40%', right: 0, flexDirection: 'row', alignItems: 'flex-start' },
  tab: {
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#1C1C1E66',
  },
  panel: { width: 220, padding: 8, gap: 6, flexDirection: 'row', flexWrap: 'wrap', backgroundColor: '#1C1C1EF2' },
  time: { width: '100%', padding: 4, fontWeight: '700' },
  button: {
    width: 99,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: '#3A3A3C',
  },
  text: { color: '#FFFFFF', fontSize: 13 },
});
