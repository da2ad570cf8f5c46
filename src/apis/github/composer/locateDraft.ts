import {type ListedDraft, parseDraftKey} from 'src/domain/composer/draftList';
import type {ComposerTarget, EditTarget} from 'src/domain/composer/target';
import {linkTarget} from 'src/domain/links';
import {refOf, splitRepo} from 'src/domain/subject';

import type {GitHubClient} from '../client';
import {nodesOf, query} from '../graphql';
import {
  LocateDraftByIdDocument,
  LocateDraftByNameDocument,
} from '../operations.generated';

const IN_BACKGROUND = {isBackground: true};
const POST_KINDS: Record<string, EditTarget['post']> = {
  Issue: 'Issue',
  PullRequest: 'PullRequest',
  IssueComment: 'comment',
  PullRequestReview: 'review',
  PullRequestReviewComment: 'reviewComment',
};

/** GitHub answers to a repository's old name until someone reuses it. */
async function locateByName(
  github: GitHubClient,
  {repo: name, number = 0}: {repo: string; number?: number},
): Promise<ComposerTarget | null> {
  const {data} = await query(
    github,
    LocateDraftByNameDocument,
    {...splitRepo(name), number, hasNumber: !!number},
    IN_BACKGROUND,
  );
  if (!data.repository) return null;
  const {nameWithOwner: repo, issueOrPullRequest: subject} = data.repository;
  if (!number) return {kind: 'issue', repo};
  if (!subject) return null;
  const {__typename: type, id: subjectId, title: threadTitle} = subject;
  return {kind: 'comment', type, repo, number, subjectId, threadTitle};
}

async function locateById(
  github: GitHubClient,
  id: string,
  known?: ComposerTarget,
): Promise<ComposerTarget | null> {
  const {node} = (
    await query(github, LocateDraftByIdDocument, {id}, IN_BACKGROUND)
  ).data;
  if (!node) return null;
  const first = 'comments' in node ? nodesOf(node.comments)[0] : undefined;
  const url = 'url' in node ? node.url : first?.url;
  const link = url && linkTarget(url, github.host.webUrl);
  if (!link || link.kind !== 'thread') return null;
  const subject = refOf(link);
  if (known) return {...known, ...subject} as ComposerTarget;
  if (first?.fullDatabaseId && subject.type === 'PullRequest') {
    const firstCommentId = first.fullDatabaseId;
    return {...subject, kind: 'reply', reviewThreadId: id, firstCommentId};
  }
  const post = POST_KINDS[node.__typename];
  return post && 'body' in node
    ? {...subject, kind: 'edit', post, id, body: node.body}
    : null;
}

/** Where a draft goes, under today's names. Null if that place is gone. */
export function locateDraft(
  github: GitHubClient,
  {key, target}: ListedDraft,
): Promise<ComposerTarget | null> {
  if (target && 'subjectId' in target)
    return locateById(github, target.subjectId, target);
  const parsed = target?.kind === 'issue' ? target : parseDraftKey(key);
  return 'id' in parsed
    ? locateById(github, parsed.id, target)
    : locateByName(github, parsed);
}
