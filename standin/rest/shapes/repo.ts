import type {Site} from '../../call';
import type {Repo} from '../../world/types';
import {linksUnder, userJson} from './user';

const LINKS = `forks keys:keys{/key_id} collaborators:collaborators{/collaborator}
  teams hooks issue_events:issues/events{/number} events
  assignees:assignees{/user} branches:branches{/branch} tags
  blobs:git/blobs{/sha} git_tags:git/tags{/sha} git_refs:git/refs{/sha}
  trees:git/trees{/sha} statuses:statuses/{sha} languages stargazers
  contributors subscribers subscription commits:commits{/sha}
  git_commits:git/commits{/sha} comments:comments{/number}
  issue_comment:issues/comments{/number} contents:contents/{+path}
  compare:compare/{base}...{head} merges archive:{archive_format}{/ref}
  downloads issues:issues{/number} pulls:pulls{/number}
  milestones:milestones{/number} labels:labels{/name} releases:releases{/id}
  notifications:notifications{?since,all,participating} deployments`;

export const repoApiUrl = ({apiUrl}: Site, repo: Repo): string =>
  `${apiUrl}/repos/${repo.nameWithOwner}`;

/** The short form, as it comes inside a notification. */
export const repoJson = (site: Site, repo: Repo): object => ({
  id: repo.databaseId,
  node_id: repo.id,
  name: repo.name,
  full_name: repo.nameWithOwner,
  private: repo.isPrivate,
  owner: userJson(site, repo.owner),
  html_url: `${site.webUrl}/${repo.nameWithOwner}`,
  description: repo.description,
  fork: false,
  url: repoApiUrl(site, repo),
  ...linksUnder(repoApiUrl(site, repo), LINKS),
});
