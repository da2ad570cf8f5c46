import {cutHunk} from 'src/domain/thread/excerpt';
import type {ReviewThread} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {nodesOf} from '../graphql';
import {
  ReviewRepliesDocument,
  ReviewThreadsDocument,
  type ReviewThreadsPageFragment,
} from '../operations.generated';
import {toComment} from './comments';
import {FULL_PAGE, allNodes} from './paging';
import {type PartOptions, queryPart} from './parts';

type Node = NonNullable<NonNullable<ReviewThreadsPageFragment['nodes']>[0]>;

const THREADS_PAGE = 40;

type LineAnchor = Pick<
  ReviewThread,
  'line' | 'originalLine' | 'side' | 'start' | 'hunk'
>;

function toLineAnchor(node: Node, diffHunk: string): LineAnchor {
  const {line, originalLine, diffSide: side} = node;
  if (node.subjectType === 'FILE') {
    return {line: null, originalLine: null, side, start: null, hunk: []};
  }
  const startSide = node.startDiffSide ?? side;
  // A remark on one line may have that line as its start too.
  const startAt = (
    first: number | null,
    last: number | null,
  ): LineAnchor['start'] =>
    first && (first !== last || startSide !== side)
      ? {line: first, side: startSide}
      : null;
  // The hunk is as it was when the remark was written.
  const originalStart = startAt(node.originalStartLine, originalLine);
  const start = line ? startAt(node.startLine, line) : originalStart;
  return {
    line,
    originalLine,
    side,
    start,
    hunk: cutHunk(diffHunk, originalStart),
  };
}

function toReviewThread(node: Node): ReviewThread | [] {
  const comments = nodesOf(node.comments).map(toComment);
  if (!comments.length) return [];
  const [start] = nodesOf(node.start);
  return {
    id: node.id,
    reviewId: start?.pullRequestReview?.id ?? null,
    path: node.path,
    ...toLineAnchor(node, start?.diffHunk ?? ''),
    isResolved: node.isResolved,
    isOutdated: node.isOutdated,
    viewerCanReply: node.viewerCanReply,
    comments,
  };
}

/** Only as many threads and replies as the page holds. */
export function toReviewThreads(
  page: ReviewThreadsPageFragment,
): ReviewThread[] {
  return nodesOf(page).flatMap(toReviewThread);
}

/** Every thread and reply. It asks for nothing when `first` holds them all. */
export async function fetchReviewThreads(
  github: GitHubClient,
  pullId: string,
  first: ReviewThreadsPageFragment,
  options: PartOptions,
): Promise<ReviewThread[]> {
  async function withAllReplies(thread: Node): Promise<Node> {
    const nodes = await allNodes(thread.comments, FULL_PAGE, paging =>
      queryPart(
        github,
        ReviewRepliesDocument,
        {id: thread.id, ...paging},
        options,
        ({node}) => (node && 'comments' in node ? node.comments : null),
      ),
    );
    return {...thread, comments: {...thread.comments, nodes}};
  }

  const threads = await allNodes(first, THREADS_PAGE, paging =>
    queryPart(
      github,
      ReviewThreadsDocument,
      {id: pullId, ...paging},
      options,
      ({node}) =>
        node?.__typename === 'PullRequest' ? node.reviewThreads : null,
    ),
  );
  const whole = await Promise.all(threads.map(withAllReplies));
  return whole.flatMap(toReviewThread);
}
