import type {Time} from './clock';

// Fields carry their GraphQL names, so most need no resolver.

export type GraphNode<Name extends string = string> = {
  __typename: Name;
  id: string;
  databaseId: number;
};

export type Actor = GraphNode<'User' | 'Bot' | 'Organization'> & {
  login: string;
  name: string | null;
};

/** A login (`name[bot]` for a bot), an actor, or null for a deleted user. */
export type ActorRef = string | Actor | null;

export type Team = GraphNode<'Team'> & {
  slug: string;
  name: string;
  organization: Actor;
};

export type Token = {
  value: string;
  user: Actor;
  kind: 'classic' | 'oauth' | 'fine-grained';
  scopes: string[];
  expiresAt: Time | null;
  refreshToken: string | null;
};

export type Permission = 'READ' | 'TRIAGE' | 'WRITE' | 'MAINTAIN' | 'ADMIN';
export type MergeMethod = 'MERGE' | 'SQUASH' | 'REBASE';

export type Label = GraphNode<'Label'> & {
  name: string;
  color: string;
  description: string | null;
};

export type Milestone = GraphNode<'Milestone'> & {
  number: number;
  title: string;
  state: 'OPEN' | 'CLOSED';
  dueOn: Time | null;
  createdAt: Time;
};

/** Text, bytes, a symbolic link's target, or a submodule's address. */
export type Content = string | Buffer | {symlink: string} | {submodule: string};

export type Repo = GraphNode<'Repository'> & {
  owner: Actor;
  name: string;
  nameWithOwner: string;
  description: string | null;
  language: string | null;
  stargazerCount: number;
  defaultBranch: string;
  isPrivate: boolean;
  isArchived: boolean;
  hasIssuesEnabled: boolean;
  /** The logins that have stopped watching it. */
  unwatchedBy: string[];
  mergeMethods: MergeMethod[];
  /** What users outside `permissions` may do; null hides it from them. */
  permission: Permission | null;
  permissions: Record<string, Permission | null>;
  contents: Record<string, Content>;
  /** More branches, tags or commit ids. All have the same contents. */
  otherRefs?: string[];
  labels: Label[];
  milestones: Milestone[];
  topics: Map<number, Topic>;
  /** They take their numbers from the same series as `topics`. */
  discussions: Map<number, Discussion>;
  releases: Release[];
  lastNumber: number;
  createdAt: Time;
};

/** Anything that someone wrote and others can react to. */
type Post<Name extends string> = GraphNode<Name> & {
  repository: Repo;
  author: Actor | null;
  body: string;
  createdAt: Time;
  updatedAt: Time;
  lastEditedAt: Time | null;
  minimizedReason: string | null;
  reactions: {content: string; user: Actor}[];
};
export type AnyPost =
  | Topic
  | Comment
  | Review
  | ReviewComment
  | Discussion
  | DiscussionComment
  | CommitComment;

type TopicFields = {
  number: number;
  title: string;
  state: 'OPEN' | 'CLOSED' | 'MERGED';
  stateReason: string | null;
  closedAt: Time | null;
  locked: boolean;
  activeLockReason: string | null;
  labels: Label[];
  assignees: Actor[];
  milestone: Milestone | null;
  timeline: TimelineItem[];
};

export type Issue = Post<'Issue'> & TopicFields;

export type Pull = Post<'PullRequest'> &
  TopicFields & {
    isDraft: boolean;
    baseRefName: string;
    headRefName: string;
    headRefOid: string;
    mergeStateStatus: string;
    /** How many more reads find GitHub still working out `mergeable`. */
    unknownReads: number;
    isMergeQueueEnabled: boolean;
    stack: {id: string; number: number; size: number} | null;
    mergedBy: Actor | null;
    mergedWith: {method: MergeMethod; title: string} | null;
    reviewers: (Actor | Team)[];
    reviewThreads: ReviewThread[];
    files: ChangedFile[];
    /** Each login's `FileViewedState`, by path. */
    viewed: Record<string, Map<string, string>>;
    checks: Check[];
  };

