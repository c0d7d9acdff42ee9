import plur from 'plur';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { GuestScaling, RoastChoice } from '@/hooks/use-guest-scaling';
import { formatRoastSize } from '@/lib/catalog';
import { getDishName } from '@/lib/model';

type RoastChoiceBannerProps = { choice: RoastChoice; guests: number; scaling: GuestScaling };

export function RoastChoiceBanner({ choice, guests, scaling }: RoastChoiceBannerProps): ReactElement {
  const { dish, previousSize, suggestedSize } = choice;
  const previousText = formatRoastSize(previousSize.weightLb, previousSize.roastCount);
  const suggestedText = formatRoastSize(suggestedSize.weightLb, suggestedSize.roastCount);
  const sentences = [
    suggestedSize.roastCount > 1
      ? `One roast would be too large, so get ${suggestedText} and cook them together.`
      : `Get ${suggestedText}.`,
    dish.isWeightEdited
      ? `The plan is still timed for your ${previousText}.`
      : 'The plan is now timed for that. Already bought yours?',
  ];
  return (
    <Banner
      tone="info"
      icon="weight"
      title={`${getDishName(dish)} for ${guests} ${plur('guest', guests)}`}
      message={sentences.join(' ')}
      actions={[
        { label: `Use ${suggestedText}`, onPress: () => scaling.acceptSuggestedSize(choice) },
        { label: `Keep ${previousText}`, onPress: () => scaling.keepPreviousSize(choice) },
      ]}
    />
  );
}
