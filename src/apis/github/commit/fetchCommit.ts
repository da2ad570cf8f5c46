import {baseName} from 'src/domain/repository/contents';
import {type RefOf, splitRepo} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {CommitDocument} from '../operations.generated';
import {toActor, toLogin} from '../subjects';
import {toCommitComment} from '../thread/commitComments';
import {
  OPENING_DEFAULTS,
  THREAD_DEFAULTS,
  wholeTimeline,
} from '../thread/defaults';
import type {FetchThreadOptions} from '../thread/fetchIssueOrPull';
import {FULL_PAGE, allNodes, withSmallerRetry} from '../thread/paging';
import {queryPart, trackParts} from '../thread/parts';

/** Its message and all of its comments. */
export async function fetchCommit(
  github: GitHubClient,
  {type, repo, oid}: RefOf<'Commit'>,
  wanted: FetchThreadOptions,
): Promise<Thread> {
  const {options, finish} = trackParts(wanted);
  const fetchPage = (paging: {size: number; after?: string | null}) =>
    queryPart(
      github,
      CommitDocument,
      {...splitRepo(repo), oid, ...paging},
      options,
      ({repository}) =>
        repository?.object?.__typename === 'Commit' ? repository.object : null,
    );
  const node = await withSmallerRetry(FULL_PAGE, size => fetchPage({size}));
  const nodes = await allNodes(
    node.comments,
    FULL_PAGE,
    async paging => (await fetchPage(paging)).comments,
  );
  const comments = nodes.map(one =>
    toCommitComment(one, one.path ? baseName(one.path) : undefined),
  );
  const {id, url, author} = node;
  const [title = '', ...lines] = node.message.split(/\r?\n/);
  return finish({
    ...THREAD_DEFAULTS,
    type,
    repo: node.repository.nameWithOwner,
    oid: node.oid,
    id,
    url,
    title: title || 'No message',
    status: {name: 'Commit', color: 'secondary'},
    changedFiles: node.changedFilesIfAvailable,
    // Not the commit's date, which its author may have set in the future. A
    // time of 0 would mark a first page.
    updatedAt: comments.at(-1)?.createdAt ?? 1,
    opening: {
      ...OPENING_DEFAULTS,
      id,
      url,
      isCommitMessage: true,
      author: author?.user
        ? toActor(author.user)
        : {...toActor(null), login: toLogin(author?.name)},
      body: lines.join('\n').replace(/^\n+/, '').trimEnd(),
      createdAt: Date.parse(node.committedDate),
    },
    timeline: wholeTimeline(comments),
  });
}
