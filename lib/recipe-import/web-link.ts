const WEB_LINK = /\bhttps?:\/\/\S+/i;
const LINK_WITHOUT_SCHEME = /^[a-z\d-]+(?:\.[a-z\d-]+)+(?:[/?#]\S*)?$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
const MAX_INPUT_LENGTH = 4000;

/**
 * The web address in `text`, which may be a whole shared message, or `null` if it has none. The result uses HTTPS,
 * since release builds refuse cleartext traffic to other devices.
 */
export function parseWebLink(text: string): string | null {
  const input = text.trim();
  if (input.length > MAX_INPUT_LENGTH) return null;
  const link = LINK_WITHOUT_SCHEME.test(input)
    ? `https://${input}`
    : WEB_LINK.exec(input)?.[0].replace(/[.,!>”"]$/, '');
  try {
    const url = new URL(link ?? '');
    if (url.username || url.password) return null;
    if (!LOOPBACK_HOSTS.includes(url.hostname)) url.protocol = 'https:';
    return url.href;
  } catch {
    return null;
  }
}
