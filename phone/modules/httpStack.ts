import type {Device} from '../Device';

export type Call = {
  method: string;
  url: string;
  headers: Headers;
  body?: string;
};
export type Reply = {
  status: number;
  url: string;
  headers: Record<string, string>;
  text: string;
};

const REDIRECTS = [301, 302, 303, 307, 308];

/** What NSURLSession and OkHttp do beneath React Native: redirects and a cache. */
export function createHttpStack(
  {platform, settings, clock}: Device,
  problems: string[],
): (call: Call, signal: AbortSignal) => Promise<Reply> {
  const isOwn = (url: string): boolean =>
    Object.values(settings).some(
      setting => new URL(setting).origin === new URL(url).origin,
    );
  const cache = new Map<string, {reply: Reply; expiresAt: number}>();

  function redirected(call: Call, status: number, location: string): Call {
    const url = new URL(location, call.url);
    const headers = new Headers(call.headers);
    // RCTHTTPRequestHandler.mm resets the headers; OkHttp, only between hosts.
    if (platform === 'ios' || url.origin !== new URL(call.url).origin) {
      headers.delete('Authorization');
    }
    return status >= 307
      ? {...call, url: url.href, headers}
      : {method: 'GET', url: url.href, headers};
  }

  return async function send(call, signal) {
    const {url, ...init} = call;
    if (!isOwn(url)) {
      problems.push(`Called a host that is not its own: ${url}`);
      throw new Error('Unable to resolve host');
    }

    // Only OkHttp is known to obey a request's own `no-store`.
    const isCached =
      call.method === 'GET' &&
      (platform === 'ios' || call.headers.get('Cache-Control') !== 'no-store');
    const kept = isCached ? cache.get(url) : undefined;
    if (kept && kept.expiresAt > clock.now()) return kept.reply;

    const response = await fetch(url, {...init, signal, redirect: 'manual'});
    const {status} = response;
    const headers = Object.fromEntries(response.headers);
    const reply = {status, url, headers, text: await response.text()};
    if (REDIRECTS.includes(status) && headers.location) {
      return send(redirected(call, status, headers.location), signal);
    }
    const maxAge = /max-age=(\d+)/.exec(headers['cache-control'] ?? '')?.[1];
    if (isCached && status === 200 && maxAge) {
      cache.set(url, {reply, expiresAt: clock.now() + Number(maxAge) * 1000});
    }
    return reply;
  };
}
