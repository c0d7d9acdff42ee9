import type { ReactElement } from 'react';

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

type ClashBannerProps = DinnerScreenProps & {
  clash: Clash;
  /** Opens the Fix everything preview, which is offered when no single move works. */
  onFixEverything: () => void;
  /** Wraps Apply, so that a sheet around the banner can close first. */
  runAction?: (action: () => void) => void;
};

/** One clash with its suggested fix, Apply and Ignore. */
export function ClashBanner({ dinner, plan, clash, onFixEverything, runAction }: ClashBannerProps): ReactElement {
  const hourCycle = useHourCycle();
  const suggestion = useClashSuggestion(dinner, clash);
  const { applyFix, serveLater, ignoreClash } = useFixActions(dinner);
  const { title, message } = describeClash(clash, dinner, plan, hourCycle);

  function getMainAction(): Pick<ButtonProps, 'label' | 'onPress'> {
    if (suggestion.kind === 'fix') return { label: 'Apply', onPress: () => applyFix(suggestion) };
    const [help] = suggestion.helps;
    if (help?.kind !== 'laterServing') return { label: 'See options', onPress: onFixEverything };
    return { label: `Serve at ${formatTime(help.serveAt, hourCycle)}`, onPress: () => serveLater(help.serveAt) };
  }

  const mainAction = getMainAction();
  return (
    <Banner
      tone={clash.kind === 'temperature' ? 'danger' : 'warning'}
      title={title}
      message={
        <>
          {message} <Strong>{describeSuggestion(suggestion, dinner, hourCycle)}</Strong>
        </>
      }
      actions={[
        runAction ? { ...mainAction, onPress: () => runAction(mainAction.onPress) } : mainAction,
        { label: 'Ignore', onPress: () => ignoreClash(clash) },
      ]}
    />
  );
}
