import {
  type PullRef,
  type RefOf,
  type SubjectRef,
  subjectKey,
  subjectName,
} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';

/** What can be edited. An opening post goes by its subject's type. */
type PostKind =
  'Issue' | 'PullRequest' | 'Discussion' | Exclude<Comment['kind'], 'opening'>;

export type EditTarget = SubjectRef & {
  kind: 'edit';
  post: PostKind;
  id: string;
  /** The text that the edit began from. */
  body: string;
};

export type ReviewTarget = PullRef & {
  kind: 'review';
  subjectId: string;
  /** The head commit on the screen that led to the composer. */
  headOid: string;
  isAuthor: boolean;
};

export type NewPostTarget =
  | ReviewTarget
  | {kind: 'issue'; repo: string}
  | (SubjectRef & {kind: 'comment'; subjectId: string; quote?: string})
  | (RefOf<'Discussion'> & {
      kind: 'nestedReply';
      discussionId: string;
      parentId: string;
      quote?: string;
    })
  | (PullRef & {
      kind: 'reply';
      reviewThreadId: string;
      /** The REST id of the review thread's first comment. */
      firstCommentId: string;
      quote?: string;
    });

/** Where the composer's text will go. The title names its thread in Drafts. */
export type ComposerTarget = (NewPostTarget | EditTarget) & {
  threadTitle?: string;
};

export const TARGET_NAMES: Record<ComposerTarget['kind'], string> = {
  issue: 'New issue',
  comment: 'New comment',
  reply: 'Reply',
  review: 'Review',
  nestedReply: 'Reply',
  edit: 'Edit',
};

/** Such as "owner/name #12". */
export function targetPlace(target: ComposerTarget): string {
  return target.kind === 'issue' ? target.repo : subjectName(target);
}

export function draftKey(target: ComposerTarget): string {
  switch (target.kind) {
    case 'issue':
      // GitHub ignores case in names.
      return `new:${target.repo.toLowerCase()}`;
    case 'comment':
      return subjectKey(target);
    case 'reply':
      return `reply:${target.reviewThreadId}`;
    case 'review':
      return `review:${target.subjectId}`;
    case 'nestedReply':
      return `reply:${target.parentId}`;
    case 'edit':
      return `edit:${target.id}`;
  }
}

/** Like `draftKey`, but a subject's id outlasts a rename of its repository. */
export function targetId(target: ComposerTarget): string {
  return 'subjectId' in target
    ? `${target.kind}:${target.subjectId}`
    : draftKey(target);
}
