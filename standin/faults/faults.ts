import {type LoggedRequest, type Match, matches} from './requestLog';

export type Fault =
  /** That status, with GitHub's body for it. */
  | number
  | 'rate-limit'
  | 'secondary-rate-limit'
  | 'sso'
  | 'blocked-app'
  | 'captive-portal'
  | 'hang'
  | 'drop'
  | 'cut-off'
  | 'apply-then-hang'
  | 'apply-then-drop'
  /** A gateway's 502, which a browser reports as a network error. */
  | '502-without-cors'
  /** A GraphQL reply in which each connection after this many has failed. */
  | {resourceLimit: number}
  /** A rate limit that lasts `seconds`, and comes as `status` if given. */
  | {limit: 'primary' | 'secondary'; seconds?: number; status?: number}
  /** A GraphQL error of this `type`, with HTTP 200 and no data. */
  | {graphqlError: string; message?: string}
  /** A reply of your own: GitHub's error with `message`, or any `body`. */
  | {
      status?: number;
      message?: string;
      body?: unknown;
      headers?: Record<string, string>;
    }
  /** The true reply, computed at once and sent when this settles. */
  | {wait: () => Promise<unknown>};

export type FaultRule = {hits: number; remove: () => void};

export class Faults {
  /** Milliseconds added to every API call, half on the way in. */
  latency = 0;
  private rules: (FaultRule & {match: Match; fault: Fault; times: number})[] =
    [];

  /** Fails matching calls, always or `times` times. The oldest rule wins. */
  on(match: Match, fault: Fault, times = Infinity): FaultRule {
    const remove = (): void => {
      this.rules = this.rules.filter(other => other !== rule);
    };
    const rule = {match, fault, times, hits: 0, remove};
    this.rules.push(rule);
    return rule;
  }

  once(match: Match, fault: Fault): FaultRule {
    return this.on(match, fault, 1);
  }

  /** Computes matching replies at once but delays them until `release()`. */
  hold(match: Match, times = 1): {reached: Promise<void>; release: () => void} {
    let arrive: () => void;
    let open: () => void;
    const reached = new Promise<void>(resolve => (arrive = resolve));
    const opened = new Promise<void>(resolve => (open = resolve));
    const wait = (): Promise<void> => {
      arrive();
      return opened;
    };
    const rule = this.on(match, {wait}, times);
    const release = (): void => {
      rule.remove();
      open();
    };
    return {reached, release};
  }

  clear(): void {
    this.rules = [];
    this.latency = 0;
  }

  /** Returns the first fault that matches a request, and counts the hit. */
  take(request: LoggedRequest): Fault | undefined {
    const rule = this.rules.find(({match}) => matches(match, request));
    if (rule && ++rule.hits >= rule.times) rule.remove();
    return rule?.fault;
  }
}
