import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

type PreviewServer = { url: string; close(): void };

/** Exports the dev entry for the web and serves it on a free local port, with `index.html` for every route. */
export async function servePreview(): Promise<PreviewServer> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], { cwd: DEV_DIRECTORY, stdio: 'inherit' });

  const server = createServer((request, response) => {
    const requestedPath = path.join(EXPORT_DIRECTORY, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = existsSync(requestedPath) && statSync(requestedPath).isFile();
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    response.end(readFileSync(filePath));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
