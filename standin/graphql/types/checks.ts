import {countBy} from 'es-toolkit';

import {repoUrl} from '../../addresses';
import type {ApiCall} from '../../call';
import type {Check, CheckAnnotation, Pull} from '../../world/types';
import {type PageArgs, connection} from '../connection';
import type {Resolvers} from '../resolvers';

const RUNNING = ['IN_PROGRESS', 'QUEUED', 'PENDING', 'WAITING', 'EXPECTED'];
const PASSING = ['SUCCESS', 'NEUTRAL', 'SKIPPED'];

type Rollup = {id: string; state: string; pull: Pull};

/** As on GitHub, it counts runs that a later run has replaced. */
export function rollupOf(pull: Pull): Rollup | null {
  if (!pull.checks.length) return null;
  const open = pull.checks.filter(({state}) => !PASSING.includes(state));
  const isFailing = open.some(({state}) => !RUNNING.includes(state));
  const state = isFailing ? 'FAILURE' : open.length ? 'PENDING' : 'SUCCESS';
  return {id: `SCR_${pull.id}`, state, pull};
}

function annotationOf(seed: CheckAnnotation, treeUrl: string): object {
  const {path = '.github', level = 'FAILURE', line = 1, endLine = line} = seed;
  return {
    ...seed,
    path,
    annotationLevel: level,
    blobUrl: `${treeUrl}/${path}`,
    location: {start: {line}, end: {line: endLine}},
  };
}

function contextOf(
  call: ApiCall,
  pull: Pull,
  check: Check,
  index: number,
): object {
  const {
    name,
    state,
    description,
    workflow = 'CI',
    event = 'pull_request',
  } = check;
  const {repository, updatedAt: at} = pull;
  const id = `CR_${pull.id}_${index}`;
  const url = `${repoUrl(call, repository)}/runs/${index + 1}`;
  const startedAt = check.startedAt === undefined ? at : check.startedAt;
  if (check.isStatus) {
    const __typename = 'StatusContext';
    const times = {createdAt: startedAt, updatedAt: at};
    return {...check, ...times, __typename, id, context: name, targetUrl: url};
  }
  const isRunning = RUNNING.includes(state);
  const treeUrl = `${repoUrl(call, repository)}/blob/${pull.headRefOid}`;
  const run = {
    ...check,
    __typename: 'CheckRun',
    id,
    databaseId: index + 1,
    repository,
    url,
    permalink: url,
    detailsUrl: url,
    title: description,
    status: isRunning ? state : 'COMPLETED',
    conclusion: isRunning ? null : state,
    startedAt,
    completedAt: isRunning ? null : at,
    steps: Object.entries(check.steps ?? {}).map(
      ([step, conclusion], before) => ({
        name: step,
        number: before + 1,
        status: 'COMPLETED',
        conclusion,
      }),
    ),
    annotations: check.annotations?.map(one => annotationOf(one, treeUrl)),
    checkSuite: {
      id: `CS_${id}`,
      createdAt: startedAt ?? pull.createdAt,
      app: {id: 'A_actions'},
      workflowRun: {event, workflow: {id: `W_${workflow}`, name: workflow}},
    },
  };
  // Checks are plain seeds, so `node(id:)` learns of a run when it is listed.
  call.world.nodes.set(id, run);
  return run;
}

const byState = (checks: Check[]): object[] =>
  Object.entries(countBy(checks, ({state}) => state)).map(([state, count]) => ({
    state,
    count,
  }));

export const StatusCheckRollup: Resolvers<Rollup> = {
  contexts({pull}, call, args: PageArgs) {
    const runs = pull.checks.filter(check => !check.isStatus);
    const statuses = pull.checks.filter(check => check.isStatus);
    const contexts = pull.checks.map((check, index) =>
      contextOf(call, pull, check, index),
    );
    return {
      ...connection(contexts, args),
      checkRunCount: runs.length,
      checkRunCountsByState: byState(runs),
      statusContextCount: statuses.length,
      statusContextCountsByState: byState(statuses),
    };
  },
};
