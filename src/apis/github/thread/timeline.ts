import type {GapEnd, TimelinePage} from 'src/domain/thread/timeline';
import type {Gap, TimelineItem} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {nodesOf} from '../graphql';
import {
  type IssueTimelineFragment,
  type PullTimelineFragment,
  TimelinePageDocument,
} from '../operations.generated';
import {toComment} from './comments';
import {toCommitComments} from './commitComments';
import {toEvent} from './events';
import {FULL_PAGE, withSmallerRetry} from './paging';
import {type PartOptions, queryPart} from './parts';

type TimelineNode = NonNullable<
  NonNullable<PullTimelineFragment['pullItems']['nodes']>[number]
>;

export function toTimelinePage(
  subject: IssueTimelineFragment | PullTimelineFragment,
  from: Gap,
  end: GapEnd,
  asked = 0,
): TimelinePage {
  const isPull = 'pullItems' in subject;
  const page = isPull ? subject.pullItems : subject.issueItems;
  const items = nodesOf<TimelineNode>(page).flatMap(
    (node): TimelineItem | TimelineItem[] => {
      if (node.__typename === 'PullRequestCommitCommentThread')
        return toCommitComments(node);
      return 'body' in node ? toComment(node) : (toEvent(node, isPull) ?? []);
    },
  );
  const {hasNextPage, hasPreviousPage, startCursor, endCursor} = page.pageInfo;
  const size = page.nodes?.length ?? 0;
  const left = page.filteredCount - size;
  // GitHub may report another page that lies past the gap's far end and is
  // already loaded. Only then do the counts overrule it, so no item is hidden.
  const isBounded = !!(end === 'oldest' ? from.before : from.after);
  const isFilled =
    isBounded && left <= 0 && (size < asked || size === from.count);
  const count = Math.max(left, 1);
  const rest =
    end === 'oldest'
      ? hasNextPage && endCursor && {...from, count, after: endCursor}
      : hasPreviousPage && startCursor && {...from, count, before: startCursor};
  return {from, end, items, gap: rest && !isFilled ? rest : null};
}

type PageRequest = {id: string; gap: Gap; end: GapEnd; size?: number};

export function fetchTimelinePage(
  github: GitHubClient,
  {id, gap, end, size = FULL_PAGE}: PageRequest,
  options: PartOptions,
): Promise<TimelinePage> {
  return withSmallerRetry(Math.min(size, FULL_PAGE), async count => {
    const {after, before} = gap;
    const slice = end === 'oldest' ? {first: count} : {last: count};
    const subject = await queryPart(
      github,
      TimelinePageDocument,
      {id, after, before, ...slice},
      options,
      ({node}) =>
        node && ('issueItems' in node || 'pullItems' in node) ? node : null,
    );
    return toTimelinePage(subject, gap, end, count);
  });
}
