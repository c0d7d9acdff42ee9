import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'dev-panel',
    url: '/',
    setup: { hasSampleDinners: true, isDevPanelHidden: false },
    prepare: (page) => page.getByRole('button', { name: 'Dev panel' }).click(),
  },
];
