import {
  type IssueOrPullRef,
  type PullRef,
  type SubjectRef,
  subjectKey,
} from 'src/domain/subject';

/** What can be edited. An opening post goes by its subject's type. */
type PostKind = IssueOrPullRef['type'] | 'comment' | 'review' | 'reviewComment';

export type EditTarget = SubjectRef & {
  kind: 'edit';
  post: PostKind;
  id: string;
  body: string;
};

export type NewPostTarget =
  | {kind: 'issue'; repo: string}
  | (SubjectRef & {kind: 'comment'; subjectId: string; quote?: string})
  | (PullRef & {
      kind: 'reply';
      reviewThreadId: string;
      /** The REST id of the review thread's first comment. */
      firstCommentId: string;
      quote?: string;
    });

/** Where the composer's text will go. */
export type ComposerTarget = NewPostTarget | EditTarget;

export function draftKey(target: ComposerTarget): string {
  switch (target.kind) {
    case 'issue':
      // GitHub ignores case in names.
      return `new:${target.repo.toLowerCase()}`;
    case 'comment':
      return subjectKey(target);
    case 'reply':
      return `reply:${target.reviewThreadId}`;
    case 'edit':
      return `edit:${target.id}`;
  }
}