/** An issue or a pull request. */
export type Topic = Issue | Pull;

export type Comment = Post<'IssueComment'> & {topic: Topic};

export type Review = Post<'PullRequestReview'> & {
  topic: Pull;
  state:
    'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED' | 'DISMISSED' | 'PENDING';
  comments: ReviewComment[];
  /** The head when it was written. */
  commitOid: string;
};

export type ReviewThread = GraphNode<'PullRequestReviewThread'> & {
  topic: Pull;
  repository: Repo;
  path: string;
  /** Null for a remark on the whole file. */
  originalLine: number | null;
  diffSide: 'LEFT' | 'RIGHT';
  originalStartLine: number | null;
  startDiffSide: 'LEFT' | 'RIGHT' | null;
  /** How far later commits have moved its lines down. */
  movedBy: number;
  diffHunk: string;
  isResolved: boolean;
  isOutdated: boolean;
  comments: ReviewComment[];
};

export type ReviewComment = Post<'PullRequestReviewComment'> & {
  topic: Pull;
  thread: ReviewThread;
  pullRequestReview: Review;
};

export type Discussion = Post<'Discussion'> & {
  number: number;
  title: string;
  closed: boolean;
  locked: boolean;
  category: {name: string; isAnswerable: boolean};
  labels: Label[];
  poll: {
    question: string;
    options: {option: string; totalVoteCount: number}[];
  } | null;
  answer: DiscussionComment | null;
  /** Only those at the top level. */
  comments: DiscussionComment[];
};

export type DiscussionComment = Post<'DiscussionComment'> & {
  topic: Discussion;
  replyTo: DiscussionComment | null;
  replies: DiscussionComment[];
  deletedAt: Time | null;
};

type CommitComment = Post<'CommitComment'> & {
  commit: Commit;
  path: string | null;
};

export type Release = Post<'Release'> & {
  tagName: string;
  name: string | null;
  isDraft: boolean;
  isPrerelease: boolean;
};

/** Any other member of the timeline unions, with that type's own fields. */
export type TimelineEvent = GraphNode & {
  topic: Topic;
  repository: Repo;
  actor: Actor | null;
  createdAt: Time;
  [field: string]: unknown;
};

export type TimelineItem = Comment | Review | TimelineEvent;

export type Commit = GraphNode<'Commit'> & {
  repository: Repo;
  oid: string;
  message: string;
  user: Actor | null;
  committedDate: Time;
  pull: Pull | null;
  parentOid: string | null;
  /** A merge commit's second parent. */
  mergedOid?: string;
  files: ChangedFile[];
  comments: CommitComment[];
};

export type ChangedFile = {
  filename: string;
  status?: string;
  previous_filename?: string;
  /** Missing for binary, empty, purely renamed and very large files. */
  patch?: string;
  additions?: number;
  deletions?: number;
};

export type Check = {
  name: string;
  /** A conclusion such as FAILURE, or IN_PROGRESS, QUEUED or PENDING. */
  state: string;
  /** A commit status rather than a check run. */
  isStatus?: boolean;
  isRequired?: boolean;
  description?: string;
  /** Of two runs with one name, workflow and event, the later replaces the other. */
  startedAt?: Time | null;
  workflow?: string;
  event?: string;
  summary?: string;
  /** Each step's conclusion, by its name. */
  steps?: Record<string, string>;
  annotations?: CheckAnnotation[];
};

export type CheckAnnotation = {
  message: string;
  level?: 'FAILURE' | 'WARNING' | 'NOTICE';
  title?: string;
  path?: string;
  line?: number;
  endLine?: number;
};

export type Notification = {
  id: string;
  user: Actor;
  repository: Repo;
  topic: Topic | null;
  type: string;
  title: string;
  /** The subject's address under its repository, such as `issues/12`. */
  path: string | null;
  reason: string;
  unread: boolean;
  isDone: boolean;
  isMuted: boolean;
  updatedAt: Time;
  lastReadAt: Time | null;
  /** When it last went from unread to read, in milliseconds. */
  readAtMs: number | null;
};
