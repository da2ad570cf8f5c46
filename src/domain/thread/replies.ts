import {groupBy, sortBy} from 'es-toolkit';

import {isComment, itemsOf} from './timeline';
import type {Comment, Thread} from './types';

/** The id of the comment that starts a comment's group of replies. */
export const groupIdOf = ({id, parentId}: Comment): string => parentId ?? id;

/** The comments that take nested replies, and those replies. */
export function nestingComments({timeline}: Thread): Comment[] {
  return itemsOf(timeline)
    .filter(isComment)
    .filter(({kind}) => kind === 'discussionComment');
}

/**
 * Each comment with its replies. A group with something new moves down to when
 * that was written, so that all that is new lies under the divider.
 */
export function replyGroups(
  comments: Comment[],
  isNew: (comment: Comment) => boolean,
): Comment[][] {
  return sortBy(Object.values(groupBy(comments, groupIdOf)), [
    group => (group.find(isNew) ?? group[0]!).createdAt,
  ]);
}
