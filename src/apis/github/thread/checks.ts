import {sortBy} from 'es-toolkit';

import type {Check, CheckList} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {ChecksDocument, type ChecksQuery} from '../operations.generated';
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

function toCheck(node: Node): Check {
  if (node.__typename === 'StatusContext') {
    return {
      id: node.id,
      name: node.context,
      state: toCheckState(node.state),
      summary: summarise(node.state, node.description),
      url: node.targetUrl,
    };
  }
  const {conclusion} = node;
  const workflow = node.checkSuite.workflowRun?.workflow.name;
  return {
    id: node.id,
    name: workflow ? `${workflow} / ${node.name}` : node.name,
    state: conclusion ? (CONCLUSIONS[conclusion] ?? 'failing') : 'pending',
    summary: summarise(conclusion ?? node.status, node.title),
    url: node.permalink,
  };
}

/** Every run and status on a pull request's head commit, failing first. */
export async function fetchChecks(
  github: GitHubClient,
  pullId: string,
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
      {onMissing: () => (isPartial = true)},
      ({node}) => (node?.__typename === 'PullRequest' ? node : null),
    );
    return pull.statusCheckRollup?.contexts ?? emptyPage(false);
  });
  const checks = sortBy(nodes.map(toCheck), [
    ({state}) => ORDER.indexOf(state),
  ]);
  return {checks, isPartial};
}
