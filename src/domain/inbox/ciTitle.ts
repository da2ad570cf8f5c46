import {describeType} from 'src/domain/subjectTypes';

import type {Notification} from './notification';

export type CiRun = {workflow: string; result: string; branch: string};

const TITLE = /^(.+) workflow run(?:, Attempt #\d+)? (.+?) for (\S+) branch$/;

/** A CI notification has no address. Only its title says what ran, and where. */
export function ciRunOf({type, title}: Notification): CiRun | null {
  if (describeType(type).group !== 'ci') return null;
  const [, workflow, result, branch] = TITLE.exec(title) ?? [];
  return workflow && result && branch ? {workflow, result, branch} : null;
}

/** How GitHub's list of runs filters by each result. */
const STATUSES = new Map([
  ['failed', 'failure'],
  ['failed at startup', 'failure'],
  ['succeeded', 'success'],
  ['cancelled', 'cancelled'],
  ['skipped', 'skipped'],
]);

export const statusOf = ({result}: CiRun): string | undefined =>
  STATUSES.get(result);

/** The search of GitHub's Actions page that lists runs like this one. */
export function runsQuery(run: CiRun): string {
  const status = statusOf(run);
  return [
    `workflow:${JSON.stringify(run.workflow)}`,
    status && `is:${status}`,
    `branch:${run.branch}`,
  ]
    .filter(Boolean)
    .join(' ');
}
