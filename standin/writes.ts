import {ApiError} from './apiError';
import type {ApiCall} from './call';
import {canComment, hasRole, requireAllowed, requireRole} from './permissions';
import {isReview} from './world/post';
import type {
  Actor,
  Discussion,
  MergeMethod,
  Pull,
  Review,
  Team,
  Topic,
} from './world/types';

// The rules that REST and GraphQL share.

const MERGE_ERRORS: Record<string, string> = {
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
  const maxLength = field === 'Body' ? 65_536 : 256;
  if (!mayBeBlank && !text.trim()) {
    throw new ApiError(422, `${field} can't be blank`);
  }
  if ([...text].length > maxLength) {
    throw new ApiError(
      422,
      `${field} is too long (maximum is ${maxLength} characters)`,
    );
  }
  return text;
}

/** Checks that the viewer may post `body` in `topic`, and returns the post's seed. */
export function checkedPost(
  call: ApiCall,
  topic: Topic | Discussion,
  body: string,
): {author: Actor; body: string} {
  requireRole(call, topic.repository, 'READ');
  if (!canComment(call, topic)) {
    throw new ApiError(
      403,
      'Unable to create comment because issue is locked.',
    );
  }
  return {author: call.viewer, body: checkText('Body', body)};
}

export const pendingReview = (
  {viewer}: ApiCall,
  pull: Pull,
): Review | undefined =>
  pull.timeline
    .filter(isReview)
    .find(review => review.state === 'PENDING' && review.author === viewer);

export function changeReviewers(
  call: ApiCall,
  pull: Pull,
  reviewers: (Actor | Team)[],
): void {
  const {repository} = pull;
  requireRole(call, repository, 'TRIAGE');
  for (const one of reviewers.filter(one => !pull.reviewers.includes(one))) {
    if (one === pull.author) {
      throw new ApiError(
        422,
        'Review cannot be requested from pull request author.',
      );
    }
    if (one.__typename === 'User' && !hasRole(one, repository, 'TRIAGE')) {
      throw new ApiError(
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

function mergeError(
  call: ApiCall,
  pull: Pull,
  method: MergeMethod,
): string | undefined {
  const {state, mergeStateStatus, repository} = pull;
  if (state !== 'OPEN') return MERGE_ERRORS.DIRTY;
  if (pull.isDraft) return 'Pull Request is still a draft';
  if (pull.isMergeQueueEnabled || pull.stack) {
    return 'Changes must be made through the merge queue';
  }
  if (!repository.mergeMethods.includes(method)) {
    return `${METHOD_NAMES[method]} are not allowed on this repository.`;
  }
  const mayOverride =
    mergeStateStatus !== 'DIRTY' && hasRole(call.viewer, repository, 'ADMIN');
  return mayOverride ? undefined : MERGE_ERRORS[mergeStateStatus];
}

/** Merges, and gives the new commit's hash. */
export function mergePull(
  call: ApiCall,
  pull: Pull,
  {
    method = 'MERGE',
    title,
    head,
  }: {method?: MergeMethod; title?: string; head?: string},
): string {
  requireRole(call, pull.repository, 'WRITE');
  requireAllowed(
    call,
    pull.repository,
    call.token.scopes.includes('workflow') ||
      !pull.files.some(file => file.filename.startsWith('.github/workflows/')),
  );
  const error = mergeError(call, pull, method);
  if (error) throw new ApiError(405, error);
  if (head && head !== pull.headRefOid) {
    throw new ApiError(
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
