import {repoUrl} from '../../addresses';
import {orNotFound} from '../../apiError';
import type {ApiCall} from '../../call';
import {can, hasRole, permissionOf, requireAllowed} from '../../permissions';
import {entryAt, hasRef, headCommit} from '../../world/files';
import type {Actor, Permission, Repo, Topic} from '../../world/types';
import {type Resolvers, matchesQuery} from '../resolvers';
import {gitObject} from './git';

type PickerArgs = {query?: string | null};
type ListArgs = {
  states?: string[] | null;
  labels?: string[] | null;
  filterBy?: {states?: string[] | null; createdBy?: string | null} | null;
  orderBy?: {field: string; direction: string} | null;
};

function listTopics(repo: Repo, type: string, args: ListArgs): Topic[] {
  const {labels, filterBy, orderBy} = args;
  const states = args.states ?? filterBy?.states;
  const key = orderBy?.field === 'UPDATED_AT' ? 'updatedAt' : 'createdAt';
  const topics = [...repo.topics.values()]
    .filter(
      topic =>
        topic.__typename === type &&
        (!states || states.includes(topic.state)) &&
        (!labels || topic.labels.some(({name}) => labels.includes(name))) &&
        (!filterBy?.createdBy || topic.author?.login === filterBy.createdBy),
    )
    .sort((a, b) => a[key].localeCompare(b[key]) || a.number - b.number);
  return orderBy?.direction === 'DESC' ? topics.reverse() : topics;
}

const byNumber =
  (description: string, type?: string): Resolvers<Repo>[string] =>
  (repo, _, {number}: {number: number}) => {
    const topic = repo.topics.get(number);
    return orNotFound(
      (!type || topic?.__typename === type) && topic,
      `Could not resolve to ${description} with the number of ${number}.`,
    );
  };

const usersWith =
  (role: Permission) =>
  (repo: Repo, {world}: ApiCall, {query}: PickerArgs): Actor[] =>
    [...world.actors.values()]
      .filter(user => user.__typename === 'User' && hasRole(user, repo, role))
      .filter(user => matchesQuery(query, user.login, user.name))
      .sort((a, b) => a.login.localeCompare(b.login));

const isEmpty = (repo: Repo): boolean => !entryAt(repo, '');

const pushedAt = (repo: Repo): string =>
  [...repo.topics.values()].at(-1)?.updatedAt ?? repo.createdAt;

export const Repository: Resolvers<Repo> = {
  url: (repo, call) => repoUrl(call, repo),
  visibility: repo => (repo.isPrivate ? 'PRIVATE' : 'PUBLIC'),
  primaryLanguage: ({language: name}) =>
    name && {id: name, name, color: '#3178c6'},
  updatedAt: pushedAt,
  pushedAt,
  isEmpty,
  defaultBranchRef: repo =>
    isEmpty(repo)
      ? null
      : {
          id: `REF_${repo.id}`,
          name: repo.defaultBranch,
          prefix: 'refs/heads/',
          target: headCommit(repo),
        },
  object(repo, {world}, {expression}: {expression?: string}) {
    const commit =
      /^[\da-f]+$/.test(expression ?? '') &&
      world.findCommit(repo, expression!);
    if (commit) return commit;
    const [, ref = '', path] =
      /^([^:]*)(?::(.*))?$/s.exec(expression ?? '') ?? [];
    if (isEmpty(repo) || !hasRef(repo, ref)) return null;
    if (path === undefined) return headCommit(repo);
    return gitObject(entryAt(repo, path.replace(/\/$/, '')));
  },

  viewerPermission: (repo, {viewer}) => permissionOf(viewer, repo),
  viewerCanAdminister: (repo, {viewer}) => hasRole(viewer, repo, 'ADMIN'),
  viewerCanCreateIssues: (repo, call) =>
    repo.hasIssuesEnabled && can(call, repo, 'READ'),
  mergeCommitAllowed: repo => repo.mergeMethods.includes('MERGE'),
  squashMergeAllowed: repo => repo.mergeMethods.includes('SQUASH'),
  rebaseMergeAllowed: repo => repo.mergeMethods.includes('REBASE'),
  viewerDefaultMergeMethod: repo => repo.mergeMethods[0],

  issueOrPullRequest: byNumber('an issue or pull request'),
  issue: byNumber('an Issue', 'Issue'),
  pullRequest: byNumber('a PullRequest', 'PullRequest'),
  discussion: (repo, _, {number}: {number: number}) =>
    orNotFound(
      repo.discussions.get(number),
      `Could not resolve to a Discussion with the number of ${number}.`,
    ),
  issues: (repo, _, args: ListArgs) => listTopics(repo, 'Issue', args),
  pullRequests: (repo, _, args: ListArgs) =>
    listTopics(repo, 'PullRequest', args),

  label: (repo, _, {name}: {name: string}) =>
    repo.labels.find(label => label.name === name),
  labels: (repo, _, {query}: PickerArgs) =>
    repo.labels
      .filter(label => matchesQuery(query, label.name, label.description))
      .sort((a, b) => a.name.localeCompare(b.name)),
  milestones: (repo, _, {query, states}: PickerArgs & ListArgs) =>
    repo.milestones.filter(
      ({title, state}) =>
        matchesQuery(query, title) && (states?.includes(state) ?? true),
    ),
  assignableUsers: usersWith('TRIAGE'),
  mentionableUsers: usersWith('READ'),
  collaborators(repo, call, args: PickerArgs) {
    requireAllowed(call, repo, hasRole(call.viewer, repo, 'WRITE'));
    return usersWith('TRIAGE')(repo, call, args);
  },
};
