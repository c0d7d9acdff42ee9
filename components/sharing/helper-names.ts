import type { Helper } from '@/lib/model';

/** "Maya", "Maya and Sam" or "Maya, Sam and Lee". */
export function formatHelperNames(helpers: Helper[]): string {
  const names = helpers.map((helper) => helper.displayName);
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');
}
