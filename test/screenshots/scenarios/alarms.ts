import type { Page } from '@playwright/test';

import { createSampleDinner } from '@/dev/sample-dinners';
import { CAPABILITY_PRESETS } from '@/dev/stand-ins/alarm-scheduler';
import { startCooking } from '@/lib/cooking';
import { DEFAULT_OVEN } from '@/lib/model';
import { buildPlan } from '@/lib/scheduling';

import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '../../times';
import type { Scenario } from '../scenario';

type Preset = keyof typeof CAPABILITY_PRESETS;

const draft = createSampleDinner('thanksgiving', THANKSGIVING_SERVE_AT);
const cooking = startCooking(draft, [DEFAULT_OVEN], { now: getThanksgivingTime(9) });
const { steps } = buildPlan(cooking, [DEFAULT_OVEN]);

function getStepStart(title: string): number {
  return steps.find((step) => step.title.startsWith(title))!.plannedStart;
}

function formatPreset(preset: Preset): string {
  return preset.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function openReadinessSheet(page: Page) {
  return page.getByRole('button', { name: /^Check your alarms/ }).click();
}

function createRingingScenario(name: string, fireAt: number, dinner = cooking): Scenario {
  return {
    name: `alarm-ringing-${name}`,
    url: `/dinner/${dinner.id}/shopping`,
    setup: { now: fireAt - 1000, dinners: [dinner], isUnlocked: true },
    prepare: (page) => page.evaluate(() => ovenbell.clock.advance(1000)),
  };
}

export const scenarios: Scenario[] = [
  createRingingScenario('step', getStepStart('Roast the turkey')),
  createRingingScenario('merged', getStepStart('Rest the turkey')),
  createRingingScenario('reminder', getThanksgivingTime(18), draft),
  ...(Object.keys(CAPABILITY_PRESETS) as Preset[]).map((preset) => ({
    name: `alarm-readiness-${formatPreset(preset)}`,
    url: '/settings',
    setup: { alarmCapability: CAPABILITY_PRESETS[preset] },
    prepare: openReadinessSheet,
  })),
  {
    name: 'alarm-readiness-no-reminders',
    url: '/settings',
    setup: { alarmCapability: { ...CAPABILITY_PRESETS.ringsWhenMuted, notifications: 'denied' } },
    prepare: openReadinessSheet,
  },
  ...[1, 10].map((elapsedSeconds) => ({
    name: `alarm-test-after-${elapsedSeconds}-seconds`,
    url: '/settings',
    async prepare(page: Page) {
      await openReadinessSheet(page);
      await page.getByRole('button', { name: 'Ring a test alarm' }).click();
      await page.evaluate((seconds) => ovenbell.clock.advance(seconds * 1000), elapsedSeconds);
    },
  })),
  ...(['needsSound', 'mayBeLate', 'inAppOnly'] as const).map((preset) => ({
    name: `alarm-banner-${formatPreset(preset)}`,
    url: `/dinner/${cooking.id}/cook`,
    setup: { now: getThanksgivingTime(12), dinners: [cooking], alarmCapability: CAPABILITY_PRESETS[preset] },
  })),
  {
    name: 'alarm-banner-failure',
    url: `/dinner/${cooking.id}/cook`,
    setup: { now: getThanksgivingTime(12), dinners: [cooking] },
    prepare: (page) =>
      page.evaluate(() => {
        ovenbell.services.alarmScheduler.listScheduled = () => Promise.reject(new Error('Native failure'));
        ovenbell.clock.advance(60_000);
      }),
  },
  ...(['notAsked', 'inAppOnly'] as const).map((preset) => ({
    name: `alarm-reminder-prompt-${formatPreset(preset)}`,
    url: `/dinner/${draft.id}/day-before`,
    setup: { dinners: [draft], alarmCapability: CAPABILITY_PRESETS[preset] },
  })),
  {
    name: 'alarm-sound-preview',
    url: '/settings',
    prepare: (page) => page.getByRole('radio', { name: /^Chime/ }).click(),
  },
];
