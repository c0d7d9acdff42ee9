import { createHash } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm).update(text).digest('hex');
}

export function getRandomValues(array: Uint8Array) {
  return crypto.getRandomValues(array);
}
