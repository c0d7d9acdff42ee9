import { useShortcutRedirect } from '@/hooks/use-shortcut-navigation';

/** The target of the Live Activity and of Android's "What's next" shortcut. */
export default function NextRoute(): null {
  useShortcutRedirect('next');
  return null;
}
