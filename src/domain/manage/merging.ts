import type {CheckState} from 'src/domain/subject';

export type MergeMethod = 'merge' | 'squash' | 'rebase';

export type Mergeability = {
  state: string;
  isDraft: boolean;
  headOid: string;
  baseRef: string;
  checks: CheckState | null;
  /** GitHub's `MergeableState`, which reports only conflicts. */
  mergeable: string;
  mergeStateStatus: string;
  /** The base branch requires reviews, and they do not yet allow the merge. */
  needsApproval: boolean;
  hasQueue: boolean;
  isStacked: boolean;
  /** Those that the repository allows. */
  methods: MergeMethod[];
  defaultMethod: MergeMethod;
  /** A rebase makes no commit of its own, so it has none. */
  titles: Partial<Record<MergeMethod, string>>;
};

/** The head commit and the base branch that the user saw. */
type SeenPull = Pick<Mergeability, 'headOid' | 'baseRef'>;

export type MergeRequest = SeenPull & {
  method: MergeMethod;
  /** Blank leaves the title to GitHub. */
  title: string;
};

export const MERGE_BLOCKERS = {
  finished: 'This pull request is no longer open.',
  draft: 'This pull request is a draft. It must be marked ready for review.',
  stack:
    'This pull request is part of a stack, and merging it also merges those beneath it. Merge it on GitHub.',
  queue:
    'This branch uses a merge queue. Add the pull request to it on GitHub.',
  moved:
    'New commits were pushed since you looked. Close this sheet to review them.',
  retargeted:
    'The base branch was changed since you looked. Close this sheet to review it.',
  conflicts: 'This branch has conflicts that must be resolved first.',
  unknown: 'GitHub is still working out whether this can be merged.',
  unapproved:
    'This pull request needs an approving review before it can be merged.',
  blocked:
    'Merging is blocked by the rules of the base branch, such as a required review or check.',
  behind: 'This branch is behind its base branch, and must be updated first.',
} as const;

export type MergeBlocker = keyof typeof MERGE_BLOCKERS;

/** Why a pull request cannot be merged from here. */
export function findMergeBlocker(
  pull: Mergeability,
  seen: SeenPull,
): MergeBlocker | null {
  const {mergeable, mergeStateStatus: status} = pull;
  if (pull.state !== 'OPEN') return 'finished';
  if (pull.isDraft) return 'draft';
  if (pull.isStacked) return 'stack';
  if (pull.hasQueue) return 'queue';
  if (pull.headOid !== seen.headOid) return 'moved';
  if (pull.baseRef !== seen.baseRef) return 'retargeted';
  if (mergeable === 'CONFLICTING' || status === 'DIRTY') return 'conflicts';
  if (mergeable !== 'MERGEABLE' || status === 'UNKNOWN') return 'unknown';
  if (status === 'BLOCKED')
    return pull.needsApproval ? 'unapproved' : 'blocked';
  return status === 'BEHIND' ? 'behind' : null;
}

/**
 * What to know about checks that do not block the merge. GitHub's rollup counts
 * failed runs that were rerun since, so `latestRuns` overrules a failing one.
 */
export function findMergeWarning(
  {checks: rollup, mergeStateStatus}: Mergeability,
  latestRuns?: CheckState,
): string | null {
  const checks = rollup === 'failing' ? (latestRuns ?? rollup) : rollup;
  if (checks === 'pending') return 'Some checks are still running.';
  return checks === 'failing' || mergeStateStatus === 'UNSTABLE'
    ? 'Some checks are failing, though they are not required.'
    : null;
}
