import {countBy} from 'es-toolkit';

import {repoUrl} from '../../addresses';
import type {Check, Pull} from '../../world/types';
import {type PageArgs, connection} from '../connection';
import type {Resolvers} from '../resolvers';

const RUNNING = ['IN_PROGRESS', 'QUEUED', 'PENDING', 'WAITING', 'EXPECTED'];
const PASSING = ['SUCCESS', 'NEUTRAL', 'SKIPPED'];

type Rollup = {id: string; state: string; pull: Pull};

export function rollupOf(pull: Pull): Rollup | null {
  if (!pull.checks.length) return null;
  const open = pull.checks.filter(({state}) => !PASSING.includes(state));
  const isFailing = open.some(({state}) => !RUNNING.includes(state));
  const state = isFailing ? 'FAILURE' : open.length ? 'PENDING' : 'SUCCESS';
  return {id: `SCR_${pull.id}`, state, pull};
}

function contextOf(check: Check, id: string, url: string, at: string): object {
  const {name, state, description} = check;
  if (check.isStatus) {
    const __typename = 'StatusContext';
    const times = {createdAt: at, updatedAt: at};
    return {...check, ...times, __typename, id, context: name, targetUrl: url};
  }
  const isRunning = RUNNING.includes(state);
  return {
    ...check,
    __typename: 'CheckRun',
    id,
    url,
    permalink: url,
    detailsUrl: url,
    title: description,
    status: isRunning ? state : 'COMPLETED',
    conclusion: isRunning ? null : state,
    startedAt: at,
    completedAt: isRunning ? null : at,
    checkSuite: {id: `CS_${id}`, workflowRun: {workflow: {name: 'CI'}}},
  };
}

const byState = (checks: Check[]): object[] =>
  Object.entries(countBy(checks, ({state}) => state)).map(([state, count]) => ({
    state,
    count,
  }));

export const StatusCheckRollup: Resolvers<Rollup> = {
  contexts({id, pull}, call, args: PageArgs) {
    const runs = pull.checks.filter(check => !check.isStatus);
    const statuses = pull.checks.filter(check => check.isStatus);
    const contexts = pull.checks.map((check, index) => {
      const url = `${repoUrl(call, pull.repository)}/runs/${index + 1}`;
      return contextOf(check, `${id}_${index}`, url, pull.updatedAt);
    });
    return {
      ...connection(contexts, args),
      checkRunCount: runs.length,
      checkRunCountsByState: byState(runs),
      statusContextCount: statuses.length,
      statusContextCountsByState: byState(statuses),
    };
  },
};
