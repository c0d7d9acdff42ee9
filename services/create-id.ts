import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { CreateId } from '@/lib/model';

/** 96 random bits. */
const ID_LENGTH = 16;

// Hermes has no global `crypto`, which nanoid's default generator reads.
const generateId = customRandom(urlAlphabet, ID_LENGTH, (byteCount) => getRandomValues(new Uint8Array(byteCount)));

export const createId: CreateId = () => generateId();
