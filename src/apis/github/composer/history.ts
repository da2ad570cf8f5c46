import type {Baseline, Writing} from 'src/domain/composer/draft';
import type {NewPostTarget} from 'src/domain/composer/target';
import {splitRepo} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {
  CommentHistoryDocument,
  type EarlierPageFragment,
  IssueHistoryDocument,
  ReviewHistoryDocument,
} from '../operations.generated';
import {toComment} from '../thread/comments';
import type {Posted} from './posts';

export type PastPost = Writing &
  Posted & {id: string; createdAt: number; viewerDidAuthor: boolean};

type PostLocation = {target: NewPostTarget; author: string};
type Paging = {size: number; before: string | null};
/** Oldest first. */
type PostPage = {posts: PastPost[]; pageInfo: EarlierPageFragment};

const PAGE_SIZE = 30;

function toPastPost(comment: Comment): PastPost {
  const {id, body, createdAt, viewerDidAuthor} = comment;
  const verdict = comment.verdict === 'dismissed' ? undefined : comment.verdict;
  return {id, title: '', body, verdict, createdAt, viewerDidAuthor, comment};
}

/** The node whose comments a post joins. */
function parentIdOf(target: Exclude<NewPostTarget, {kind: 'issue'}>): string {
  if (target.kind === 'reply') return target.reviewThreadId;
  return target.kind === 'nestedReply' ? target.parentId : target.subjectId;
}

async function fetchPage(
  github: GitHubClient,
  {target, author}: PostLocation,
  paging: Paging,
): Promise<PostPage> {
  if (target.kind === 'issue') {
    const {data, required} = await query(github, IssueHistoryDocument, {
      ...splitRepo(target.repo),
      ...paging,
      author,
    });
    const {issues} = required(data.repository);
    const posts = nodesOf(issues).map(({number, createdAt, ...issue}) => ({
      ...issue,
      createdAt: Date.parse(createdAt),
      issueNumber: number,
    }));
    return {posts, pageInfo: issues.pageInfo};
  }
  if (target.kind === 'review') {
    const {data, required} = await query(github, ReviewHistoryDocument, {
      id: target.subjectId,
      ...paging,
      author,
    });
    const node = required(data.node);
    const page = required('reviews' in node ? node.reviews : null);
    const posts = nodesOf(page).map(toComment).map(toPastPost);
    return {posts, pageInfo: page.pageInfo};
  }
  const id = parentIdOf(target);
  const {data, required} = await query(github, CommentHistoryDocument, {
    id,
    ...paging,
  });
  const node = required(data.node);
  const page = required(
    'replies' in node
      ? node.replies
      : 'comments' in node
        ? node.comments
        : 'discussionComments' in node
          ? node.discussionComments
          : null,
  );
  const posts = nodesOf<Parameters<typeof toComment>[0]>(page)
    .map(toComment)
    .map(toPastPost);
  return {posts, pageInfo: page.pageInfo};
}

export async function fetchBaseline(
  github: GitHubClient,
  location: PostLocation,
): Promise<Baseline> {
  const {posts} = await fetchPage(github, location, {size: 1, before: null});
  return {id: posts[0]?.id ?? null, createdAt: posts[0]?.createdAt ?? 0};
}

/** The user's posts that came after the baseline, newest first. */
export async function fetchOwnPostsSince(
  github: GitHubClient,
  location: PostLocation,
  baseline: Baseline,
): Promise<PastPost[]> {
  const found: PastPost[] = [];
  let before: string | null = null;
  do {
    const {posts, pageInfo}: PostPage = await fetchPage(github, location, {
      size: PAGE_SIZE,
      before,
    });
    for (const one of posts.reverse()) {
      // Compare times too, since the baseline's post may have been deleted.
      if (one.id === baseline.id || one.createdAt < baseline.createdAt)
        return found;
      // GitHub wraps each lone reply in an empty review.
      const isWrapper = one.verdict === 'commented' && !one.body;
      if (one.viewerDidAuthor && !isWrapper) found.push(one);
    }
    before = pageInfo.hasPreviousPage ? pageInfo.startCursor : null;
  } while (before);
  return found;
}
