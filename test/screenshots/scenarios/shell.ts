import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'unknown-link', url: '/no-such-route' },
  { name: 'deleted-dinner', url: '/dinner/deleted/shopping' },
];
