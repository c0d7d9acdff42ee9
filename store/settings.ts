import { atom } from 'jotai';

import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/model';

import { createStoredAtom } from './storage/stored-atom';

/** Change it through `updateSettings`, which protects the dinners that are cooking. */
export const settingsAtom = createStoredAtom('settings', settingsSchema, DEFAULT_SETTINGS);

export const appliancesAtom = atom((get) => get(settingsAtom).appliances);
