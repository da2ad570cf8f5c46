import {mapKeys, mapValues} from 'es-toolkit';

import {encodePath, postUrl, repoApiUrl, repoUrl} from '../../addresses';
import type {HostContext} from '../../call';
import {authorAssociation} from '../../permissions';
import {headOid, lineCounts, positionOf} from '../../world/files';
import {sha} from '../../world/state';
import type {
  AnyPost,
  ChangedFile,
  Pull,
  Repo,
  ReviewComment,
  Team,
} from '../../world/types';
import {fullRepoJson} from './repo';
import {userJson} from './user';

const pullApiUrl = (site: HostContext, pull: Pull): string =>
  `${repoApiUrl(site, pull.repository)}/pulls/${pull.number}`;

const hrefs = (urls: Record<string, string>): object =>
  mapValues(urls, href => ({href}));

const postJson = (site: HostContext, post: AnyPost): object => ({
  id: post.databaseId,
  node_id: post.id,
  html_url: postUrl(site, post),
  user: post.author && userJson(site, post.author),
  author_association: authorAssociation(post),
  body: post.body,
  created_at: post.createdAt,
  updated_at: post.updatedAt,
});

export function fileJson(
  site: HostContext,
  repository: Repo,
  headRefOid: string,
  file: ChangedFile,
): object {
  const {additions, deletions} = lineCounts(file);
  const path = encodePath(file.filename);
  return {
    sha: sha(file.filename),
    status: 'modified',
    ...file,
    additions,
    deletions,
    changes: additions + deletions,
    blob_url: `${repoUrl(site, repository)}/blob/${headRefOid}/${path}`,
    raw_url: `${repoUrl(site, repository)}/raw/${headRefOid}/${path}`,
    contents_url: `${repoApiUrl(site, repository)}/contents/${path}?ref=${headRefOid}`,
  };
}

export function replyJson(site: HostContext, comment: ReviewComment): object {
  const {thread, topic, repository, databaseId} = comment;
  const self = `${repoApiUrl(site, repository)}/pulls/comments/${databaseId}`;
  const pull_request = pullApiUrl(site, topic);
  return {
    ...postJson(site, comment),
    url: self,
    pull_request_url: pull_request,
    pull_request_review_id: comment.pullRequestReview.databaseId,
    in_reply_to_id: thread.comments[0]?.databaseId,
    path: thread.path,
    diff_hunk: thread.diffHunk,
    side: thread.diffSide,
    original_line: thread.originalLine,
    original_position: positionOf(thread),
    commit_id: topic.headRefOid,
    original_commit_id: topic.headRefOid,
    _links: hrefs({self, html: postUrl(site, comment), pull_request}),
  };
}

function teamJson({apiUrl, webUrl}: HostContext, team: Team): object {
  const path = `orgs/${team.organization.login}/teams/${team.slug}`;
  return {
    id: team.databaseId,
    node_id: team.id,
    name: team.name,
    slug: team.slug,
    type: 'organization',
    description: null,
    permission: 'pull',
    parent: null,
    url: `${apiUrl}/${path}`,
    html_url: `${webUrl}/${path}`,
    members_url: `${apiUrl}/${path}/members{/member}`,
    repositories_url: `${apiUrl}/${path}/repos`,
  };
}

/** The short form. It leaves out the milestone, which the app reads by GraphQL. */
export function pullJson(site: HostContext, pull: Pull): object {
  const {repository, reviewers} = pull;
  const repo = repoApiUrl(site, repository);
  const self = pullApiUrl(site, pull);
  const html = postUrl(site, pull);
  const links = {
    issue: `${repo}/issues/${pull.number}`,
    comments: `${repo}/issues/${pull.number}/comments`,
    commits: `${self}/commits`,
    review_comments: `${self}/comments`,
    review_comment: `${repo}/pulls/comments{/number}`,
    statuses: `${repo}/statuses/${pull.headRefOid}`,
  };
  const branch = (ref: string, oid: string): object => ({
    label: `${repository.owner.login}:${ref}`,
    ref,
    sha: oid,
    user: userJson(site, repository.owner),
    repo: fullRepoJson(site, repository),
  });
  const assignees = pull.assignees.map(user => userJson(site, user));
  return {
    ...postJson(site, pull),
    ...mapKeys(links, (_, name) => `${name}_url`),
    _links: hrefs({self, html, ...links}),
    url: self,
    diff_url: `${html}.diff`,
    patch_url: `${html}.patch`,
    number: pull.number,
    title: pull.title,
    state: pull.state === 'OPEN' ? 'open' : 'closed',
    draft: pull.isDraft,
    locked: pull.locked,
    closed_at: pull.closedAt,
    merged_at: pull.state === 'MERGED' ? pull.closedAt : null,
    merge_commit_sha: null,
    auto_merge: null,
    milestone: null,
    labels: pull.labels.map(({id, databaseId, name, color, description}) => ({
      id: databaseId,
      node_id: id,
      url: `${repo}/labels/${encodeURIComponent(name)}`,
      name,
      color,
      description: description ?? '',
      default: false,
      archived_at: null,
      archived_by: null,
    })),
    assignee: assignees[0] ?? null,
    assignees,
    requested_reviewers: reviewers.flatMap(one =>
      one.__typename === 'Team' ? [] : userJson(site, one),
    ),
    requested_teams: reviewers.flatMap(one =>
      one.__typename === 'Team' ? teamJson(site, one) : [],
    ),
    head: branch(pull.headRefName, pull.headRefOid),
    base: branch(pull.baseRefName, headOid(repository)),
  };
}
