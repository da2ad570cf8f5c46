import {nestingComments} from './replies';
import {type TimelinePage, isComment, itemsOf, withPage} from './timeline';
import type {
  Comment,
  CommonHeader,
  Missing,
  PullDetails,
  Thread,
  TimelineItem,
} from './types';

/** Making an edit twice is the same as making it once. */
export type ThreadEdit =
  | {type: 'noteMissing'; missing: Missing}
  | {type: 'patchHeader'; patch: Partial<CommonHeader>}
  | {type: 'setChecks'; checks: PullDetails['checks']}
  | {type: 'patchComment'; id: string; patch: Partial<Comment>}
  | {type: 'removeComment'; id: string}
  | {type: 'addComment'; comment: Comment}
  | {type: 'addReply'; reviewThreadId: string; comment: Comment}
  | {type: 'fillGap'; page: TimelinePage};

/** GitHub keeps this much of a deleted comment that has replies. */
export const DELETED = {
  isDeleted: true,
  body: '',
  viewerCanReact: false,
  viewerCanUpdate: false,
  viewerCanDelete: false,
} satisfies Partial<Comment>;

/** Replaces a comment, wherever it lies, with none or one. */
function replaceComment(
  thread: Thread,
  id: string,
  replace: (comment: Comment) => Comment[],
): Thread {
  const swap = (comment: Comment): Comment[] =>
    comment.id === id ? replace(comment) : [comment];
  const swapAll = (items: TimelineItem[]): TimelineItem[] =>
    items.flatMap((item): TimelineItem[] =>
      isComment(item) ? swap(item) : [item],
    );
  const {opening, timeline, reviewThreads} = thread;
  return {
    ...thread,
    opening: swap(opening)[0] ?? opening,
    timeline: {
      ...timeline,
      head: swapAll(timeline.head),
      tail: swapAll(timeline.tail),
    },
    reviewThreads: reviewThreads
      .map(one =>
        one.comments.some(comment => comment.id === id)
          ? {...one, comments: one.comments.flatMap(swap)}
          : one,
      )
      .filter(({comments}) => comments.length),
  };
}

export function worstMissing(
  known: Missing | undefined,
  next: Missing,
): Missing {
  return known === 'failed' ? known : next;
}

export function applyEdit(thread: Thread, edit: ThreadEdit): Thread {
  const {timeline} = thread;
  switch (edit.type) {
    case 'patchHeader':
      return {...thread, ...edit.patch};
    case 'setChecks':
      return thread.type === 'PullRequest'
        ? {...thread, pull: {...thread.pull, checks: edit.checks}}
        : thread;
    case 'patchComment':
      return replaceComment(thread, edit.id, old => [{...old, ...edit.patch}]);
    case 'removeComment':
      return replaceComment(thread, edit.id, old =>
        nestingComments(thread).some(({parentId}) => parentId === old.id)
          ? [{...old, ...DELETED}]
          : [],
      );
    case 'addComment': {
      const {comment} = edit;
      if (itemsOf(timeline).some(({id}) => id === comment.id)) return thread;
      const tail = [...timeline.tail, comment];
      return {...thread, timeline: {...timeline, tail}};
    }
    case 'addReply': {
      const {comment, reviewThreadId} = edit;
      const reviewThreads = thread.reviewThreads.map(one =>
        one.id === reviewThreadId &&
        !one.comments.some(({id}) => id === comment.id)
          ? {...one, comments: [...one.comments, comment]}
          : one,
      );
      return {...thread, reviewThreads};
    }
    case 'noteMissing':
      return {...thread, missing: worstMissing(thread.missing, edit.missing)};
    case 'fillGap':
      return {...thread, timeline: withPage(timeline, edit.page)};
  }
}
