import type { Dinner } from '../model';

const URL_PREFIX = 'ovenbell:/';

export const HOME_URL = `${URL_PREFIX}/`;
/** Opens the screen of whichever card is current when the link is followed. */
export const NEXT_URL = `${URL_PREFIX}/next`;

export function getDinnerUrl(dinner: Dinner, screen?: 'cook' | 'timeline'): string {
  return `${URL_PREFIX}/dinner/${encodeURIComponent(dinner.id)}${screen ? `/${screen}` : ''}`;
}

/** The router path of one of the app's own URLs. */
export function getUrlPath(url: string): string {
  return url.slice(URL_PREFIX.length);
}
