import {repoApiUrl, repoUrl} from '../../addresses';
import type {HostContext} from '../../call';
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

/** The short form, as it comes inside a notification. */
export const repoJson = (site: HostContext, repo: Repo): object => ({
  id: repo.databaseId,
  node_id: repo.id,
  name: repo.name,
  full_name: repo.nameWithOwner,
  private: repo.isPrivate,
  owner: userJson(site, repo.owner),
  html_url: repoUrl(site, repo),
  description: repo.description,
  fork: false,
  url: repoApiUrl(site, repo),
  ...linksUnder(repoApiUrl(site, repo), LINKS),
});

export function fullRepoJson(site: HostContext, repo: Repo): object {
  const url = repoUrl(site, repo);
  const open = [...repo.topics.values()].filter(({state}) => state === 'OPEN');
  const stars = repo.stargazerCount;
  return {
    ...repoJson(site, repo),
    clone_url: `${url}.git`,
    git_url: `${url}.git`,
    ssh_url: `${url}.git`,
    svn_url: url,
    mirror_url: null,
    homepage: null,
    license: null,
    language: repo.language,
    default_branch: repo.defaultBranch,
    archived: repo.isArchived,
    disabled: false,
    has_issues: repo.hasIssuesEnabled,
    allow_merge_commit: repo.mergeMethods.includes('MERGE'),
    allow_squash_merge: repo.mergeMethods.includes('SQUASH'),
    allow_rebase_merge: repo.mergeMethods.includes('REBASE'),
    has_discussions: true,
    has_downloads: false,
    has_pages: false,
    has_projects: false,
    has_wiki: false,
    size: 0,
    forks: 0,
    forks_count: 0,
    network_count: 0,
    subscribers_count: 0,
    stargazers_count: stars,
    watchers: stars,
    watchers_count: stars,
    open_issues: open.length,
    open_issues_count: open.length,
    created_at: repo.createdAt,
    updated_at: repo.createdAt,
    pushed_at: repo.createdAt,
  };
}
