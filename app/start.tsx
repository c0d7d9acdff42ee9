import { useShortcutRedirect } from '@/hooks/use-shortcut-navigation';

/** The target of "Start cooking", from Siri and from Android's shortcut. */
export default function StartRoute(): null {
  useShortcutRedirect('start');
  return null;
}
