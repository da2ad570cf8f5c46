import type {HostContext} from './call';
import type {AnyPost, Repo} from './world/types';

const ANCHORS = {
  DiscussionComment: 'discussioncomment-',
  IssueComment: 'issuecomment-',
  PullRequestReview: 'pullrequestreview-',
  PullRequestReviewComment: 'discussion_r',
};

const PATHS = {Issue: 'issues', PullRequest: 'pull', Discussion: 'discussions'};

export const avatarUrl = ({webUrl}: HostContext, login: string): string =>
  `${webUrl}/avatars/${encodeURIComponent(login)}?v=4`;

export const repoUrl = ({webUrl}: HostContext, repo: Repo): string =>
  `${webUrl}/${repo.nameWithOwner}`;

export const repoApiUrl = ({apiUrl}: HostContext, repo: Repo): string =>
  `${apiUrl}/repos/${repo.nameWithOwner}`;

export function postUrl(site: HostContext, post: AnyPost): string {
  if ('topic' in post) {
    const anchor = ANCHORS[post.__typename] + post.databaseId;
    return `${postUrl(site, post.topic)}#${anchor}`;
  }
  const repo = repoUrl(site, post.repository);
  if (post.__typename !== 'CommitComment')
    return `${repo}/${PATHS[post.__typename]}/${post.number}`;
  // GitHub gives a comment on a line the shorter anchor.
  const anchor = post.path ? 'r' : 'commitcomment-';
  return `${repo}/commit/${post.commit.oid}#${anchor}${post.databaseId}`;
}

export const encodePath = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');

/** Replaces `{{web}}` in seeded text, since the address is known only per request. */
export const withAddresses = ({webUrl}: HostContext, text: string): string =>
  text.replaceAll('{{web}}', webUrl);

/** A query string that gives access to a private picture for five minutes. */
export const signature = ({world}: HostContext): string =>
  `jwt=${world.clock.ms() + 300_000}`;
