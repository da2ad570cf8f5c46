import type {SubjectRef} from 'src/domain/subject';

/** What can be edited. An opening post is its `issue` or `pull`. */
type PostKind = 'issue' | 'pull' | 'comment' | 'review' | 'reviewComment';

export type EditTarget = SubjectRef & {
  kind: 'edit';
  post: PostKind;
  id: string;
  body: string;
};

export type NewPostTarget =
  | {kind: 'issue'; repo: string}
  | (SubjectRef & {kind: 'comment'; subjectId: string; quote?: string})
  | (SubjectRef & {
      kind: 'reply';
      reviewThreadId: string;
      /** The REST id of the review thread's first comment. */
      firstCommentId: string;
      quote?: string;
    });

/** Where the composer's text will go. */
export type ComposerTarget = NewPostTarget | EditTarget;

export function draftKey(target: ComposerTarget): string {
  // GitHub ignores case in names.
  const repo = target.repo.toLowerCase();
  switch (target.kind) {
    case 'issue':
      return `new:${repo}`;
    case 'comment':
      return `${repo}#${target.number}`;
    case 'reply':
      return `reply:${target.reviewThreadId}`;
    case 'edit':
      return `edit:${target.id}`;
  }
}
