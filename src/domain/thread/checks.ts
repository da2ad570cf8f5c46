import type {CheckState} from 'src/domain/subject';

import type {Check, PullDetails} from './types';

/** One run of a check. GitHub keeps the runs that a later one has replaced. */
export type CheckRun = Pick<Check, 'state'> & {
  /** The same for every run of one check. */
  checkKey: string;
  /** Infinity while it waits to start. */
  startedAt: number;
};

export type CheckAnnotation = {
  level: 'failure' | 'warning' | 'notice';
  /** Null when it is about the job, and not about a file. */
  place: {path: string; startLine: number; line: number; url: string} | null;
  title: string;
  message: string;
};

export type CheckFailure = {
  /** Markdown. */
  summary: string;
  failedSteps: string[];
  annotations: CheckAnnotation[];
  annotationCount: number;
};

const WORST_FIRST: CheckState[] = ['failing', 'pending'];

/** The latest run of each check. Of two that began together, the later in the list wins. */
export function latestRuns<Run extends CheckRun>(runs: Run[]): Run[] {
  const latest = new Map<string, Run>();
  for (const run of runs) {
    const other = latest.get(run.checkKey);
    if (!other || run.startedAt >= other.startedAt) {
      latest.set(run.checkKey, run);
    }
  }
  return [...latest.values()];
}

/** What the header and the inbox row say about a pull request's latest runs. */
export function summarizeChecks(
  checks: Pick<Check, 'state'>[],
): PullDetails['checks'] {
  if (!checks.length) return null;
  const worst = WORST_FIRST.find(state =>
    checks.some(one => one.state === state),
  );
  return {state: worst ?? 'passing', total: checks.length};
}
