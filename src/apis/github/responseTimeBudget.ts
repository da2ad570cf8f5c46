const MINUTE = 60_000;
/**
 * GitHub allows GraphQL 60 s of work a minute, estimated by response time, and
 * the user's other apps share it. We aim a little under half.
 */
const BUDGET = 26_000;
/** GitHub gives up on a query after 10 s, and the line adds to that. */
const MAX_EXPECTED = 12_000;
const RECHECK = 1000;

export type ResponseTimeBudget = {
  /** Counts a query as under way until it settles. */
  hold<Result>(query: Promise<Result>): Promise<Result>;
  record(startedAt: number): void;
  /** How long `count` more queries should wait, if each takes `expectedMs` or more. */
  wait(count: number, expectedMs?: number): number;
};

export function createResponseTimeBudget(): ResponseTimeBudget {
  /** Newest first. */
  let queries: {endedAt: number; ms: number}[] = [];
  let heldCount = 0;
  const recent = (now: number): typeof queries =>
    queries.filter(({endedAt}) => Math.abs(now - endedAt) < MINUTE);

  return {
    hold(query) {
      heldCount++;
      return query.finally(() => heldCount--);
    },
    record(startedAt) {
      const endedAt = Date.now();
      queries = [
        {endedAt, ms: Math.max(0, endedAt - startedAt)},
        ...recent(endedAt),
      ];
    },
    wait(count, expectedMs = 0) {
      const now = Date.now();
      const slowest = Math.max(
        expectedMs,
        ...queries.slice(0, 5).map(({ms}) => ms),
      );
      // Response times vary, so a query not yet answered counts double.
      let total = Math.min(2 * slowest, MAX_EXPECTED) * (heldCount + count);
      if (total > BUDGET) return RECHECK;
      // The newest query that does not fit has to leave the minute first.
      const blocking = recent(now).find(({ms}) => (total += ms) > BUDGET);
      return blocking ? blocking.endedAt + MINUTE - now : 0;
    },
  };
}
