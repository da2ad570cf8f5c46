import {type RefOf, splitRepo} from 'src/domain/subject';
import type {Comment, Thread} from 'src/domain/thread/types';
import {counted} from 'src/domain/wording';

import type {GitHubClient} from '../client';
import {nodesOf} from '../graphql';
import {
  DiscussionCommentsDocument,
  type DiscussionCommentsPageFragment,
  DiscussionDocument,
  type DiscussionQuery,
  DiscussionRepliesDocument,
} from '../operations.generated';
import {toComment, toOpening} from '../thread/comments';
import {THREAD_DEFAULTS, wholeTimeline} from '../thread/defaults';
import type {FetchThreadOptions} from '../thread/fetchIssueOrPull';
import {FULL_PAGE, allNodes, withSmallerRetry} from '../thread/paging';
import {type PartOptions, queryPart, trackParts} from '../thread/parts';

/** Comments, each with its first 10 replies. The pages cost 2 and 6 points. */
const FIRST_PAGE = 20;
const LATER_PAGE = 50;

type DiscussionNode = NonNullable<
  NonNullable<DiscussionQuery['repository']>['discussion']
>;

function factsOf({category, poll}: DiscussionNode): Thread['facts'] {
  const options = nodesOf(poll?.options).map(
    ({option, totalVoteCount}) =>
      `${option} (${counted(totalVoteCount, 'vote')})`,
  );
  return {
    Category: category.name,
    ...(poll && {Poll: [poll.question, ...options].join('\n')}),
  };
}

function statusOf({isAnswered, closed}: DiscussionNode): Thread['status'] {
  if (closed) return {name: 'Closed', color: 'merged'};
  return isAnswered ? {name: 'Answered', color: 'open'} : undefined;
}

async function fetchComments(
  github: GitHubClient,
  id: string,
  firstPage: DiscussionCommentsPageFragment,
  options: PartOptions,
): Promise<Comment[]> {
  const comments = await allNodes(firstPage, LATER_PAGE, paging =>
    queryPart(
      github,
      DiscussionCommentsDocument,
      {id, ...paging},
      options,
      ({node}) => (node && 'comments' in node ? node.comments : null),
    ),
  );
  const groups = await Promise.all(
    comments.map(async comment => [
      comment,
      ...(await allNodes(comment.replies, FULL_PAGE, paging =>
        queryPart(
          github,
          DiscussionRepliesDocument,
          {id: comment.id, ...paging},
          options,
          ({node}) => (node && 'replies' in node ? node.replies : null),
        ),
      )),
    ]),
  );
  return groups.flat().map(toComment);
}

/** Fetches all of it, since a new reply may lie under any comment. */
export async function fetchDiscussion(
  github: GitHubClient,
  {type, repo, number}: RefOf<'Discussion'>,
  wanted: FetchThreadOptions,
): Promise<Thread> {
  const {options, finish} = trackParts(wanted);
  const node = await withSmallerRetry(FIRST_PAGE, size =>
    queryPart(
      github,
      DiscussionDocument,
      {...splitRepo(repo), number, size},
      options,
      data => data.repository?.discussion,
    ),
  );
  const {id, url, title, locked, repository} = node;
  const first: Thread = {
    ...THREAD_DEFAULTS,
    type,
    repo: repository.nameWithOwner,
    number,
    id,
    url,
    title,
    locked,
    state: node.closed ? 'completed' : 'open',
    status: statusOf(node),
    facts: factsOf(node),
    updatedAt: Date.parse(node.updatedAt),
    labels: nodesOf(node.labels),
    isArchived: repository.isArchived,
    viewerPermission: repository.viewerPermission,
    opening: toOpening(node),
  };
  if (node.comments.pageInfo.hasNextPage) wanted.onFirstPage?.(first);
  const comments = await fetchComments(github, id, node.comments, options);
  return finish({...first, timeline: wholeTimeline(comments)});
}
