import {sortBy} from 'es-toolkit';

import {type CheckRun, latestRuns} from 'src/domain/thread/checks';
import type {Check, CheckList} from 'src/domain/thread/types';

import type {Call, GitHubClient} from '../client';
import {
  ChecksDocument,
  type ChecksQuery,
  type RunFieldsFragment,
} from '../operations.generated';
import {toCheckState} from '../subjects';
import {type Connection, FULL_PAGE, allNodes} from './paging';
import {queryPart} from './parts';

type Pull = Extract<ChecksQuery['node'], {__typename: 'PullRequest'}>;
type Contexts = NonNullable<Pull['statusCheckRollup']>['contexts'];
type Node = NonNullable<NonNullable<Contexts['nodes']>[0]>;

const ORDER: Check['state'][] = ['failing', 'pending', 'passing', 'skipped'];
const CONCLUSIONS: Record<string, Check['state']> = {
  SUCCESS: 'passing',
  NEUTRAL: 'skipped',
  SKIPPED: 'skipped',
  STALE: 'skipped',
};

function summarise(state: string, description: string | null): string {
  const words = state[0] + state.slice(1).toLowerCase().replace(/_/g, ' ');
  return description ? `${words} · ${description}` : words;
}

export function toConclusion(conclusion: string | null): Check['state'] {
  return conclusion ? (CONCLUSIONS[conclusion] ?? 'failing') : 'pending';
}

export function toRun(node: RunFieldsFragment): CheckRun {
  if (node.__typename === 'StatusContext') {
    return {
      checkKey: JSON.stringify([node.context]),
      startedAt: Date.parse(node.createdAt),
      state: toCheckState(node.state),
    };
  }
  const {name, conclusion, startedAt, checkSuite} = node;
  const {app, workflowRun: run, createdAt} = checkSuite;
  // A run can be cancelled before it starts.
  const time = startedAt ?? (conclusion && createdAt);
  return {
    checkKey: JSON.stringify([name, app?.id, run?.workflow.id, run?.event]),
    startedAt: time ? Date.parse(time) : Infinity,
    state: toConclusion(conclusion),
  };
}

function toCheck(node: Node, state: Check['state']): Check {
  if (node.__typename === 'StatusContext') {
    return {
      id: node.id,
      name: node.context,
      state,
      summary: summarise(node.state, node.description),
      url: node.targetUrl,
      isStatus: true,
    };
  }
  const run = node.checkSuite.workflowRun;
  // One job can run for two events, such as a push and its pull request.
  const event = run && run.event !== 'pull_request' ? ` (${run.event})` : '';
  return {
    id: node.id,
    name: run ? `${run.workflow.name} / ${node.name}${event}` : node.name,
    state,
    summary: summarise(node.conclusion ?? node.status, node.title),
    url: node.permalink,
    isStatus: false,
  };
}

/** The latest run of each check on a pull request's head commit, failing first. */
export async function fetchChecks(
  github: GitHubClient,
  pullId: string,
  options: Pick<Call, 'isBackground'> = {},
): Promise<CheckList> {
  let isPartial = false;
  const emptyPage = (hasNextPage: boolean): Connection<Node> => ({
    pageInfo: {hasNextPage, endCursor: null},
    nodes: [],
  });
  const nodes = await allNodes(emptyPage(true), FULL_PAGE, async paging => {
    const pull = await queryPart(
      github,
      ChecksDocument,
      {id: pullId, ...paging},
      {...options, onMissing: () => (isPartial = true)},
      ({node}) => (node?.__typename === 'PullRequest' ? node : null),
    );
    return pull.statusCheckRollup?.contexts ?? emptyPage(false);
  });
  const runs = latestRuns(nodes.map(node => ({...toRun(node), node})));
  const checks = sortBy(
    runs.map(({node, state}) => toCheck(node, state)),
    [({state}) => ORDER.indexOf(state)],
  );
  return {checks, isPartial};
}
