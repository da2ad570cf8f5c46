import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import {Platform} from 'react-native';

import {FAILURES, type Failure, RequestError} from 'src/domain/failure';

export const HTTP = {timeoutMs: 15_000};

export type Reply<T = unknown> = {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  /** Undefined when there is no body, or an error's body is not JSON. */
  body: T;
};

const BACKSTOP_DELAY_MS = 1000;
const BODILESS = [202, 204, 205, 304];
const NETWORK_LOGIN_REQUIRED = 511;

const launch = Math.random().toString(36).slice(2);
let requestCount = 0;

export function createHttp(baseURL?: string): AxiosInstance {
  const http = axios.create({
    baseURL,
    // A path can never lead a token away from the base address.
    allowAbsoluteUrls: !baseURL,
    responseType: 'text',
    validateStatus: null,
  });
  http.interceptors.request.use(request => {
    if (request.method !== 'get') return request;
    // Phones cache GitHub's replies for a minute, which brings rows back.
    request.params = {...request.params, _: `${launch}-${requestCount++}`};
    // GitHub's CORS rules do not let a browser send this header.
    if (Platform.OS !== 'web') request.headers.set('Cache-Control', 'no-store');
    return request;
  });
  return http;
}

function transportFailure(error: unknown, isLate: boolean): Failure {
  if (error instanceof RequestError) return error.failure;
  if (!isAxiosError(error)) throw error;
  if (isLate || error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return FAILURES.timeout;
  }
  return error.response?.status ? FAILURES.garbled : FAILURES.unreachable;
}

/**
 * The time limit is our own, since Android reports its time-out as a lost
 * network and iOS restarts its own with every byte. Theirs stays as a backstop,
 * because Android stops our timers while the app is off screen.
 */
async function send(
  http: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<string>> {
  const {timeoutMs} = HTTP;
  const deadline = performance.now() + timeoutMs;
  const call = new AbortController();
  const abort = (): void => call.abort();
  let isLate = false;
  const timer = setTimeout(() => {
    isLate = true;
    abort();
  }, timeoutMs);
  if (request.signal?.aborted) abort();
  request.signal?.addEventListener?.('abort', abort);
  try {
    return await http.request<string>({
      ...request,
      signal: call.signal,
      timeout: timeoutMs + BACKSTOP_DELAY_MS,
    });
  } catch (error) {
    isLate ||= performance.now() >= deadline;
    throw new RequestError(transportFailure(error, isLate));
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener?.('abort', abort);
  }
}

function parseBody(status: number, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (status >= 400 && status !== NETWORK_LOGIN_REQUIRED) return undefined;
    if (!text && BODILESS.includes(status)) return undefined;
    const isPage = text.trimStart().startsWith('<');
    throw new RequestError(isPage ? FAILURES.intercepted : FAILURES.garbled);
  }
}

/** Resolves with the host's reply, whatever its status; else throws. */
export async function exchange(
  http: AxiosInstance,
  request: AxiosRequestConfig,
  isHtml = false,
): Promise<Reply> {
  const {status, headers, data} = await send(http, request);
  return {
    status,
    headers: {...headers} as Reply['headers'],
    body: isHtml && status === 200 ? data : parseBody(status, data ?? ''),
  };
}
