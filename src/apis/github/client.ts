import type {AxiosRequestConfig} from 'axios';
import {once} from 'es-toolkit/function';
import PQueue from 'p-queue';

import {type Reply, createHttp, exchange} from 'src/apis/http';
import type {Host} from 'src/domain/config';
import {
  FAILURES,
  RequestError,
  rateLimited,
  toFailure,
} from 'src/domain/failure';

import {
  budgetResetAt,
  isBudgetSpent,
  rateLimitIn,
  statusFailure,
} from './failures';
import {
  type ResponseTimeBudget,
  createResponseTimeBudget,
} from './responseTimeBudget';

/** GitHub keeps a separate hourly budget for each. */
export type Resource = 'core' | 'graphql';

/** What the client needs from the account that it serves. */
export type ClientOwner = {
  token(): Promise<string>;
  /** Tries to replace a refused token. True if there is a new one. */
  renew?(refused: string): Promise<boolean>;
  onSignedOut?(refused: string): void;
  blockedUntil?(resource: Resource): number;
  onRateLimit?(resources: Resource[], until: number): void;
  onReach?(isReachable: boolean): void;
};

export type Call = {
  /** Left out for a GET. */
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Build it with `apiPath` where a part comes from outside. */
  path: string;
  params?: Record<string, string | number | boolean | undefined>;
  body?: object;
  /** Goes behind the calls that the user is waiting for. */
  isBackground?: boolean;
  /** Asks for a file as GitHub renders it, and gives that text. */
  isHtml?: boolean;
};

export type GitHubClient = {
  host: Host;
  /** Resolves on success, and throws a `RequestError` otherwise. */
  send<T = unknown>(call: Call): Promise<Reply<T>>;
  /** The share of an hourly budget that is left, from 0 to 1. */
  budgetLeft(resource: Resource): number;
  /** How long background queries should wait, to spare GraphQL's time budget. */
  graphqlWait: ResponseTimeBudget['wait'];
  /** Resolves once no call is waiting or in flight. */
  whenIdle(): Promise<void>;
  /** Ends the calls under way and refuses new ones. */
  close(): void;
};

const MAX_IN_FLIGHT = 8;
const HEADERS = {
  Accept: 'application/vnd.github+json',
  'X-GitHub-Api-Version': '2022-11-28',
};
const HTML_HEADERS = {...HEADERS, Accept: 'application/vnd.github.html+json'};

export function createGitHubClient(
  host: Host,
  owner: ClientOwner,
): GitHubClient {
  const slots = new PQueue({concurrency: MAX_IN_FLIGHT});
  const closing = new AbortController();
  const budgets = new Map<Resource, {left: number; resetAt: number}>();
  const responseTimes = createResponseTimeBudget();

  // Made by the first call, so that stored rows do not wait for axios to load.
  const getHttp = once(() => {
    const http = createHttp(host.apiUrl);
    http.interceptors.request.use(async request => {
      request.headers.set('Authorization', `Bearer ${await owner.token()}`);
      return request;
    });
    return http;
  });

  function noteBudget(resource: Resource, reply: Reply): void {
    const {headers} = reply;
    const limit = Number(headers['x-ratelimit-limit']) || 5000;
    const left = Number(headers['x-ratelimit-remaining']) / limit;
    if (left >= 0) budgets.set(resource, {left, resetAt: budgetResetAt(reply)});
  }

  async function attempt(call: Call): Promise<Reply> {
    const resource = call.path === '/graphql' ? 'graphql' : 'core';
    const until = owner.blockedUntil?.(resource) ?? 0;
    if (until > Date.now()) throw new RequestError(rateLimited(until));

    const request: AxiosRequestConfig = {
      method: call.method ?? 'GET',
      url: call.path,
      params: call.params,
      data: call.body,
      headers: call.isHtml ? HTML_HEADERS : HEADERS,
      signal: closing.signal,
    };
    const startedAt = Date.now();
    const reply = await exchange(getHttp(), request, call.isHtml)
      .catch((error: unknown) => {
        if (toFailure(error).kind === 'unreachable') owner.onReach?.(false);
        throw error;
      })
      .finally(() => {
        if (resource === 'graphql') responseTimes.record(startedAt);
      });
    owner.onReach?.(true);
    noteBudget(resource, reply);

    const limit = rateLimitIn(reply);
    if (!limit) return reply;
    // A secondary limit is on the user, not on one budget.
    const blocked: Resource[] = isBudgetSpent(reply)
      ? [resource]
      : ['core', 'graphql'];
    owner.onRateLimit?.(blocked, limit.retryAt ?? 0);
    throw new RequestError(limit);
  }

  async function authorised(call: Call): Promise<Reply> {
    let token = await owner.token();
    let reply = await attempt(call);
    if (reply.status === 401 && (await owner.renew?.(token))) {
      token = await owner.token();
      reply = await attempt(call);
    }
    if (reply.status !== 401) return reply;

    // iOS drops the token on a redirect, so one 401 proves nothing.
    const check =
      call.path === '/user' ? reply : await attempt({path: '/user'});
    if (check.status === 401) owner.onSignedOut?.(token);
    if (check.status === 200) throw new RequestError(FAILURES.notFound);
    return check;
  }

  function enqueue(call: Call): Promise<Reply> {
    const isGraphql = call.path === '/graphql';
    // A write that waited for a slot would outlast the check made before it.
    if (call.method && !isGraphql) return authorised(call);
    const reply = slots.add(() => authorised(call), {
      priority: call.isBackground ? 0 : 1,
      throwOnTimeout: true,
    });
    return isGraphql ? responseTimes.hold(reply) : reply;
  }

  return {
    host,
    async send<T>(call: Call) {
      const reply = await enqueue(call);
      if (reply.status < 300 || reply.status === 304) return reply as Reply<T>;
      throw new RequestError(statusFailure(reply));
    },
    budgetLeft(resource) {
      const budget = budgets.get(resource);
      return budget && Date.now() < budget.resetAt ? budget.left : 1;
    },
    graphqlWait: responseTimes.wait,
    whenIdle: () => slots.onIdle(),
    close: () => closing.abort(),
  };
}
