import type { IconName } from '@/components/icon';
import type { Tone } from '@/components/tones';
import type { TimelineStatus } from '@/hooks/use-step-statuses';
import type { PlanStep } from '@/lib/model';
import { formatDialSetting } from '@/lib/timeline';

type StepBadge = { label: string; icon: IconName; tone?: Tone };

export const STATUS_BADGES: Partial<Record<TimelineStatus, StepBadge>> = {
  active: { label: 'Now', icon: 'play', tone: 'info' },
  waiting: { label: 'Waiting', icon: 'pause', tone: 'info' },
  overdue: { label: 'Time’s up', icon: 'clock', tone: 'warning' },
  done: { label: 'Done', icon: 'check', tone: 'success' },
};

export const CLASH_BADGE: StepBadge = { label: 'Clash', icon: 'alert', tone: 'danger' };

/** What `step` asks of the cook. A check shows no dial setting, which could be mistaken for its target. */
export function findKindBadge(step: PlanStep): StepBadge | null {
  if (step.isThermometerCheck) return { label: 'Check', icon: 'thermometer' };
  const dialSetting = formatDialSetting(step);
  if (dialSetting) return { label: dialSetting, icon: 'flame', tone: 'heat' };
  if (step.kind === 'wait') return { label: 'Waits', icon: 'hourglass' };
  return step.passive || step.durationMin === 0 ? null : { label: 'Hands-on', icon: 'hand' };
}
