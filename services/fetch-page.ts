import { MAX_PAGE_BYTES } from '@/lib/recipe-import';
import { SECOND_MS } from '@/lib/time';

export const PAGE_TIMEOUT_MS = 15 * SECOND_MS;

export type FetchFailure =
  | { status: 'failed'; cause: 'timeout' | 'unreachable' | 'tooLarge' | 'notRecipe' }
  | { status: 'failed'; cause: 'httpError'; statusCode: number };

type FetchResult = { status: 'loaded'; html: string } | { status: 'cancelled' } | FetchFailure;

type FetchOptions = {
  /** Cancels the request. */
  signal: AbortSignal;
  /** Covers the whole request, including its body. */
  timeoutMs?: number;
};

async function readResponse(response: Response): Promise<FetchResult> {
  if (!response.ok) return { status: 'failed', cause: 'httpError', statusCode: response.status };
  const contentType = response.headers.get('content-type') ?? 'text/html';
  if (!response.body || !/html/i.test(contentType)) return { status: 'failed', cause: 'notRecipe' };

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let html = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_PAGE_BYTES) return { status: 'failed', cause: 'tooLarge' };
    html += decoder.decode(chunk.value, { stream: true });
  }
  return { status: 'loaded', html };
}

/** Downloads the web page at `url` without cookies, and stops as soon as it exceeds `MAX_PAGE_BYTES`. */
export async function fetchPage(
  url: string,
  { signal, timeoutMs = PAGE_TIMEOUT_MS }: FetchOptions
): Promise<FetchResult> {
  if (signal.aborted) return { status: 'cancelled' };
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      headers: { Accept: 'text/html,application/xhtml+xml' },
      signal: controller.signal,
    });
    return await readResponse(response);
  } catch {
    if (signal.aborted) return { status: 'cancelled' };
    return { status: 'failed', cause: controller.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    // Closes the connection of a body that was not read to its end.
    abortRequest();
  }
}
