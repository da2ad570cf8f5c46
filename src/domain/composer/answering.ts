import {groupIdOf, nestingComments} from 'src/domain/thread/replies';
import {isComment, itemsOf} from 'src/domain/thread/timeline';
import type {Comment, Thread} from 'src/domain/thread/types';

import type {ComposerTarget} from './target';

function commentsAt(thread: Thread, target: ComposerTarget): Comment[] {
  switch (target.kind) {
    case 'issue':
    case 'edit':
    case 'review':
      return [];
    case 'reply':
      return (
        thread.reviewThreads.find(({id}) => id === target.reviewThreadId)
          ?.comments ?? []
      );
    case 'nestedReply':
      return nestingComments(thread).filter(
        one => groupIdOf(one) === target.parentId,
      );
    default:
      return [
        thread.opening,
        ...itemsOf(thread.timeline).filter(isComment),
      ].filter(one => !one.parentId);
  }
}

/** The quoted post, else the latest that someone else wrote where the text goes. */
export function answeredComment(
  thread: Thread,
  target: ComposerTarget,
): Comment | undefined {
  const quote = 'quote' in target ? target.quote : undefined;
  const latestFirst = commentsAt(thread, target)
    .filter(({body, hiddenReason}) => body.trim() && hiddenReason === undefined)
    .reverse();
  return (
    latestFirst.find(({body}) => body === quote) ??
    latestFirst.find(one => !one.viewerDidAuthor && !one.author.isBot) ??
    latestFirst[0]
  );
}
