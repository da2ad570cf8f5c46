import {intersection} from 'es-toolkit';

import {repoApiUrl, repoUrl} from '../../addresses';
import type {HostContext} from '../../call';
import {headCommit} from '../../world/files';
import type {Commit, Repo} from '../../world/types';
import {userJson} from './user';

export function commitJson(site: HostContext, commit: Commit): object {
  const {repository, oid, user, parentOid, mergedOid} = commit;
  const addresses = (sha: string): {sha: string; url: string} => ({
    sha,
    url: `${repoApiUrl(site, repository)}/commits/${sha}`,
  });
  const {url} = addresses(oid);
  const signature = {
    name: user?.login ?? 'Unknown',
    date: commit.committedDate,
  };
  return {
    ...addresses(oid),
    node_id: commit.id,
    html_url: `${repoUrl(site, repository)}/commit/${oid}`,
    comments_url: `${url}/comments`,
    author: user && userJson(site, user),
    committer: user && userJson(site, user),
    parents: [parentOid, mergedOid].flatMap(one => (one ? addresses(one) : [])),
    commit: {
      url,
      message: commit.message,
      author: signature,
      committer: signature,
      comment_count: 0,
      tree: addresses(oid),
    },
  };
}

/** Without its lists. `before` and `after` are the histories of the two ends. */
export function comparisonJson(
  site: HostContext,
  repo: Repo,
  range: string,
  before: Commit[],
  after: Commit[],
): object {
  const shared = intersection(before, after);
  const ahead = after.length - shared.length;
  const behind = before.length - shared.length;
  const [ifAhead, ifNot] = behind
    ? ['diverged', 'behind']
    : ['ahead', 'identical'];
  const page = `${repoUrl(site, repo)}/compare/${range}`;
  return {
    url: `${repoApiUrl(site, repo)}/compare/${range}`,
    html_url: page,
    permalink_url: page,
    diff_url: `${page}.diff`,
    patch_url: `${page}.patch`,
    base_commit: commitJson(site, before.at(-1) ?? headCommit(repo)),
    merge_base_commit: commitJson(site, shared.at(-1) ?? headCommit(repo)),
    status: ahead ? ifAhead : ifNot,
    ahead_by: ahead,
    behind_by: behind,
    total_commits: ahead,
  };
}
