import type {Site} from './call';
import type {AnyPost, Repo} from './world/types';

const ANCHORS = {
  IssueComment: 'issuecomment-',
  PullRequestReview: 'pullrequestreview-',
  PullRequestReviewComment: 'discussion_r',
};

export const avatarUrl = ({webUrl}: Site, login: string): string =>
  `${webUrl}/avatars/${encodeURIComponent(login)}?v=4`;

export const repoUrl = ({webUrl}: Site, repo: Repo): string =>
  `${webUrl}/${repo.nameWithOwner}`;

export const repoApiUrl = ({apiUrl}: Site, repo: Repo): string =>
  `${apiUrl}/repos/${repo.nameWithOwner}`;

export function postUrl(site: Site, post: AnyPost): string {
  if ('topic' in post) {
    const anchor = ANCHORS[post.__typename] + post.databaseId;
    return `${postUrl(site, post.topic)}#${anchor}`;
  }
  const kind = post.__typename === 'Issue' ? 'issues' : 'pull';
  return `${repoUrl(site, post.repository)}/${kind}/${post.number}`;
}

export const encodePath = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');

/** Seeded text cannot know the address by which a caller will come. */
export const withAddresses = ({webUrl}: Site, text: string): string =>
  text.replaceAll('{{web}}', webUrl);

/** A query that opens a private picture for five minutes. */
export const signature = ({world}: Site): string =>
  `jwt=${world.clock.ms() + 300_000}`;
