import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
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
    request.timeout = HTTP.timeoutMs;
    if (request.method !== 'get') return request;
    // Phones cache GitHub's replies for a minute, which brings rows back.
    request.params = {...request.params, _: `${launch}-${requestCount++}`};
    // GitHub's CORS rules do not let a browser send this header.
    if (Platform.OS !== 'web') request.headers.set('Cache-Control', 'no-store');
    return request;
  });
  return http;
}

function transportFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  if (!isAxiosError(error)) throw error;
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return FAILURES.timeout;
  }
  return error.response?.status ? FAILURES.garbled : FAILURES.unreachable;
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
  const {status, headers, data} = await http
    .request<string>(request)
    .catch((error: unknown) => {
      throw new RequestError(transportFailure(error));
    });
  return {
    status,
    headers: {...headers} as Reply['headers'],
    body: isHtml && status === 200 ? data : parseBody(status, data ?? ''),
  };
}
