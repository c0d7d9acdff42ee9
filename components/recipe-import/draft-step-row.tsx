import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { LOCATION_LABELS } from '@/components/dish-editor/step-labels';
import { LOCATION_ICONS } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { HStack, VStack } from '@/components/stack';
import { SPACING } from '@/constants/layout';
import { needsTemperature, type DraftStep } from '@/lib/recipe-import';
import { formatDuration } from '@/lib/time';

import { SourceQuote } from './source-quote';

type DraftStepRowProps = { step: DraftStep; onPress: () => void };

function describeStep({ durationMin, tempF, location, passive, phase, isOvernightWait }: DraftStep): string {
  const lastsOvernight = isOvernightWait && phase === 'dayBefore';
  const durationText = durationMin && `${formatDuration(durationMin)}${lastsOvernight ? ', then overnight' : ''}`;
  const locationText = tempF ? `${LOCATION_LABELS[location]} at ${tempF}°F` : LOCATION_LABELS[location];
  return [durationText, locationText, !passive && 'Hands-on'].filter(Boolean).join(' · ');
}

function listGaps(step: DraftStep): string[] {
  const timeLabel = step.weightRule ? 'Needs the weight' : 'Needs a time';
  return [
    step.durationMin === undefined ? [timeLabel] : [],
    needsTemperature(step) ? ['Needs a temperature'] : [],
  ].flat();
}

function listGuesses(step: DraftStep): string[] {
  return [step.isTimeGuessed ? ['Time guessed'] : [], step.isTempGuessed ? ['Temperature guessed'] : []].flat();
}

export function DraftStepRow({ step, onPress }: DraftStepRowProps): ReactElement {
  const subtitle = describeStep(step);
  const gaps = listGaps(step);
  const guesses = listGuesses(step);
  const labelParts = [step.title, subtitle, ...gaps, ...guesses];
  return (
    <ListRow
      icon={step.passive && step.location === 'counter' ? 'timer' : LOCATION_ICONS[step.location]}
      title={step.title}
      subtitle={subtitle}
      accessibilityLabel={labelParts.join(', ')}
      pressableProps={{ accessibilityHint: step.sourceText && `The recipe says: ${step.sourceText}` }}
      onPress={onPress}
    >
      <VStack gap="sm" style={step.sourceText ? styles.details : undefined}>
        {gaps.length + guesses.length > 0 && (
          <HStack gap="xs" isWrapping>
            {gaps.map((label) => (
              <Badge key={label} label={label} icon="alert" tone="danger" />
            ))}
            {guesses.map((label) => (
              <Badge key={label} label={label} icon="hourglass" tone="warning" />
            ))}
          </HStack>
        )}
        {step.sourceText && <SourceQuote text={step.sourceText} numberOfLines={3} />}
      </VStack>
    </ListRow>
  );
}

const styles = StyleSheet.create({ details: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs } });
