import { atom } from 'jotai';
import * as z from 'zod/mini';

import { unreadableRecordsAtom } from './persistence';
import { createStoredAtom } from './stored-atom';

export const dismissedKeysAtom = createStoredAtom('dismissed-unreadable-keys', z.array(z.string()), []);

/** Reads as the unreadable records that the user has not dismissed. Writing dismisses all of them. */
export const unreadableNoticeAtom = atom(
  (get) => get(unreadableRecordsAtom).filter((record) => !get(dismissedKeysAtom).includes(record.key)),
  (get, set): void => {
    const keys = get(unreadableRecordsAtom).map((record) => record.key);
    set(dismissedKeysAtom, (dismissedKeys) => [...new Set([...dismissedKeys, ...keys])]);
  }
);
