import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';

import { MAX_MESSAGE_DEPTH, type MessageLimits } from './limits';

/** Raise it for any change that would make an older app plan different times from the same message. */
export const MESSAGE_VERSION = 1;

/** DEFLATE expands at most about 1,000 times, so one chunk adds at most about 1 MB. */
const INFLATE_CHUNK_BYTES = 1024;

type MessageFormat<Message> = MessageLimits & { schema: z.ZodMiniType<Message> };

export type EncodeResult = { status: 'encoded'; payload: string } | { status: 'failed'; reason: 'tooLarge' };
export type DecodeFailureReason = 'damaged' | 'tooLarge' | 'newerVersion';
export type DecodeResult<Message> =
  { status: 'decoded'; message: Message } | { status: 'failed'; reason: DecodeFailureReason };

const envelopeSchema = z.object({ version: z.int().check(z.minimum(1)), message: z.unknown() });

function toBase64Url(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function fromBase64Url(text: string): Uint8Array {
  const base64 = text.replaceAll('-', '+').replaceAll('_', '/');
  return strToU8(atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '=')), true);
}

/** Returns `null` as soon as the output exceeds `maxBytes`. Throws on invalid data. */
function inflateWithinLimit(compressed: Uint8Array, maxBytes: number): Uint8Array | null {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(compressed.subarray(start, end), end >= compressed.length);
    if (byteCount > maxBytes) return null;
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** The payload is the versioned JSON of `message`, deflated and in base64url. */
export function encodeMessage(limits: MessageLimits, message: unknown, version = MESSAGE_VERSION): EncodeResult {
  const json = strToU8(JSON.stringify({ version, message }));
  if (json.length > limits.maxJsonBytes) return { status: 'failed', reason: 'tooLarge' };
  const payload = toBase64Url(deflateSync(json));
  if (payload.length > limits.maxEncodedLength) return { status: 'failed', reason: 'tooLarge' };
  return { status: 'encoded', payload };
}

/** Treats `payload` as untrusted: it never throws, and the message has only the keys that the schema names. */
export function decodeMessage<Message>(format: MessageFormat<Message>, payload: string): DecodeResult<Message> {
  if (payload.length > format.maxEncodedLength) return { status: 'failed', reason: 'tooLarge' };
  try {
    const json = inflateWithinLimit(fromBase64Url(payload), format.maxJsonBytes);
    if (!json) return { status: 'failed', reason: 'tooLarge' };
    const { version, message } = envelopeSchema.parse(JSON.parse(strFromU8(json)));
    if (version > MESSAGE_VERSION) return { status: 'failed', reason: 'newerVersion' };
    if (exceedsDepth(message, MAX_MESSAGE_DEPTH)) return { status: 'failed', reason: 'damaged' };
    return { status: 'decoded', message: format.schema.parse(message) };
  } catch {
    return { status: 'failed', reason: 'damaged' };
  }
}
