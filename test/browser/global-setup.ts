import { servePreview } from './serve-preview';

/** Serves a web export of the dev entry, unless `PREVIEW_URL` already names a running server. Returns the teardown. */
export default async function startPreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  const server = await servePreview();
  // Workers load the config again after this, and read `baseURL` from the variable.
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
