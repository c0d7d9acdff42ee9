import { atom } from 'jotai';
import * as z from 'zod/mini';

import {
  applyCompleteStep,
  selectNewCommands,
  START_COOKING_TIMEOUT_MS,
  type CompleteStepCommand,
} from '@/lib/snapshot';

import { servicesAtom, type AppStore } from '../app-store';
import { changeDinner } from '../dinner-actions';
import { getPlanAtom } from '../plans';
import { createStoredAtom } from '../storage/stored-atom';

const MAX_HANDLED_ID_COUNT = 100;

/** The watch delivers a command more than once, and a repeat must not redo a Done that the cook has undone. */
export const handledCommandIdsAtom = createStoredAtom<string[]>('handled-commands', z.array(z.string()), []);

/** Set by a spoken "start cooking", until the router has followed it. */
export const isStartRequestedAtom = atom(false);

function completeStepRemotely(store: AppStore, command: CompleteStepCommand): void {
  const step = store.get(getPlanAtom(command.dinnerId))?.steps.find(({ id }) => id === command.stepId);
  if (!step) return;
  changeDinner(
    store,
    command.dinnerId,
    (dinner, appliances, now) => applyCompleteStep(dinner, appliances, { command, now }),
    { undoLabel: `Done: ${step.title}` }
  );
}

/** Applies each valid command among `commandTexts` that has not been handled before. */
export function applyCommands(store: AppStore, commandTexts: string[]): void {
  const now = store.get(servicesAtom).clock.now();
  const handledIds = store.get(handledCommandIdsAtom);
  const commands = selectNewCommands(commandTexts, handledIds);
  if (commands.length === 0) return;

  for (const command of commands) {
    if (command.type === 'completeStep') completeStepRemotely(store, command);
    else if (now - command.issuedAt <= START_COOKING_TIMEOUT_MS) store.set(isStartRequestedAtom, true);
  }
  store.set(handledCommandIdsAtom, [...handledIds, ...commands.map(({ id }) => id)].slice(-MAX_HANDLED_ID_COUNT));
}
