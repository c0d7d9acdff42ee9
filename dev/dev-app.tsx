import { type ReactElement, useEffect, useState } from 'react';

import { Root } from '@/root';
import { createSystemClock } from '@/services/clock';
import type { Services } from '@/services/services';

import { seedStorage } from './app-setup';
import { DevPanel } from './dev-panel';
import { type DevSetup, parseSetupQuery } from './dev-setup';
import { createSampleDinners } from './sample-dinners';
import { type AdjustableClock, createAdjustableClock, createFrozenClock } from './stand-ins/clock';

type DevEnvironment = { services: Services; clock: AdjustableClock; setup: DevSetup };

async function createEnvironment(): Promise<DevEnvironment> {
  const setup = globalThis.ovenbellSetup ?? parseSetupQuery(globalThis.location?.search ?? '');
  const clock = createAdjustableClock(setup.isClockFrozen ? createFrozenClock(Date.now()) : createSystemClock());
  if (setup.now !== undefined) clock.setTime(setup.now);

  // The phone's services import native modules, which throw in a browser as soon as they load.
  const { createDevServices } = await (process.env.EXPO_OS === 'web'
    ? import('./browser-services')
    : import('./phone-services'));
  const services = createDevServices(clock, setup);
  const dinners = setup.hasSampleDinners ? createSampleDinners(clock.now()) : setup.dinners;
  await seedStorage(services, { ...setup, dinners });
  return { services, clock, setup };
}

export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment>();
  useEffect(() => void createEnvironment().then(setEnvironment), []);
  if (!environment) return null;

  return (
    <Root services={environment.services}>
      <DevPanel clock={environment.clock} isHidden={environment.setup.isDevPanelHidden ?? false} />
    </Root>
  );
}
