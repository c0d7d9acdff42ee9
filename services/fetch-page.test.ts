import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { MAX_PAGE_BYTES } from '@/lib/recipe-import';

import { fetchPage } from './fetch-page';

const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };
const PAGE = '<h1>Crème brûlée</h1>';
const { signal } = new AbortController();

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('fetchPage', () => {
  it('decodes a page whose chunks split a character', async () => {
    const bytes = Buffer.from(PAGE);
    const url = await startServer((_request, response) => {
      response.writeHead(200, HTML_HEADERS).write(bytes.subarray(0, 7));
      setTimeout(() => response.end(bytes.subarray(7)), 10);
    });
    expect(await fetchPage(url, { signal })).toEqual({ status: 'loaded', html: PAGE });
  });

  it('follows a redirect', async () => {
    const url = await startServer((request, response) => {
      if (request.url === '/') response.writeHead(302, { location: '/recipe' }).end();
      else response.writeHead(200, HTML_HEADERS).end(PAGE);
    });
    expect(await fetchPage(url, { signal })).toEqual({ status: 'loaded', html: PAGE });
  });

  it('reports an HTTP error with its status code', async () => {
    const url = await startServer((_request, response) => response.writeHead(404, HTML_HEADERS).end(PAGE));
    expect(await fetchPage(url, { signal })).toEqual({ status: 'failed', cause: 'httpError', statusCode: 404 });
  });

  it.each<[string, RequestListener]>([
    ['headers', () => undefined],
    ['end of the body', (_request, response) => response.writeHead(200, HTML_HEADERS).write(PAGE)],
  ])('times out while waiting for the %s', async (_part, listener) => {
    const url = await startServer(listener);
    expect(await fetchPage(url, { signal, timeoutMs: 100 })).toEqual({ status: 'failed', cause: 'timeout' });
  });

  it('hangs up on an oversized page before it ends', async () => {
    let closing: Promise<unknown> | undefined;
    const url = await startServer((_request, response) => {
      closing = once(response, 'close');
      response.writeHead(200, HTML_HEADERS).write(Buffer.alloc(MAX_PAGE_BYTES + 1, ' '));
    });
    expect(await fetchPage(url, { signal })).toEqual({ status: 'failed', cause: 'tooLarge' });
    await closing;
  });

  it('refuses a file that is not a web page', async () => {
    const url = await startServer((_request, response) =>
      response.writeHead(200, { 'content-type': 'image/png' }).end()
    );
    expect(await fetchPage(url, { signal })).toEqual({ status: 'failed', cause: 'notRecipe' });
  });

  it('reports a dropped connection', async () => {
    const url = await startServer((request) => request.socket.destroy());
    expect(await fetchPage(url, { signal })).toEqual({ status: 'failed', cause: 'unreachable' });
  });

  it('can be cancelled', async () => {
    const controller = new AbortController();
    const url = await startServer(() => controller.abort());
    expect(await fetchPage(url, { signal: controller.signal })).toEqual({ status: 'cancelled' });
  });
});
