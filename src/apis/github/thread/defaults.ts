import type {Comment, Thread} from 'src/domain/thread/types';

// A loader spreads these, and then sets the fields that its type has.

export const THREAD_DEFAULTS = {
  state: 'open',
  labels: [],
  assignees: [],
  milestone: null,
  locked: false,
  isArchived: false,
  viewerPermission: null,
  viewerCanClose: false,
  viewerCanReopen: false,
  viewerCanLabel: false,
  viewerCanAssign: false,
  timeline: wholeTimeline([]),
  reviewThreads: [],
  currentAsOf: 0,
} satisfies Partial<Thread>;

/** For an opening post that is not one of GitHub's comments. */
export const OPENING_DEFAULTS = {
  kind: 'opening',
  association: 'NONE',
  editedAt: null,
  reactions: {},
  viewerReactions: [],
  viewerCanReact: false,
  viewerDidAuthor: false,
  viewerCanUpdate: false,
  viewerCanDelete: false,
} satisfies Partial<Comment>;

export function wholeTimeline(tail: Comment[]): Thread['timeline'] {
  return {head: [], gap: null, tail};
}
