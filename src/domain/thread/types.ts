import type {ReactionType} from 'src/domain/reaction';
import type {
  Actor,
  CheckState,
  PullRef,
  RefOf,
  SubjectRef,
  SubjectState,
} from 'src/domain/subject';

import type {EventType} from './events';

// Times are the host's, in milliseconds, and every `id` is a GraphQL node id.

export type Reactions = {
  reactions: Partial<Record<ReactionType, number>>;
  viewerReactions: ReactionType[];
  viewerCanReact: boolean;
};

export type Comment = Reactions & {
  /** An opening post has the id of its subject. */
  id: string;
  kind:
    'opening' | 'comment' | 'review' | 'reviewComment' | 'discussionComment';
  /** A review comment's id in REST. */
  fullDatabaseId?: string;
  url: string;
  author: Actor;
  /** GitHub's `authorAssociation`, such as "MEMBER". */
  association: string;
  body: string;
  createdAt: number;
  editedAt: number | null;
  /** Why a maintainer hid it; empty when no reason was given. */
  hiddenReason?: string;
  /** Part of the viewer's own review, not yet submitted. */
  isPending?: boolean;
  /** For a comment on a commit, such as "pool.js in 0a1b2c3". */
  commentedOn?: string;
  /** The discussion comment that it replies to. Replies nest one deep. */
  parentId?: string;
  /** It was chosen as its discussion's answer. */
  isAnswer?: boolean;
  /** Its text is gone, and it stays to hold its replies. */
  isDeleted?: boolean;
  /** Its body is not Markdown, and its time is whatever its author set. */
  isCommitMessage?: boolean;
  /** Only a review has one. */
  verdict?: Verdict;
  /** The head commit that a review was written on. */
  commitOid?: string;
  viewerDidAuthor: boolean;
  viewerCanUpdate: boolean;
  viewerCanDelete: boolean;
};

export type Verdict =
  'approved' | 'changesRequested' | 'commented' | 'dismissed';

export type TimelineEvent = {
  id: string;
  kind: 'event';
  type: EventType;
  actor: Actor;
  createdAt: number;
  /** What it was done to or with, such as a label's name. */
  detail?: string;
  /** The head commit after a push. */
  oid?: string;
  /** The head commit that a force-push replaced. */
  beforeOid?: string;
  /** A commit, issue or pull request that it points to. */
  link?: {name: string; title: string; url: string};
};

export type TimelineItem = Comment | TimelineEvent;

/** The items between two cursors, which have not been fetched. */
export type Gap = {count: number; after: string | null; before: string | null};

/** Without a gap, every item is in `tail`. */
export type Timeline = {
  head: TimelineItem[];
  gap: Gap | null;
  tail: TimelineItem[];
};

export type ReviewThread = {
  id: string;
  /** The review that began it. */
  reviewId: string | null;
  path: string;
  /** Null when it is outdated, or about the whole file. */
  line: number | null;
  originalLine: number | null;
  side: 'LEFT' | 'RIGHT';
  /**
   * Where a remark on several lines starts. It is numbered as `line` is, or as
   * `originalLine` if that is null. Copies stored by 0.1.0 do not have it.
   */
  start?: {line: number; side: ReviewThread['side']} | null;
  /** The end of its diff hunk, each line with its "+", "-" or space. */
  hunk: string[];
  isResolved: boolean;
  isOutdated: boolean;
  viewerCanReply: boolean;
  /** Oldest first, and never empty. */
  comments: Comment[];
};

export type Label = {id: string; name: string; color: string};
export type Assignee = Actor & {id: string};
type Milestone = {id: string; title: string};

/** A team's `login` is "organisation/slug". */
export type Reviewer = Assignee & {
  isTeam: boolean;
  isRequested: boolean;
  verdict: Verdict | null;
};

export type Check = {
  id: string;
  name: string;
  state: CheckState | 'skipped';
  summary: string;
  url: string | null;
  /** A commit status has no steps or annotations. */
  isStatus: boolean;
};

export type CheckList = {checks: Check[]; isPartial: boolean};

export type OwnReview = Pick<
  Comment,
  'id' | 'verdict' | 'body' | 'createdAt' | 'commitOid'
>;

export type PullDetails = {
  baseRef: string;
  headRef: string;
  headOid: string;
  changedFiles: number;
  additions: number;
  deletions: number;
  reviewers: Reviewer[];
  /** The viewer's latest review, which may lie in the timeline's gap. */
  ownReview?: OwnReview;
  checks: {state: CheckState; total: number} | null;
};

/** The header fields that every type of subject has. */
export type CommonHeader = {
  id: string;
  url: string;
  title: string;
  state: SubjectState;
  /** Shown in place of the state, by a type that has words of its own. */
  status?: {name: string; color: 'open' | 'merged' | 'secondary'};
  /** More lines for the details, such as `{Category: 'Ideas'}`. */
  facts?: Record<string, string>;
  updatedAt: number;
  labels: Label[];
  assignees: Assignee[];
  milestone: Milestone | null;
  locked: boolean;
  isArchived: boolean;
  /** GitHub's `RepositoryPermission`, such as "WRITE". */
  viewerPermission: string | null;
  viewerCanClose: boolean;
  viewerCanReopen: boolean;
  viewerCanLabel: boolean;
  viewerCanAssign: boolean;
};

/**
 * The type and the repository's name are GitHub's current ones. They may differ
 * from those asked for: a link to issue 7 can lead to pull request 7.
 */
export type ThreadHeader = CommonHeader &
  (
    | Exclude<SubjectRef, PullRef | RefOf<'Commit'>>
    | (PullRef & {pull: PullDetails})
    | (RefOf<'Commit'> & {changedFiles: number | null})
  );

/** Why a response was partial. A retry can help only with `failed`. */
export type Missing = 'failed' | 'withheld';

export type Thread = ThreadHeader & {
  opening: Comment;
  timeline: Timeline;
  reviewThreads: ReviewThread[];
  /** The thread includes all activity up to this time. 0 for a first page. */
  currentAsOf: number;
  missing?: Missing;
  /** The repository's highest issue or pull request number, if it is known. */
  newestNumber?: number;
};

export type PullThread = Extract<Thread, PullRef>;
