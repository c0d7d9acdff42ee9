import fc from 'fast-check';

import { pushBackDinner } from '@/lib/cooking';
import { assignDish } from '@/lib/editing';
import { MINUTE_MS } from '@/lib/time';
import { applyDinnerEdit, changeDinner } from '@/store/dinner-actions';
import { getDoneAt, getStoredPlan } from '@/test/drivers/app-state';
import {
  HOST_DINNER,
  joinAsHelper,
  listRingingSteps,
  listSilentSteps,
  listUpcomingSteps,
  markStepDone,
  pollPhones,
  setOnline,
  startHost,
  startPhone,
} from '@/test/drivers/sharing';

import { HELPER_IDS } from '../fixtures/sharing';
import { flushPromises, restartApp, type RunningApp } from '../start-app';

const SEED = 20271125;
const RUN_COUNT = 12;
/** The assignee of each phone's steps. The host's phone is first. */
const ASSIGNEE_IDS = [null, ...HELPER_IDS];
/** It moves between cooks, so no one completes it: the host rightly refuses a Done from a former assignee. */
const REASSIGNED_DISH_ID = HOST_DINNER.dishes[4].id;

const EVENT_KINDS = [
  'done',
  'pushBack',
  'reassign',
  'wait',
  'offline',
  'online',
  'suspend',
  'restart',
  'deliver',
  'repeat',
  'drop',
] as const;
const eventArbitrary = fc.record({
  kind: fc.constantFrom(...EVENT_KINDS),
  phoneIndex: fc.nat(ASSIGNEE_IDS.length - 1),
  choice: fc.nat(1000),
});

type SimulationEvent = { kind: (typeof EVENT_KINDS)[number]; phoneIndex: number; choice: number };
type Simulation = {
  phones: RunningApp[];
  messages: (() => void)[];
  doneStepIds: Set<string>;
  suspendedPhones: Set<RunningApp>;
};

async function applyEvent(
  { phones, messages, doneStepIds, suspendedPhones }: Simulation,
  { kind, phoneIndex, choice }: SimulationEvent
) {
  const [{ store: hostStore }] = phones;
  const phone = phones[phoneIndex];
  const assigneeId = ASSIGNEE_IDS[phoneIndex];
  const messageIndex = choice % Math.max(1, messages.length);
  switch (kind) {
    case 'done': {
      if (suspendedPhones.has(phone)) return;
      const ownSteps = getStoredPlan(phone).steps.filter(
        (step) => step.kind === 'recipe' && step.assigneeId === assigneeId && step.dishId !== REASSIGNED_DISH_ID
      );
      const stepId = ownSteps[choice % ownSteps.length].id;
      doneStepIds.add(stepId);
      return markStepDone(phone, stepId);
    }
    case 'pushBack':
      return changeDinner(hostStore, HOST_DINNER.id, (dinner, appliances, now) =>
        pushBackDinner(dinner, appliances, { serveAt: dinner.serveAt + 10 * MINUTE_MS, now })
      );
    case 'reassign':
      return applyDinnerEdit(hostStore, HOST_DINNER.id, (dinner) => ({
        ...dinner,
        dishes: dinner.dishes.map((dish) =>
          dish.id === REASSIGNED_DISH_ID ? assignDish(dish, assigneeId ?? undefined) : dish
        ),
      }));
    case 'wait':
      return phones.forEach(({ services }) => services.clock.advance((1 + (choice % 60)) * MINUTE_MS));
    case 'offline':
    case 'online':
      return setOnline(phone, kind === 'online');
    case 'suspend':
      // Its alarms stay, and it takes no further part until it is restarted.
      if (phoneIndex === 0) return;
      suspendedPhones.add(phone);
      return phone.stop();
    case 'restart':
      phones[phoneIndex] = await restartApp(phone);
      return;
    case 'deliver':
      return messages.splice(messageIndex, 1)[0]?.();
    case 'repeat':
      return messages[messageIndex]?.();
    case 'drop':
      return messages.splice(messageIndex, 1);
  }
}

/** Leaves out a step that a helper has completed without the host knowing yet. */
function listSilentOpenSteps({ phones: [host, ...helpers], doneStepIds }: Simulation): string[] {
  return listSilentSteps(host, ...helpers).filter((step) => !doneStepIds.has(step.slice(0, step.lastIndexOf('@'))));
}

/**
 * Holds every write and push until an event delivers, repeats or drops it; then heals the network. After every event,
 * each open step must ring at its current time on at least one phone.
 */
async function runSimulation(events: SimulationEvent[]): Promise<Simulation> {
  const { cloud, host, url } = await startHost();
  const simulation: Simulation = { phones: [host], messages: [], doneStepIds: new Set(), suspendedPhones: new Set() };
  const { phones, messages } = simulation;
  cloud.transmit = (deliver) => messages.push(deliver);
  for (const helperId of HELPER_IDS) phones.push(await joinAsHelper(await startPhone(cloud), url, helperId));

  for (const event of events) {
    await applyEvent(simulation, event);
    await flushPromises();
    expect(listSilentOpenSteps(simulation)).toEqual([]);
  }

  cloud.transmit = (deliver) => deliver();
  for (const [index, phone] of phones.entries()) {
    if (simulation.suspendedPhones.has(phone)) phones[index] = await restartApp(phone);
    await setOnline(phones[index], true);
  }
  // The oldest messages arrive last, and overwrite newer records.
  for (const deliver of messages.reverse()) deliver();
  for (let round = 0; round < 3; round += 1) await pollPhones(...phones);
  return simulation;
}

function listStepStates(app: RunningApp) {
  return getStoredPlan(app).steps.map(({ id, plannedStart, assigneeId, doneAt }) => ({
    id,
    plannedStart,
    assigneeId,
    doneAt,
  }));
}

it('rings every step, and converges a host and three helpers, through dropped, repeated and reordered messages and restarts', async () => {
  const property = fc.asyncProperty(fc.array(eventArbitrary, { minLength: 60, maxLength: 60 }), async (events) => {
    const { phones, doneStepIds } = await runSimulation(events);
    const [host] = phones;

    expect([...doneStepIds].filter((stepId) => getDoneAt(host, stepId) === undefined)).toEqual([]);
    phones.forEach((phone, index) => {
      expect(listStepStates(phone)).toEqual(listStepStates(host));
      expect(listRingingSteps(phone)).toEqual(listUpcomingSteps(host, ASSIGNEE_IDS[index]));
      phone.stop();
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}, 120_000);
