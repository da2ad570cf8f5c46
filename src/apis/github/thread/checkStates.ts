import {latestRuns, summarizeChecks} from 'src/domain/thread/checks';
import type {PullDetails} from 'src/domain/thread/types';

import type {Call, GitHubClient} from '../client';
import {nodesOf, queryWhole} from '../graphql';
import {
  CheckStatesDocument,
  type CheckStatesQuery,
} from '../operations.generated';
import {toCheckState} from '../subjects';
import {fetchChecks, toRun} from './checks';
import {FULL_PAGE, withSmallerRetry} from './paging';

type Summary = PullDetails['checks'];
type Node = CheckStatesQuery['nodes'][0];

/**
 * GitHub's rollup counts runs that were since replaced, so it can be trusted
 * only if all passed or there is just one. Otherwise use `fetchCheckStates`.
 */
export function isRollupReliable(rollup: {
  state: string;
  contexts?: {totalCount: number};
}): boolean {
  return rollup.state === 'SUCCESS' || rollup.contexts?.totalCount === 1;
}

/** The state of each pull request's latest runs, in the order of `pullIds`. */
export async function fetchCheckStates(
  github: GitHubClient,
  pullIds: string[],
  options: Pick<Call, 'isBackground'>,
): Promise<Summary[]> {
  async function summarize(id: string, node?: Node): Promise<Summary> {
    const rollup = node?.__typename === 'PullRequest' && node.statusCheckRollup;
    if (!rollup) return null;
    const {contexts} = rollup;
    const total = contexts.totalCount;
    const runs = nodesOf(contexts);
    const {checks, isPartial} =
      (contexts.nodes?.length ?? total) < total
        ? await fetchChecks(github, id, options)
        : {checks: latestRuns(runs.map(toRun)), isPartial: runs.length < total};
    // A run that is withheld may be the one that fails.
    return isPartial
      ? {state: toCheckState(rollup.state), total}
      : summarizeChecks(checks);
  }

  const {data} = await withSmallerRetry(FULL_PAGE, size =>
    queryWhole(github, CheckStatesDocument, {ids: pullIds, size}, options),
  );
  return Promise.all(pullIds.map((id, i) => summarize(id, data.nodes[i])));
}
