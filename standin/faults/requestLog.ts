export type LoggedRequest = {
  side: 'api' | 'web';
  method: string;
  /** Without the base and without `/api`: `/notifications`, `/graphql`. */
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** The parsed body, when it is JSON. */
  body?: unknown;
  operation?: string;
  variables?: Record<string, unknown>;
  token?: string;
  login?: string;
  /** What a GraphQL call cost. */
  points: number;
  /** How many notifications the reply held, even if it was then lost. */
  threadsSent: number;
  status?: number;
  /** Times are by `performance.now()`, or by a simulation's clock. */
  startedAt: number;
  /** When the host acted on it. Missing if a fault came first. */
  handledAt?: number;
  endedAt?: number;
};

/** A path alone is short for `{path}`. */
export type Match =
  | string
  | {
      method?: string;
      /** `*` stands for any text. Without a path, only API calls match. */
      path?: string | RegExp;
      operation?: string;
      login?: string;
      where?: (request: LoggedRequest) => boolean;
    };

const patternOf = (path: string): RegExp =>
  new RegExp(`^${path.replace(/[^\w*]/g, '\\$&').replaceAll('*', '.*')}$`);

export function matches(match: Match, request: LoggedRequest): boolean {
  if (typeof match === 'string') return matches({path: match}, request);
  const {path, where} = match;
  const pattern = typeof path === 'string' ? patternOf(path) : path;
  return (
    (pattern ? pattern.test(request.path) : request.side === 'api') &&
    (['method', 'operation', 'login'] as const).every(
      key => match[key] === undefined || match[key] === request[key],
    ) &&
    (where?.(request) ?? true)
  );
}

// The demo runs for days, and nobody clears its log.
const MAX_ENTRIES = 20_000;

export class RequestLog {
  all: LoggedRequest[] = [];
  /** API calls being answered now, and the most there have been at once. */
  inFlight = 0;
  maxInFlight = 0;

  /** The matching requests, oldest first; by default, every API call. */
  find(match: Match = {}): LoggedRequest[] {
    return this.all.filter(request => matches(match, request));
  }

  points(match: Match = {}): number {
    return this.find(match).reduce((sum, {points}) => sum + points, 0);
  }

  clear(): void {
    this.all.length = 0;
    this.maxInFlight = this.inFlight;
  }

  start(request: LoggedRequest): void {
    if (this.all.push(request) > MAX_ENTRIES) this.all.shift();
    if (request.side === 'api') this.inFlight++;
    this.maxInFlight = Math.max(this.maxInFlight, this.inFlight);
  }

  end(request: LoggedRequest, endedAt: number): void {
    request.endedAt = endedAt;
    if (request.side === 'api') this.inFlight--;
  }
}
