import type {CheckState} from 'src/domain/subject';

import type {Check, PullDetails, ThreadHeader} from './types';

const WORST_FIRST: CheckState[] = ['failing', 'pending'];

export function pullOf(thread: ThreadHeader): PullDetails | null {
  return thread.type === 'PullRequest' ? thread.pull : null;
}

/** What a pull request's header says about all of its checks. */
export function summarizeChecks(checks: Check[]): PullDetails['checks'] {
  if (!checks.length) return null;
  const worst = WORST_FIRST.find(state =>
    checks.some(one => one.state === state),
  );
  return {state: worst ?? 'passing', total: checks.length};
}
