import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/banner';
import type { ButtonProps } from '@/components/button';
import type { DinnerScreenProps } from '@/components/dinner-route';
import { Strong } from '@/components/text';
import { useClashSuggestion } from '@/hooks/use-clash-suggestion';
import { useFixActions } from '@/hooks/use-fix-actions';
import { useHourCycle } from '@/hooks/use-hour-cycle';
import { describeClash, describeSuggestion } from '@/lib/fixes';
import type { Clash } from '@/lib/model';
import { formatTime } from '@/lib/time';

/** On a larger menu the solver can block the thread for seconds, so it runs only when the cook asks. */
const MAX_AUTOMATIC_DISH_COUNT = 20;

type ClashBannerProps = DinnerScreenProps & {
  clash: Clash;
  /** Opens the Fix everything preview, which is offered when no single move works. */
  onFixEverything: () => void;
  /** Wraps Apply, so that a sheet around the banner can close first. */
  runAction?: (action: () => void) => void;
};

/** One clash with its suggested fix, Apply and Ignore. */
export function ClashBanner({
  dinner,
  plan,
  clash,
  onFixEverything,
  runAction = (action) => action(),
}: ClashBannerProps): ReactElement {
  const hourCycle = useHourCycle();
  const [requestedClashId, setRequestedClashId] = useState<string>();
  const isSolving = dinner.dishes.length <= MAX_AUTOMATIC_DISH_COUNT || requestedClashId === clash.id;
  const suggestion = useClashSuggestion(dinner, clash, isSolving);
  const { applyFix, serveLater, ignoreClash } = useFixActions(dinner);
  const { title, message } = describeClash(clash, dinner, plan, hourCycle);

  function getMainAction(): ButtonProps {
    if (!suggestion) return { label: 'Find a fix', isLoading: isSolving, onPress: () => setRequestedClashId(clash.id) };
    if (suggestion.kind === 'fix') return { label: 'Apply', onPress: () => runAction(() => applyFix(suggestion)) };
    const [help] = suggestion.helps;
    if (help?.kind !== 'laterServing') return { label: 'See options', onPress: () => runAction(onFixEverything) };
    return {
      label: `Serve at ${formatTime(help.serveAt, hourCycle)}`,
      onPress: () => runAction(() => serveLater(help.serveAt)),
    };
  }

  return (
    <Banner
      tone={clash.kind === 'temperature' ? 'danger' : 'warning'}
      title={title}
      message={
        <>
          {message} {suggestion && <Strong>{describeSuggestion(suggestion, dinner, hourCycle)}</Strong>}
        </>
      }
      actions={[getMainAction(), { label: 'Ignore', onPress: () => ignoreClash(clash) }]}
    />
  );
}
