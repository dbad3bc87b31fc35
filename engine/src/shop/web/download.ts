import { LIMITS, Refusal } from '@hemline/domain';
import fetch, { FetchError } from 'node-fetch';
import type { Route } from './route';

interface Errand {
  route: Route;
  signal: AbortSignal;
  headers: Record<string, string>;
  maxBytes: number;
}

export interface Download {
  bytes: Buffer;
  /** Where the redirects ended. */
  url: string;
  charset: string | undefined;
}

const USER_AGENT = 'Mozilla/5.0 (compatible; Hemline/1.0; link preview)';
const TURNED_AWAY = [401, 403, 429, 451, 503];

export async function download(
  address: string,
  { route, signal, headers, maxBytes }: Errand,
): Promise<Download> {
  const finished = new AbortController();
  try {
    const response = await fetch(address, {
      agent: route,
      follow: LIMITS.shopRedirects,
      size: maxBytes,
      signal: AbortSignal.any([signal, finished.signal]),
      headers: { 'User-Agent': USER_AGENT, ...headers },
    });
    if (!response.ok) {
      const code = TURNED_AWAY.includes(response.status) ? 'shop_blocked' : 'shop_unreachable';
      throw new Refusal(code, `The shop answered with status ${response.status}.`);
    }
    // The library would follow a redirect into a data address.
    if (!response.url.startsWith('http')) throw new Error('The redirect left the web.');
    const charset = /charset="?([\w-]+)/i.exec(response.headers.get('Content-Type') ?? '')?.[1];
    return { bytes: Buffer.from(await response.arrayBuffer()), url: response.url, charset };
  } catch (cause) {
    finished.abort();
    if (cause instanceof Refusal) throw cause;
    if (signal.aborted)
      throw new Refusal('shop_too_slow', `The shop took over ${LIMITS.shopSeconds} seconds.`);
    if (cause instanceof FetchError && cause.type === 'max-size') {
      throw new Refusal('page_too_large', `The download is over ${maxBytes / 1024 ** 2} MB.`);
    }
    // A private address and a dead one read alike, so a caller learns nothing about our network.
    const message = `No public page answered within ${LIMITS.shopRedirects} redirects.`;
    throw new Refusal('shop_unreachable', message, { cause });
  }
}
