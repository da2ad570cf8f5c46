import {isComment, itemsOf} from 'src/domain/thread/timeline';
import type {Comment, Thread} from 'src/domain/thread/types';

import type {ComposerTarget} from './target';

/** The quoted post, else the latest that someone else wrote where the text goes. */
export function answeredComment(
  thread: Thread,
  target: ComposerTarget,
): Comment | undefined {
  if (
    target.kind === 'issue' ||
    target.kind === 'edit' ||
    target.kind === 'review'
  )
    return undefined;
  const comments =
    target.kind === 'reply'
      ? thread.reviewThreads.find(({id}) => id === target.reviewThreadId)
          ?.comments
      : [thread.opening, ...itemsOf(thread.timeline).filter(isComment)];
  const latestFirst = (comments ?? [])
    .filter(({body, hiddenReason}) => body.trim() && hiddenReason === undefined)
    .reverse();
  return (
    latestFirst.find(({body}) => body === target.quote) ??
    latestFirst.find(one => !one.viewerDidAuthor && !one.author.isBot) ??
    latestFirst[0]
  );
}
