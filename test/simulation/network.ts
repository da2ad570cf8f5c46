import axios, {AxiosError, AxiosHeaders, CanceledError} from 'axios';

import type {LoggedRequest} from 'standin/faults/requestLog';
import type {Transport} from 'standin/faults/transport';
import type {StandIn} from 'standin/index';

import type {VirtualClock} from './clock';

/** The size of a real notification, which the stand-in's falls short of. */
const BYTES_PER_THREAD = 5500;
const REDIRECTS = [301, 307];
const CORS_SAFELIST = ['cache-control', 'content-type', 'last-modified'];

export type NetworkSettings = {
  /** The least and the most that a round trip takes, in milliseconds. */
  latency: [number, number];
  /** The share of calls that get no reply. Half of those take effect. */
  loss: number;
  /** The share of lost calls that hang. The others fail at once. */
  hangShare: number;
  /** Applies CORS: no Date header, and no reply that lacks the CORS header. */
  isBrowser: boolean;
  /** Called as each request arrives, before any fault. */
  beforeHandle?: (request: LoggedRequest) => void;
  /** Called once the host has acted on a request, even if the reply is lost. */
  afterHandle?: (request: LoggedRequest) => void;
};

function browserHeaders(headers: Record<string, string>) {
  const exposed = headers['access-control-expose-headers'].toLowerCase();
  const readable = [...CORS_SAFELIST, ...exposed.split(', ')];
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => readable.includes(name)),
  );
}

/** An axios adapter that reaches the stand-in in process, on virtual time. */
export function createNetwork(
  {app}: StandIn,
  clock: VirtualClock,
  random: () => number,
  settings: Partial<NetworkSettings>,
) {
  const network = {
    latency: [100, 100],
    loss: 0,
    hangShare: 0.5,
    isBrowser: false,
    ...settings,
    /** What the host has sent, counting notifications only. */
    bytes: 0,
  } as NetworkSettings & {bytes: number};

  /** What a hook threw, which the app must not swallow. */
  const errors: unknown[] = [];
  function callHook(hook: NetworkSettings['afterHandle'], request) {
    try {
      hook?.(request);
    } catch (error) {
      errors.push(error);
    }
  }

  function travel(extraMs: number): Promise<void> {
    const [least, most] = network.latency;
    const ms = Math.round((least + random() * (most - least)) / 2 + extraMs);
    return new Promise(resolve => clock.after(ms, resolve));
  }

  /** The reply, or null if the connection broke or the caller left first. */
  async function exchange(url: string, init: object, left: Promise<unknown>) {
    let isLost = false;
    const transport: Transport = {
      now: clock.now,
      async receive(request, delayMs) {
        await travel(delayMs);
        callHook(network.beforeHandle, request);
        if (random() >= network.loss) return;
        const end = random() < network.hangShare ? 'hang' : 'drop';
        return random() < 0.5 ? end : `apply-then-${end}`;
      },
      handled(request) {
        network.bytes += request.threadsSent * BYTES_PER_THREAD;
        callHook(network.afterHandle, request);
      },
      send: travel,
      async abandon(shouldDrop) {
        isLost = true;
        if (!shouldDrop) await left;
        return new Response();
      },
      cutOff: () => transport.abandon(true),
    };
    const reply = await app.request(url, init, transport);
    return isLost ? null : reply;
  }

  async function follow(url: string, config, left: Promise<unknown>) {
    const init = {
      method: config.method.toUpperCase(),
      headers: {...config.headers.toJSON(true)},
      body: config.data,
    };
    const reply = await exchange(url, init, left);
    const headers = reply ? Object.fromEntries(reply.headers) : {};
    const isBlocked =
      network.isBrowser && !headers['access-control-allow-origin'];
    if (!reply || isBlocked) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (REDIRECTS.includes(reply.status)) {
      return follow(headers.location, config, left);
    }
    return {
      config,
      status: reply.status,
      headers: new AxiosHeaders(
        network.isBrowser ? browserHeaders(headers) : headers,
      ),
      data: await reply.text(),
    };
  }

  async function adapter(config) {
    const {signal, timeout} = config;
    let fail: (error: Error) => void;
    const failure = new Promise<Error>(resolve => (fail = resolve));
    const onAbort = () => fail(new CanceledError());
    signal?.addEventListener('abort', onAbort);
    // Phones time this natively, so it runs while the app's timers are frozen.
    const cancelTimeout =
      timeout &&
      clock.after(timeout, () =>
        fail(new AxiosError('timeout', AxiosError.ECONNABORTED, config)),
      );
    try {
      return await Promise.race([
        failure.then(error => Promise.reject(error)),
        follow(axios.getUri(config), config, failure),
      ]);
    } finally {
      if (cancelTimeout) cancelTimeout();
      signal?.removeEventListener('abort', onAbort);
    }
  }

  return {network, adapter, errors};
}
