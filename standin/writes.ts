import type {Call} from './call';
import {Refusal} from './refusal';
import {canJoin, demand, demandRole, hasRole} from './rights';
import {isReview} from './world/post';
import type {
  Actor,
  MergeMethod,
  Pull,
  Review,
  Team,
  Topic,
} from './world/types';

// The rules that REST and GraphQL share.

const MERGE_OBSTACLES: Record<string, string> = {
  DIRTY: 'Pull Request is not mergeable',
  BLOCKED:
    'At least 1 approving review is required by reviewers with write access.',
  BEHIND: 'Head branch is out of date',
};
const METHOD_NAMES = {
  MERGE: 'Merge commits',
  SQUASH: 'Squash merges',
  REBASE: 'Rebase merges',
};

export function checkText(
  field: 'Body' | 'Title',
  text: string,
  {mayBeBlank = false} = {},
): string {
  const most = field === 'Body' ? 65_536 : 256;
  if (!mayBeBlank && !text.trim()) {
    throw new Refusal(422, `${field} can't be blank`);
  }
  if ([...text].length > most) {
    throw new Refusal(
      422,
      `${field} is too long (maximum is ${most} characters)`,
    );
  }
  return text;
}

/** The viewer's words, checked, as the seed of a post in `topic`. */
export function postIn(
  call: Call,
  topic: Topic,
  body: string,
): {author: Actor; body: string} {
  demandRole(call, topic.repository, 'READ');
  if (!canJoin(call, topic)) {
    throw new Refusal(403, 'Unable to create comment because issue is locked.');
  }
  return {author: call.viewer, body: checkText('Body', body)};
}

export const pendingReview = ({viewer}: Call, pull: Pull): Review | undefined =>
  pull.timeline
    .filter(isReview)
    .find(review => review.state === 'PENDING' && review.author === viewer);

export function changeReviewers(
  call: Call,
  pull: Pull,
  reviewers: (Actor | Team)[],
): void {
  const {repository} = pull;
  demandRole(call, repository, 'TRIAGE');
  for (const one of reviewers.filter(one => !pull.reviewers.includes(one))) {
    if (one === pull.author) {
      throw new Refusal(
        422,
        'Review cannot be requested from pull request author.',
      );
    }
    if (one.__typename === 'User' && !hasRole(one, repository, 'TRIAGE')) {
      throw new Refusal(
        422,
        `Reviews may only be requested from collaborators. One or more of the users or teams you specified is not a collaborator of the ${repository.nameWithOwner} repository.`,
      );
    }
  }
  call.world.setReviewers(pull, reviewers, {actor: call.viewer});
}

export const mergeHeadline = (pull: Pull, method: MergeMethod): string =>
  method === 'MERGE'
    ? `Merge pull request #${pull.number} from ${pull.repository.owner.login}/${pull.headRefName}`
    : `${pull.title} (#${pull.number})`;

function mergeObstacle(
  call: Call,
  pull: Pull,
  method: MergeMethod,
): string | undefined {
  const {state, mergeStateStatus, repository} = pull;
  if (state !== 'OPEN') return MERGE_OBSTACLES.DIRTY;
  if (pull.isDraft) return 'Pull Request is still a draft';
  if (pull.isMergeQueueEnabled || pull.stack) {
    return 'Changes must be made through the merge queue';
  }
  if (!repository.mergeMethods.includes(method)) {
    return `${METHOD_NAMES[method]} are not allowed on this repository.`;
  }
  const mayOverride =
    mergeStateStatus !== 'DIRTY' && hasRole(call.viewer, repository, 'ADMIN');
  return mayOverride ? undefined : MERGE_OBSTACLES[mergeStateStatus];
}

/** Merges, and gives the new commit's hash. */
export function mergePull(
  call: Call,
  pull: Pull,
  {
    method = 'MERGE',
    title,
    head,
  }: {method?: MergeMethod; title?: string; head?: string},
): string {
  demandRole(call, pull.repository, 'WRITE');
  demand(
    call,
    pull.repository,
    call.token.scopes.includes('workflow') ||
      !pull.files.some(file => file.filename.startsWith('.github/workflows/')),
  );
  const obstacle = mergeObstacle(call, pull, method);
  if (obstacle) throw new Refusal(405, obstacle);
  if (head && head !== pull.headRefOid) {
    throw new Refusal(
      409,
      'Head branch was modified. Review and try the merge again.',
    );
  }
  return call.world.merge(pull, {
    actor: call.viewer,
    method,
    title: title ?? mergeHeadline(pull, method),
  });
}
